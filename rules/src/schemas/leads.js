import { z } from 'zod';
import { LEAD_SORTS, LEAD_STATUSES, LEVELS } from '../vocabulary.js';
import { calendarDate, choice, emailAddress, flag, instant, longText, optional, phoneNumber, recordId, shortText } from './fields.js';

export const NEEDS_CONTACT = 'Enter an email or a phone number.';

const leadFields = (country) => ({
  first_name: shortText('Enter a first name.'),
  last_name: optional(shortText()),
  email: optional(emailAddress()),
  phone: optional(phoneNumber(country)),
  city: optional(shortText()),
  state: optional(shortText()),
  region: optional(shortText()),
  country_interest: optional(shortText()),
  level: optional(choice(LEVELS)),
  intake: optional(shortText()),
  source: optional(shortText()),
  date_of_birth: optional(calendarDate()),
  nationality: optional(shortText()),
  second_phone: optional(phoneNumber(country)),
  guardian_name: optional(shortText()),
  guardian_phone: optional(phoneNumber(country)),
  education: optional(longText()),
  consent: flag().optional(),
  consent_on: optional(calendarDate()),
});

export const LEAD_FIELDS = Object.keys(leadFields());

// Building a schema costs far more than using one.
function perCountry(build) {
  const built = new Map();
  return (country) => built.get(country) ?? built.set(country, build(country)).get(country);
}

const hasContact = (lead) => [lead?.email, lead?.phone].some((value) => value != null);
const contactRule = (field) => ({ path: [field], error: NEEDS_CONTACT, when: () => true });

/** A whole lead. National phone numbers are read as numbers of `country`. */
export const leadSchema = perCountry((country) =>
  z.object(leadFields(country)).refine(hasContact, contactRule('phone')).refine(hasContact, contactRule('email'))
);

export const leadChangesSchema = perCountry((country) => z.object(leadFields(country)).partial());

/** A switch in a query string, or in a filter object that the app holds. */
export const filterSwitch = () => optional(z.union([z.boolean(), z.stringbool()], 'This must be true or false.'));

/** Every filter of the Leads list. */
export const leadFiltersSchema = z.object({
  q: optional(shortText()),
  status: optional(choice(LEAD_STATUSES)),
  source: optional(shortText()),
  city: optional(shortText()),
  state: optional(shortText()),
  region: optional(shortText()),
  owner: optional(recordId()),
  priority: filterSwitch(),
  org_id: optional(recordId()),
  created_since: optional(instant()),
  open: filterSwitch(),
  needs_owner: filterSwitch(),
  no_region: filterSwitch(),
  never_contacted: filterSwitch(),
  sort: optional(choice(LEAD_SORTS)),
});
