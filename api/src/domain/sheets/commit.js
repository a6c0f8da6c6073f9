import { randomUUID } from 'node:crypto';
import { fullName, LEAD_FIELDS } from '#rules';
import { clock } from '../../clock.js';
import { allOf, raw, rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { LEAD_KEY_COLUMNS } from '../../models/index.js';
import { invalid, notAllowed } from '../../refusal.js';
import { audit } from '../audit.js';
import { announceLeads } from '../leads/scoring.js';
import { notify } from '../notifications.js';
import { visibleLeads } from '../visibility.js';
import { findImport, findWithFile, ownersFor, planFor } from './imports.js';
import { countMatches, emptyCounts, matchedBatches } from './plan.js';

const KEPT_SHOWN = 200;
const COLUMNS = raw(['id', 'org_id', 'owner_id', 'import_id', 'created_at', ...LEAD_FIELDS, ...LEAD_KEY_COLUMNS].join(', '));

// The commit's transaction hides its rows until the end, so only the process that runs it knows how far it is.
const progress = new Map();

// A repeat that is sent after a lost reply joins the commit under way, instead of reading the file again.
const underWay = new Map();

const inReach = (user, id) => allOf(sql`l.import_id = ${id}`, visibleLeads(user));

/** An import, with the share of its rows written while this process commits it, and the leads that its undo `kept`. */
export async function readImport(user, id) {
  const found = { ...(await findImport(user, id)), progress: progress.get(id) ?? null };
  if (found.status !== 'undone') return found;
  const kept = await rows(
    sql`select l.id, l.first_name, l.last_name from leads l where ${inReach(user, id)} order by l.name_key, l.id limit ${KEPT_SHOWN}`
  );
  return { ...found, kept: kept.map((lead) => ({ id: lead.id, name: fullName(lead) })) };
}

const lockImport = (user, id) => findImport(user, id, undefined, 'for update');

/** Importing is not activity, so the new leads' score of nought needs no computing. */
async function store(user, batch) {
  const now = clock.now();
  const leads = JSON.stringify(batch.map(({ lead }) => lead));
  const notes = batch.filter(({ note }) => note);
  await rows(sql`with added as (insert into leads (${COLUMNS}) select ${COLUMNS} from json_populate_recordset(null::leads, ${leads}) returning id)
    insert into lead_events (id, lead_id, kind, by_user, at) select gen_random_uuid(), id, 'imported', ${user.id}, ${now} from added`);
  await rows(sql`insert into notes (id, lead_id, author_id, body, created_at, imported) select gen_random_uuid(), lead_id, ${user.id}, body, ${now}, true
    from unnest(${notes.map(({ lead }) => lead.id)}::uuid[], ${notes.map(({ note }) => note)}::text[]) as kept(lead_id, body)`);
}

async function writeLeads(user, id, plan, choices) {
  const owners = await ownersFor(user, choices);
  // Two imports into one organisation take turns, so the second finds the first one's leads.
  await rows(sql`select pg_advisory_xact_lock(hashtext(${`import ${plan.org_id}`}))`);
  const [counts, received] = [{ ...emptyCounts(plan), imported: 0 }, new Map()];
  const now = clock.now();
  let written = 0;
  for await (const batch of matchedBatches(plan, plan.org_id)) {
    countMatches(counts, batch);
    const wanted = batch.filter(({ match }) => match !== 'duplicate' || choices.keep_duplicates);
    for (const { lead } of wanted) {
      const { owner_id, org_id } = owners[counts.imported++ % owners.length];
      Object.assign(lead, { id: randomUUID(), org_id, owner_id, import_id: id, consent: lead.consent ?? false, created_at: lead.created_at ?? now });
      received.set(owner_id, { lead, count: (received.get(owner_id)?.count ?? 0) + 1 });
    }
    await store(user, wanted);
    progress.set(id, ++written / plan.batches.length);
  }
  for (const [ownerId, { count }] of received) {
    await notify(user, [ownerId], { kind: 'assignment', title: `Imported leads assigned to you: ${count}`, record_type: 'leads' });
  }
  announceLeads([...received.values()].map(({ lead }) => lead));
  return counts;
}

async function commit(user, id, changes) {
  const found = await findWithFile(user, id);
  if (found.status !== 'preview') return;
  const choices = { ...found.choices, ...changes };
  if (!(await ownersFor(user, choices)).length) throw invalid({ owner_ids: 'Choose the counsellor, or counsellors, who will own these leads.' });
  const plan = await planFor(user, found.file, choices);
  const undecided = plan.columns.find(({ dates }) => dates && !dates.order);
  if (undecided) throw invalid({ date_orders: `${undecided.header}: say whether the day or the month comes first in ${undecided.dates.example}.` });

  await inTransaction(async () => {
    if ((await lockImport(user, id)).status === 'preview') {
      const counts = await writeLeads(user, id, plan, choices);
      await rows(
        sql`update imports set status = 'committed', counts = ${counts}, choices = '{}', file = null, problems = ${plan.problemsCsv} where id = ${id}`
      );
      await audit(user, 'leads_imported', { org_id: plan.org_id, record_type: 'import', record_id: id, details: { leads: counts.imported } });
    }
  });
}

/** All or nothing. A repeat answers with the first one's result. */
export async function commitImport(user, id, changes) {
  await findImport(user, id);
  if (!underWay.has(id))
    underWay.set(
      id,
      commit(user, id, changes).finally(() => {
        underWay.delete(id);
        progress.delete(id);
      })
    );
  await underWay.get(id);
  return readImport(user, id);
}

/** Removes the leads whose files nobody has changed, and names those that it kept. */
export async function undoImport(user, id) {
  const { status, counts } = await lockImport(user, id);
  if (status === 'preview') throw notAllowed('This file has not been imported yet.');
  if (status === 'committed') {
    const now = clock.now();
    const removed =
      await rows(sql`with gone as (update leads l set deleted_at = ${now}, revision = 1 where ${inReach(user, id)} and l.revision = 0 returning l.*),
      noted as (insert into lead_events (id, lead_id, kind, by_user, at) select gen_random_uuid(), id, 'removed', ${user.id}, ${now} from gone)
      select id, org_id, owner_id from gone`);
    const [{ kept }] = await rows(sql`select count(*)::integer as kept from leads where import_id = ${id} and deleted_at is null`);
    await rows(sql`update imports set status = 'undone', counts = ${{ ...counts, removed: removed.length, kept }} where id = ${id}`);
    await audit(user, 'import_undone', { org_id: removed[0]?.org_id, record_type: 'import', record_id: id, details: { leads: removed.length } });
    announceLeads(removed);
  }
  return readImport(user, id);
}
