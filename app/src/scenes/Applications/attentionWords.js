import { attentionReasons, localDate, passportExpiry } from '@admissions/rules';
import { formatDate } from '../../locales/dates';
import { i18n } from '../../locales/index';

/** One of the rules' attention reasons as a sentence. */
export const attentionWords = ({ reason, title, date, past, days }) =>
  i18n.t(`applications:attention.${reason}${past ? 'Past' : ''}`, { title, date: date && formatDate(date), count: days });

export const attentionTone = ({ past }) => (past ? 'danger' : 'warning');

export function reasonsNow(application, documents = []) {
  const now = new Date();
  return attentionReasons(application, passportExpiry(documents), now, localDate(now));
}
