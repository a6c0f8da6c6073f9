import { DAY_MS, millis, shiftDate } from './time.js';
import { OPEN_STAGES } from './vocabulary.js';

const REQUIREMENT_DAYS = 14;
const PASSPORT_MONTHS = 6;
const STALLED_DAYS = 21;

/** The last dates, and the last stage change, that call for attention. */
export const attentionThresholds = (now, today) => ({
  requirementDue: shiftDate(today, REQUIREMENT_DAYS, 'day'),
  passportExpiry: shiftDate(today, PASSPORT_MONTHS, 'month'),
  stageChange: new Date(millis(now) - STALLED_DAYS * DAY_MS),
});

/** A renewed passport replaces the old one, so the latest expiry counts. */
export function passportExpiry(documents) {
  const passports = documents.filter(({ kind, status, expires_on }) => kind === 'passport' && status !== 'rejected' && expires_on);
  return passports.reduce((latest, { expires_on }) => (latest && latest > expires_on ? latest : expires_on), null);
}

/** Why an application needs attention, the most pressing reason first. Pass `limit` when asking about many. */
export function attentionReasons({ stage, stage_changed_at, requirements }, passportExpiresOn, now, today, limit = attentionThresholds(now, today)) {
  if (!OPEN_STAGES.includes(stage)) return [];
  const reasons = requirements
    .filter(({ met, due_on }) => !met && due_on && due_on <= limit.requirementDue)
    .sort((a, b) => millis(a.due_on) - millis(b.due_on))
    .map(({ title, due_on }) => ({ reason: 'requirement', title, date: due_on, past: due_on < today }));
  if (passportExpiresOn && passportExpiresOn <= limit.passportExpiry) {
    reasons.push({ reason: 'passport', date: passportExpiresOn, past: passportExpiresOn < today });
  }
  if (millis(stage_changed_at) <= millis(limit.stageChange)) {
    reasons.push({ reason: 'stalled', days: Math.floor((millis(now) - millis(stage_changed_at)) / DAY_MS) });
  }
  return reasons;
}

/** Deadlines first, the soonest on top; then passports; then the cases stalled longest. */
export function compareAttention(one, other) {
  const [a, b] = [one.reasons[0], other.reasons[0]];
  const order = ['requirement', 'passport', 'stalled'];
  return order.indexOf(a.reason) - order.indexOf(b.reason) || (a.date ? millis(a.date) - millis(b.date) : b.days - a.days);
}
