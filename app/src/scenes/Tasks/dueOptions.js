import { dueChoices } from '@admissions/rules';
import { formatTime } from '../../locales/dates';
import { i18n } from '../../locales/index';

/** The rules' quick due times as options, each with its time as the value. */
export const dueOptions = (now, likeTime) =>
  Object.entries(dueChoices(now, likeTime)).map(([name, value]) => ({ value, label: i18n.t(`tasks:due.${name}`, { time: formatTime(value) }) }));
