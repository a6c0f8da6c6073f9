import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { asciiDigits } from '#rules';

dayjs.extend(customParseFormat);

const TIME =
  /(?:[T\s,]+|\s+at\s+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(z|utc|gmt)?\s*(?:([+-]\d\d?):?(\d\d)?)?(?:\s[a-z]{3,4})?$/i;
const LONGEST_DATE = 100;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const YEAR_LAST = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
// A date cell that has lost its format shows the days since this one.
const SPREADSHEET_EPOCH = '1899-12-30';
const DAY_NUMBER = /^([1-5]\d{4})([.,]\d+)?$/;
const PLAIN_FORMATS = ['YYYY M D', 'YYYY MMM D', 'D MMM YYYY', 'MMM D YYYY', 'D MMM YY', 'YYYYMMDD'];
const FORMATS_BY_ORDER = { day_first: ['D M YYYY', 'D M YY'], month_first: ['M D YYYY', 'M D YY'] };

/** A date's parts with one space between them, months as in "Mar", and no leading zeros on the day or the month. */
function dateParts(text) {
  if (text.length > LONGEST_DATE) return '';
  const parts =
    asciiDigits(text)
      .replace(TIME, '')
      .toLowerCase()
      .replace(WEEKDAY, '')
      .replace(/(\d)(st|nd|rd|th)\b/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  const endsWithYear = parts[0]?.length !== 4;
  const tidy = (part, index) => {
    if (/^[a-z]/.test(part)) return part[0].toUpperCase() + part.slice(1, 3);
    return part.length === 2 && !(endsWithYear && index === 2) ? String(Number(part)) : part;
  };
  return parts.map(tidy).join(' ');
}

/** What a column's values say about their order: `order` when they settle it, and an `example` that depends on it, if any does. */
export function examineDates(values) {
  const found = { day_first: false, month_first: false, example: null };
  for (const value of new Set(values)) {
    const [, first, second] = dateParts(value).match(YEAR_LAST)?.map(Number) ?? [];
    if (first > 12 && second <= 12) found.day_first = true;
    if (second > 12 && first <= 12) found.month_first = true;
    if (first !== second && (!found.example || (first <= 12 && second <= 12 && !found.isAmbiguous))) {
      Object.assign(found, { example: value, isAmbiguous: first <= 12 && second <= 12 });
    }
  }
  const order = found.day_first === found.month_first ? null : found.day_first ? 'day_first' : 'month_first';
  return { order, example: found.example };
}

/** Makes a reader of one column's dates. It gives YYYY-MM-DD, or null for text that is no date. Two-digit years are the latest that is not to come. */
export function dateReader(order, today) {
  const known = new Map();
  function read(parts) {
    const date = dayjs(parts, [...PLAIN_FORMATS, ...FORMATS_BY_ORDER[order]], true);
    if (!date.isValid()) return null;
    const isNextCentury = !/\d{4}/.test(parts) && date.year() > Number(today.slice(0, 4));
    return (isNextCentury ? date.subtract(100, 'year') : date).format('YYYY-MM-DD');
  }
  return (text) => {
    const [, days] = text.match(DAY_NUMBER) ?? [];
    if (days) return dayjs(SPREADSHEET_EPOCH).add(days, 'day').format('YYYY-MM-DD');
    const parts = dateParts(text);
    return known.has(parts) ? known.get(parts) : known.set(parts, read(parts)).get(parts);
  };
}

/** The instant of a time that names its zone. Any other is noon in UTC, which is the same date nearly everywhere. */
export function instantOn(date, text) {
  const [, hour, minute, second = 0, fraction = 0, half, utc, offsetHours, offsetMinutes = 0] = text.match(TIME) ?? [];
  if (!utc && !offsetHours) return new Date(`${date}T12:00:00Z`);
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const offset = offsetHours ? offsetHours * 60 + (offsetHours[0] === '-' ? -offsetMinutes : Number(offsetMinutes)) : 0;
  return new Date(Date.parse(date) + Math.round(((hours * 60 + Number(minute) - offset) * 60 + Number(`${second}.${fraction}`)) * 1000));
}
