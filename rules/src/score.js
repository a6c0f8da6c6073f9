import { DAY_MS, millis } from './time.js';

/** Each signal gives `points` for every one of its latest `cap` events in the last `days`. */
export const SCORE_SIGNALS = {
  inbound: { points: 30, cap: 2, days: 14 },
  upload: { points: 20, cap: 1, days: 14 },
  qualified: { points: 20, cap: 1 },
  completed: { points: 10, cap: 2, days: 14 },
  activity: { points: 10, cap: 1, days: 3 },
};
export const MAX_SCORE = 100;
export const PRIORITY_SCORE = 50;
export const CLOSED_STATUSES = ['converted', 'lost'];

/**
 * Scores a lead from its status, `last_activity_at` and `score_inputs` (the times of its latest inbound entries, uploads and completed tasks).
 * `lapses_at` is the next moment at which time alone changes a signal.
 */
export function scoreLead({ status, last_activity_at, score_inputs }, now) {
  const times = { ...score_inputs, activity: last_activity_at ? [last_activity_at] : [] };
  const lapses = [];
  const signals = Object.entries(SCORE_SIGNALS).map(([signal, { points, cap, days }]) => {
    const ends = (times[signal] ?? [])
      .map((time) => millis(time) + days * DAY_MS)
      .filter((end) => end > millis(now))
      .sort((a, b) => b - a)
      .slice(0, cap);
    lapses.push(...ends);
    const count = signal === 'qualified' ? Number(status === 'qualified') : ends.length;
    return { signal, count, points: count * points, most: cap * points };
  });
  const total = signals.reduce((sum, { points }) => sum + points, 0);
  return { score: Math.min(MAX_SCORE, total), signals, lapses_at: lapses.length ? new Date(Math.min(...lapses)) : null };
}

export const isPriority = (lead) => lead.engagement_score >= PRIORITY_SCORE && !CLOSED_STATUSES.includes(lead.status);
