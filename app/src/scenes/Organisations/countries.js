import { PHONE_COUNTRIES } from '@admissions/rules';
import NAMES from 'countries-list/minimal/countries.en.min.json';

export const countryName = (code) => NAMES[code] ?? code;

export const COUNTRY_OPTIONS = PHONE_COUNTRIES.map((value) => ({ value, label: countryName(value) })).sort((a, b) => a.label.localeCompare(b.label));
