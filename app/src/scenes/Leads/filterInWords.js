import { formatDate } from '../../locales/dates';
import { i18n } from '../../locales/index';
import { wordFor } from '../../locales/words';

const IN_WORDS = { status: (status) => wordFor('status', status), sort: (sort) => wordFor('sort', sort), created_since: formatDate };

/** "Status: Qualified". For a counsellor or an organisation, pass the name, or nothing while it is unknown. */
export const filterInWords = (key, value) =>
  i18n.t(`leads:active.${key}`, { value: IN_WORDS[key]?.(value) ?? value, context: value ? undefined : 'unnamed' });
