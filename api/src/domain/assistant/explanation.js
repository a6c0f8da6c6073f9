import { CLOSED_STATUSES, dateInWords, fullName, localDate, PRIORITY_SCORE, SCORE_SIGNALS, scoreLead, stageInWords } from '#rules';
import { clock } from '../../clock.js';
import { firstRow, sql } from '../../db/query.js';
import { readFile } from '../leads/file.js';

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const SIGNAL_WORDS = {
  inbound: (count, days) => `${counted(count, 'incoming contact')} in the last ${days} days`,
  upload: (_count, days) => `a document uploaded in the last ${days} days`,
  qualified: () => 'being qualified',
  completed: (count, days) => `${counted(count, 'task')} completed in the last ${days} days`,
  activity: (_count, days) => `activity in the last ${days} days`,
};

function scoreSentences(file) {
  const { score, signals } = scoreLead(file, clock.now());
  const earned = signals
    .filter(({ points }) => points > 0)
    .map(({ signal, count, points }) => `${points} for ${SIGNAL_WORDS[signal](count, SCORE_SIGNALS[signal].days)}`);
  const reasons = earned.join('; ') || 'no incoming contact, upload, completed task or other activity is recent enough to count';
  const isCapped = signals.reduce((sum, { points }) => sum + points, 0) > score;
  const priority = CLOSED_STATUSES.includes(file.status)
    ? `A ${file.status} lead is never a priority.`
    : `That is ${score >= PRIORITY_SCORE ? 'a priority lead' : 'not a priority lead'}: priority starts at ${PRIORITY_SCORE}.`;
  return `The score is ${score}${isCapped ? ', the most it can be' : ''} (${reasons}). ${priority}`;
}

/** What the record says about a lead's status and score. It gives no reason that the record does not hold. */
export async function explainLead(user, id, zone) {
  const file = await readFile(user, id);
  const move = await firstRow(sql`select e.details, e.at, u.full_name from lead_events e left join users u on u.id = e.by_user
    where e.lead_id = ${file.id} and e.kind = 'status' and e.details->>'to' = ${file.status} order by e.at desc limit 1`);
  const on = (time) => dateInWords(localDate(time, zone));
  const history = move
    ? `${move.full_name} changed the status from ${move.details.from} on ${on(move.at)}.`
    : `The lead was added on ${on(file.created_at)}.`;
  const applications = file.applications.map(({ institution_name, stage }) => `${institution_name} (${stageInWords(stage)})`);
  const explanation = [
    `${fullName(file)} is ${file.status}. ${history}`,
    applications.length > 0 ? `Applications: ${applications.join(', ')}.` : 'There is no application yet.',
    scoreSentences(file),
  ].join('\n');
  return { explanation, lead_id: file.id };
}
