import dayjs from 'dayjs';
import { calendarDate, DAY_MS, localDate, nextMidnight, shiftDate } from '#rules';

const NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'];
const MONTHS = ['january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december'];
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const UNIT_DAYS = { hour: 1 / 24, day: 1, week: 7, fortnight: 14, month: 30, year: 365 };

// "Last week" alone has an end as well as a start, which the filters cannot say. "The last week" runs until now.
const SPAN = new RegExp(
  `^(?:(?:the last|(?:the )?past) (?:(?<count>\\w+) )?|(?:last|within) (?<count2>\\w+) )(?<unit>${Object.keys(UNIT_DAYS).join('|')})s?$`
);
const DAY_AND_MONTH =
  /^(?:the )?(?:(?<day>\d\d?)(?:st|nd|rd|th)? (?:of )?)?(?<month>[a-z]{3,9})(?: (?<dayAfter>\d\d?)(?:st|nd|rd|th)?)?(?: (?<year>\d{4}))?$/;

export function startOfDate(date, zone) {
  let start = nextMidnight(Date.parse(date) - 2 * DAY_MS, zone);
  while (localDate(start, zone) < date) start = nextMidnight(start, zone);
  return start;
}

function spanStart(text, now) {
  const { count, count2, unit } = SPAN.exec(text)?.groups ?? {};
  const typed = count ?? count2 ?? 'one';
  const amount = /^\d{1,3}$/.test(typed) ? Number(typed) : NUMBERS.indexOf(typed) + 1;
  const days = unit && amount * UNIT_DAYS[unit];
  return days && days <= 100 * UNIT_DAYS.year ? new Date(now - days * DAY_MS) : null;
}

const lastWeekday = (today, weekday) => shiftDate(today, -((dayjs(today).day() - weekday + 7) % 7), 'day');

const periodStart = (text, today) =>
  new Map([
    ['today', today],
    ['this week', lastWeekday(today, WEEKDAYS.indexOf('monday'))],
    ['this month', `${today.slice(0, 7)}-01`],
    ['this year', `${today.slice(0, 4)}-01-01`],
  ]).get(text);

/** A date with no year is the latest such date that has come. */
function namedDate(text, today) {
  if (text === 'yesterday') return shiftDate(today, -1, 'day');
  if (WEEKDAYS.includes(text)) return lastWeekday(today, WEEKDAYS.indexOf(text));
  if (/^\d{4} \d\d \d\d$/.test(text)) return text.replaceAll(' ', '-');
  const { day, dayAfter, month, year } = DAY_AND_MONTH.exec(text)?.groups ?? {};
  const monthNumber = MONTHS.findIndex((name) => month && name.startsWith(month)) + 1;
  if (!monthNumber) return null;
  const inYear = (number) => [number, monthNumber, day ?? dayAfter ?? 1].map((part) => String(part).padStart(2, '0')).join('-');
  const thisYear = Number(today.slice(0, 4));
  return inYear(year ?? (inYear(thisYear) <= today ? thisYear : thisYear - 1));
}

const DATE = calendarDate();

/** Makes a reader of phrases that run from some moment until now, such as "this month" or "since 1 March". It gives that moment, or null. */
export function sinceReader(now, zone) {
  const today = localDate(now, zone);
  return (text) => {
    const period = /^(today|this \w+)s?$/.test(text) && periodStart(text.replace(/s$/, ''), today);
    const date = text.startsWith('since ') ? namedDate(text.slice('since '.length), today) : period;
    return date && DATE.safeParse(date).success ? startOfDate(date, zone) : spanStart(text.replace(/^(over|during) /, ''), now);
  };
}
