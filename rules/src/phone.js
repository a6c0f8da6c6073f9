import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { asciiDigits, withoutInvisibleMarks } from './text.js';

export const PHONE_COUNTRIES = getCountries();

/** E.164 for a number as people type it, or null when it cannot be made whole. Only its length is judged, as ranges are assigned all the time. */
export function normalisePhone(typed, defaultCountry) {
  const compact = asciiDigits(withoutInvisibleMarks(typed).normalize('NFKC')).replace(/[\s\p{Pd}−().[\]]/gu, '');
  if (!/^\+?\d+$/.test(compact)) return null;
  const phone = parsePhoneNumberFromString(compact.replace(/^00/, '+'), defaultCountry ?? undefined);
  return phone?.isPossible() ? phone.number : null;
}

/** Whether bare digits are too long for a mobile of `country`, and would be a number abroad with a plus before them. */
export function mayLackPlus(digits, country) {
  if (!country || !/^[1-9]\d{10,}$/.test(digits)) return false;
  const atHome = parsePhoneNumberFromString(digits, country)?.nationalNumber ?? digits;
  const abroad = normalisePhone(`+${digits}`);
  return atHome.length > getExampleNumber(country, examples).nationalNumber.length && abroad !== null && abroad !== normalisePhone(digits, country);
}

export const phoneExample = (country) => getExampleNumber(country ?? 'GB', examples).formatInternational();

export const formatPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/** The digits of a stored number as they are dialled from abroad and at home. */
export function dialledForms(e164) {
  const national = parsePhoneNumberFromString(e164)?.nationalNumber;
  return [`00${e164.slice(1)}`, ...(national ? [`0${national}`] : [])];
}
