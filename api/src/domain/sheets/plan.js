import { createHash } from 'node:crypto';
import { Piscina } from 'piscina';
import { localDate } from '#rules';
import { clock } from '../../clock.js';
import { raw, rows, sql } from '../../db/query.js';
import { Refusal } from '../../refusal.js';

const MOST_WAITING = 8;
const PLAN_KEPT_MS = 10 * 60_000;

// Reading 50,000 rows takes seconds, so it runs on a thread of its own, which also bounds its memory.
const workers = new Piscina({
  filename: new URL('planWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 1000,
  resourceLimits: { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 32 },
});

async function readPlan(bytes, choices) {
  if (workers.queueSize >= MOST_WAITING) throw new Refusal('rate_limited', 'Other files are being read. Try again in a minute.');
  const { refusal, ...plan } = await workers.run({ bytes, choices, now: clock.now() }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal('too_large', 'This file holds too many cells to read. Delete the columns and sheets that you do not need.');
  });
  if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.extra);
  return plan;
}

// A commit usually follows its own preview, and then need not read the file again.
let latest = null;
const forgetting = setTimeout(() => (latest = null), PLAN_KEPT_MS).unref();

/** Reads a file under the given choices: its columns, its good rows in batches, and its bad rows. */
export async function planImport(bytes, { country, source, code_page, mapping, date_orders, keep_unmatched }) {
  const choices = { country, source, code_page, mapping, date_orders, keep_unmatched };
  const key = JSON.stringify([createHash('sha256').update(bytes).digest('hex'), localDate(clock.now(), 'UTC'), choices]);
  if (latest?.key === key) return latest.plan;
  latest = null;
  const plan = await readPlan(bytes, choices);
  latest = { key, plan };
  forgetting.refresh();
  return plan;
}

const contactsOf = ({ phone, email }) => [phone, email].filter(Boolean);
// "Nair Priya" is the same person as "Priya Nair" on the same phone.
const namedContactsOf = (lead) => contactsOf(lead).map((contact) => `${contact} ${lead.name_key.split(' ').sort()}`);

/**
 * Gives each batch with every row's `match`: 'duplicate' when its name and its phone or email are those of an earlier row or a stored lead,
 * 'shared' when only the phone or email is, and otherwise null.
 */
export async function* matchedBatches({ batches }, orgId) {
  const seen = new Set();
  const remember = (lead) => [...contactsOf(lead), ...namedContactsOf(lead)].forEach((key) => seen.add(key));
  // An export from before a merge still lists the record that was merged away.
  const mergedAway = await rows(sql`select m.name_key, m.phone, m.email from leads m join leads survivor on survivor.id = m.merged_into
    where m.merged_into is not null and m.org_id = ${orgId} and survivor.deleted_at is null`);
  for (const key of mergedAway.flatMap(namedContactsOf)) seen.add(key);
  for (const bytes of batches) {
    const batch = JSON.parse(new TextDecoder().decode(bytes));
    const storedBy = (field) => sql`select name_key, phone, email from leads
      where org_id = ${orgId} and deleted_at is null and ${raw(field)} = any(${batch.map(({ lead }) => lead[field])})`;
    (await rows(sql`${storedBy('phone')} union all ${storedBy('email')}`)).forEach(remember);
    yield batch.map((row) => {
      const isSeen = (keys) => keys.some((key) => seen.has(key));
      const match = isSeen(namedContactsOf(row.lead)) ? 'duplicate' : isSeen(contactsOf(row.lead)) ? 'shared' : null;
      remember(row.lead);
      return { ...row, match };
    });
  }
}

/** Adds a batch to the counts. A flagged row is new, and shares its phone or email with another name. */
export function countMatches(counts, batch) {
  for (const { match } of batch) {
    counts[match === 'duplicate' ? 'duplicate' : 'new'] += 1;
    if (match === 'shared') counts.flagged += 1;
  }
}

export const emptyCounts = ({ invalid }) => ({ new: 0, duplicate: 0, invalid, flagged: 0 });
