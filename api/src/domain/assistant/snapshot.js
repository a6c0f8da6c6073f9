import { z } from 'zod';
import { builtInSnapshot, longText, MOST_NEXT_ACTIONS, nextActions, shortText, snapshotFacts } from '#rules';
import { askModel, hasModel } from '../../adapters/languageModel.js';
import { clock } from '../../clock.js';
import { rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { readFile } from '../leads/file.js';
import { lockLead } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { basisOf } from './basis.js';
import { withoutContacts } from './contacts.js';
import { FORECAST } from './phrases.js';

const INSTRUCTIONS = `You help a study-abroad counsellor with one student's file.
In "summary", state the current stage, the missing documents and the last contact, in three short sentences.
In "next_actions", give one to three short tasks for the counsellor, the most pressing first.
Use only the facts given. Never predict or promise an admission, visa, scholarship or migration outcome.`;

const noForecast = (text) => text.refine((value) => !FORECAST.test(value));

const answerSchema = z.strictObject({
  summary: noForecast(longText()),
  next_actions: z
    .array(z.strictObject({ title: noForecast(shortText()) }))
    .min(1)
    .max(MOST_NEXT_ACTIONS),
});

async function modelSnapshot(facts, tasks) {
  // A requirement's title is the only text here that a counsellor typed.
  const masked = (reason) => (reason.title ? { ...reason, title: withoutContacts(reason.title) } : reason);
  const applications = facts.applications.map((application) => ({ ...application, attention: application.attention.map(masked) }));
  const { summary, next_actions } = await askModel(INSTRUCTIONS, { ...facts, applications }, answerSchema);
  const steps = next_actions.map(({ title }) => ({ title, due_on: null }));
  return { summary, next_actions: nextActions(steps, tasks) };
}

/** The saved snapshot. Until there is one, the built-in engine's, which is not stored. */
export async function readSnapshot(user, id, zone) {
  const file = await readFile(user, id);
  const now = clock.now();
  return (
    file.snapshot ?? { lead_id: file.id, ...builtInSnapshot(snapshotFacts(file, now, zone), file.tasks), generated_at: now, file_changed: false }
  );
}

export async function refreshSnapshot(user, id, zone) {
  const file = await readFile(user, id);
  const now = clock.now();
  const { summary, next_actions } = await (hasModel() ? modelSnapshot : builtInSnapshot)(snapshotFacts(file, now, zone), file.tasks);

  const saved = await inTransaction(async () => {
    if ((await lockLead(user, file.id)).id !== file.id) return false;
    await rows(sql`insert into snapshots (lead_id, summary, next_actions, basis, generated_at)
      values (${file.id}, ${summary}, ${JSON.stringify(next_actions)}, ${basisOf(file)}, ${now})
      on conflict (lead_id) do update set (summary, next_actions, basis, generated_at) =
        (excluded.summary, excluded.next_actions, excluded.basis, excluded.generated_at)`);
    await refreshLeads([file.id]);
    return true;
  });
  // A file that was merged away while the model was writing needs a snapshot of the survivor instead.
  return (saved ? readSnapshot : refreshSnapshot)(user, file.id, zone);
}
