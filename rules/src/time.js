import dayjs from 'dayjs';

export const DAY_MS = 24 * 60 * 60 * 1000;
const QUARTER_HOUR_MS = 15 * 60 * 1000;
const DATE = 'YYYY-MM-DD';

export const millis = (time) => new Date(time).getTime();

export const shiftDate = (date, amount, unit) => dayjs(date).add(amount, unit).format(DATE);

// dayjs's time zone plugin goes wrong around the host's own clock changes, so named zones use Intl.
const dateFormats = new Map();
function dateFormat(zone) {
  const timeZone = zone.toLowerCase();
  if (!dateFormats.has(timeZone)) dateFormats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  return dateFormats.get(timeZone);
}

// Intl takes no fixed offset before Node 22.
const FIXED_OFFSET = /^(?:z|(?:utc|gmt)?([+-])(0\d|1[0-4])(?::?(00|15|30|45))?)$/i;

function dateIn(zone, time) {
  const [isFixed, sign, hours = 0, minutes = 0] = FIXED_OFFSET.exec(zone) ?? [];
  if (!isFixed) return dateFormat(zone).format(time);
  return dateFormat('UTC').format(time + (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * 60 * 1000);
}

/** A zone's name, or an offset like +05:30. */
export function isTimeZone(zone) {
  try {
    return Boolean(dateIn(zone, 0));
  } catch {
    return false;
  }
}

/** The calendar date at an instant. Without a zone it is the device's own. */
export const localDate = (time, zone) => (zone ? dateIn(zone, millis(time)) : dayjs(time).format(DATE));

/** The instant at which today ends. Every zone's dates change on a quarter hour, within 27 hours. */
export function nextMidnight(now, zone) {
  const today = localDate(now, zone);
  let before = Math.floor(millis(now) / QUARTER_HOUR_MS);
  let after = before + 27 * 4;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (localDate(middle * QUARTER_HOUR_MS, zone) === today) before = middle;
    else after = middle;
  }
  return new Date(after * QUARTER_HOUR_MS);
}

/** The same wall-clock time in the device's zone a number of days on, across clock changes too. */
export const daysLaterAt = (now, days, hour, minute = 0) => dayjs(now).add(days, 'day').hour(hour).minute(minute).startOf('minute').toDate();
