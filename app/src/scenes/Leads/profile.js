import { formatPhone, LEAD_FIELDS } from '@admissions/rules';
import { formatDate } from '../../locales/dates';
import { i18n } from '../../locales/index';
import { wordFor } from '../../locales/words';

const PHONE_FIELDS = ['phone', 'second_phone', 'guardian_phone'];

const FORMATS = {
  ...Object.fromEntries(PHONE_FIELDS.map((field) => [field, formatPhone])),
  level: (level) => wordFor('level', level),
  date_of_birth: formatDate,
  consent: (isGiven) => i18n.t(isGiven ? 'leads:consent.given' : 'leads:consent.notGiven'),
  consent_on: formatDate,
};

export const fieldLabel = (field) => i18n.t(`leads:fields.${field}`);

/** Too long to read in half a card. */
export const isWideField = (field) => ['email', 'education'].includes(field);

/** A profile field's value as a person reads it, or null when it has none. */
export const fieldText = (field, value) => (value == null ? null : (FORMATS[field] ?? String)(value));

/** Every field of the profile, as `useEdit` takes them. */
export const editableFields = () =>
  Object.fromEntries(LEAD_FIELDS.map((field) => [field, { label: fieldLabel(field), format: (value) => fieldText(field, value) }]));

/** A lead as the values of its form. */
export function formValues(lead = {}) {
  const valueOf = (field) => (PHONE_FIELDS.includes(field) ? fieldText(field, lead[field]) : lead[field]) ?? '';
  return { ...Object.fromEntries(LEAD_FIELDS.map((field) => [field, valueOf(field)])), consent: Boolean(lead.consent) };
}
