import { SCORE_SIGNALS, scoreLead } from '#rules';
import { hintAfterCommit } from '../../adapters/live.js';
import { clock } from '../../clock.js';
import { PREPARED, raw, rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';

const LAPSE_BATCH = 200;
// A listener reloads its lists on any hint, so a large change needs only a few for each owner.
const HINTS_PER_OWNER = 20;

const latest = (signal, column, from) => `array(select ${column} from ${from} order by 1 desc limit ${SCORE_SIGNALS[signal].cap}) as ${signal}`;

// The last activity is derived like the score, so that correcting an entry or undoing a task takes its effect back.
const SIGNALS = raw(`select l.id, l.org_id, l.owner_id, l.status,
  ${latest('inbound', 'at', "conversation_entries where lead_id = l.id and direction = 'in'")},
  ${latest('upload', 'created_at', 'documents where lead_id = l.id')},
  ${latest('completed', 'done_at', 'tasks where lead_id = l.id and done_at is not null')},
  greatest(
    (select max(at) from lead_events where lead_id = l.id and kind in ('created', 'status')),
    (select max(at) from conversation_entries where lead_id = l.id),
    (select max(created_at) from notes where lead_id = l.id and not imported),
    (select max(created_at) from documents where lead_id = l.id),
    (select max(done_at) from tasks where lead_id = l.id),
    (select max(stage_changed_at) from applications where lead_id = l.id)
  ) as last_activity_at
  from leads l`);

/** Tells the open apps of those who may see these leads. */
export function announceLeads(leads) {
  const sent = new Map();
  const few = leads.filter(({ owner_id }) => sent.set(owner_id, (sent.get(owner_id) ?? 0) + 1).get(owner_id) <= HINTS_PER_OWNER);
  if (few.length) hintAfterCommit({ type: 'leads', leads: few.map(({ id, org_id, owner_id }) => ({ id, org_id, owner_id })) });
}

/** Ends every write to a file, in its transaction: recomputes the score and the last activity, raises the revision and tells listeners. */
export async function refreshLeads(ids) {
  const now = clock.now();
  // One id is the hot case, and its plan is the same for every value.
  const [chosen, options] = ids.length === 1 ? [sql`l.id = ${ids[0]}`, PREPARED] : [sql`l.id = any(${ids})`];
  const leads = await rows(sql`${SIGNALS} where ${chosen}`, options);
  const scored = leads.map(({ id, status, last_activity_at, inbound, upload, completed }) => {
    const score_inputs = { inbound, upload, completed };
    const { score, lapses_at } = scoreLead({ status, last_activity_at, score_inputs }, now);
    return { id, score, score_inputs, lapses_at, last_activity_at };
  });
  await rows(
    sql`update leads l set engagement_score = s.score, score_inputs = s.score_inputs, score_lapses_at = s.lapses_at,
      last_activity_at = s.last_activity_at, revision = l.revision + 1,
      has_conversation = exists (select from conversation_entries where lead_id = l.id)
    from jsonb_to_recordset(${JSON.stringify(scored)})
      as s(id uuid, score integer, score_inputs jsonb, lapses_at timestamptz, last_activity_at timestamptz)
    where l.id = s.id and ${chosen}`,
    options
  );
  announceLeads(leads);
}

export async function rescoreLapsedLeads() {
  const rescoreBatch = async () => {
    const lapsed = await rows(sql`select id from leads where score_lapses_at <= ${clock.now()} limit ${LAPSE_BATCH} for no key update skip locked`);
    if (lapsed.length) await refreshLeads(lapsed.map(({ id }) => id));
    return lapsed.length;
  };
  while ((await inTransaction(rescoreBatch)) === LAPSE_BATCH);
}
