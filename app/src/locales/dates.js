import dayjs from 'dayjs';
import { i18n } from './index';

// Each takes an ISO time, a Date or a YYYY-MM-DD date. dayjs reads the last as local midnight, so it is the same day in every zone.

const NEAR_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

/** "1 Mar 2027" */
export const formatDate = (value) => dayjs(value).format('D MMM YYYY');

/** "14:30" */
export const formatTime = (value) => dayjs(value).format('HH:mm');

/** "Today", "Tomorrow", "Yesterday", "Mon 1 Mar", or "1 Mar 2028" in another year. */
export function formatDay(value, now = new Date()) {
  const day = dayjs(value).startOf('day');
  const near = NEAR_DAYS[day.diff(dayjs(now).startOf('day'), 'day')];
  if (near) return i18n.t(near);
  return day.isSame(now, 'year') ? day.format('ddd D MMM') : formatDate(day);
}

/** "Today, 14:30" */
export const formatDateTime = (value, now = new Date()) => i18n.t('time.dayAndTime', { day: formatDay(value, now), time: formatTime(value) });

/** "Just now", "5 min ago", "3 hours ago", "12 days ago", and the date after 30 days. */
export function formatAgo(value, now = new Date()) {
  const [minutes, hours, days] = ['minute', 'hour', 'day'].map((unit) => dayjs(now).diff(value, unit));
  if (minutes < 1) return i18n.t('time.justNow');
  if (hours < 1) return i18n.t('time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('time.hoursAgo', { count: hours });
  return days <= 30 ? i18n.t('time.daysAgo', { count: days }) : formatDate(value);
}
