import { DAY_MS, LEAD_FIELDS } from '#rules';
import { clock } from '../../clock.js';
import { ordering, page } from '../../db/paging.js';
import { firstRow, iso, raw, rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { invalid, notAllowed, notAvailable } from '../../refusal.js';
import { createOnce } from '../createOnce.js';
import { chooseOwner } from '../leads/owners.js';
import { countMatches, emptyCounts, matchedBatches, planImport } from './plan.js';

const SAMPLE_ROWS = 5;
const DUPLICATES_SHOWN = 20;
// The sweep runs hourly, and nothing may outlast a day.
const KEPT_MS = DAY_MS - 2 * 60 * 60 * 1000;

const SUMMARY = raw(`select i.id, i.name, i.status, i.counts, i.problems is not null as has_problems, ${iso('i.created_at')} from imports i`);
const NEWEST_FIRST = ordering('desc', ['i.created_at', 'timestamptz'], ['i.id', 'uuid']);

/** An import is its maker's alone. */
export async function findImport(user, id, select = SUMMARY, lock = '') {
  const found = await firstRow(sql`${select} where i.id = ${id} and i.created_by = ${user.id} ${raw(lock)}`);
  if (!found) throw notAvailable();
  return found;
}

export const findWithFile = (user, id) => findImport(user, id, raw('select id, name, status, choices, file from imports i'));

export const listImports = (user, paging) =>
  page({ select: SUMMARY, where: sql`i.created_by = ${user.id} and i.status <> 'preview'`, order: NEWEST_FIRST }, paging);

export async function readProblems(user, id) {
  const { problems } = await findImport(user, id, raw('select problems from imports i'));
  if (!problems) throw notAvailable();
  return problems;
}

/** The counsellors who share the rows, all of one organisation. An admin has none until they choose. */
export async function ownersFor(user, { owner_ids = [] }) {
  const owners = [];
  for (const id of new Set(owner_ids.length || user.role === 'admin' ? owner_ids : [user.id])) owners.push(await chooseOwner(user, id, 'owner_ids'));
  if (owners.some(({ org_id }) => org_id !== owners[0].org_id)) throw invalid({ owner_ids: 'Choose counsellors of one organisation.' });
  return owners;
}

/** Reads the file for the organisation that its leads would join. */
export async function planFor(user, file, choices) {
  const [{ org_id, default_country } = user] = await ownersFor(user, choices);
  const country = choices.country ?? default_country;
  return { ...(await planImport(file, { ...choices, country })), org_id, country };
}

async function previewOf(user, { file, choices }) {
  const plan = await planFor(user, file, choices);
  const [counts, sample, duplicate_rows] = [emptyCounts(plan), [], []];
  for await (const batch of matchedBatches(plan, plan.org_id)) {
    countMatches(counts, batch);
    for (const { row, lead, note, match } of batch) {
      if (match === 'duplicate' && duplicate_rows.length < DUPLICATES_SHOWN) duplicate_rows.push(row);
      if (sample.length === SAMPLE_ROWS || (match === 'duplicate' && !choices.keep_duplicates)) continue;
      sample.push({
        row,
        note,
        created_at: lead.created_at ?? null,
        ...Object.fromEntries(LEAD_FIELDS.map((field) => [field, lead[field] ?? null])),
      });
    }
  }
  const { sheet, letters, columns, mapping, country, problems, problemsCsv } = plan;
  return {
    preview: { status: 'preview', ...choices, sheet, letters, columns, mapping, country, counts, sample, duplicate_rows, problems },
    problemsCsv,
  };
}

export async function startImport(user, { id, name, ...choices }, file) {
  const { preview, problemsCsv } = await previewOf(user, { file, choices });
  const save = (id) =>
    rows(sql`insert into imports (id, created_by, name, choices, file, problems, created_at)
      values (${id}, ${user.id}, ${name}, ${choices}, ${file}, ${problemsCsv}, ${clock.now()})`).then(() => undefined);
  const { status, data } = await inTransaction(() => createOnce(user, 'import', id, { create: save, read: (id) => findImport(user, id) }));
  return { status, data: data.status === 'preview' ? { ...data, ...preview } : data };
}

export async function changeChoices(user, id, changes) {
  const found = await findWithFile(user, id);
  if (found.status !== 'preview') throw notAllowed('This file has already been imported.');
  const choices = { ...found.choices, ...changes };
  const { preview, problemsCsv } = await previewOf(user, { file: found.file, choices });
  await rows(sql`update imports set choices = ${choices}, problems = ${problemsCsv} where id = ${id} and status = 'preview'`);
  return { ...(await findImport(user, id)), ...preview };
}

async function dropSpreadsheets(which) {
  await rows(sql`delete from imports where status = 'preview' and ${which}`);
  await rows(sql`update imports set problems = null where problems is not null and ${which}`);
}

export const dropOldSpreadsheets = () => dropSpreadsheets(sql`created_at <= ${new Date(clock.now() - KEPT_MS)}`);

/** A stored file cannot be searched for one student, so an erasure drops those of everyone who may import into the student's organisation. */
export const dropSpreadsheetsOf = (orgId) =>
  dropSpreadsheets(sql`created_by in (select id from users where org_id = ${orgId} or 'all_orgs' = any(permissions))`);
