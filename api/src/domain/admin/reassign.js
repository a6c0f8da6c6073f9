import { holds, takesLeads } from '#rules';
import { clock } from '../../clock.js';
import { raw, rows, sql } from '../../db/query.js';
import { invalid, notAvailable } from '../../refusal.js';
import { readUser, readUsers } from '../access/sessions.js';
import { audit } from '../audit.js';
import { announceCasesOf } from '../casework/cases.js';
import { findLead } from '../leads/find.js';
import { assignmentOf, chooseOwner } from '../leads/owners.js';
import { announceLeads, refreshLeads } from '../leads/scoring.js';
import { notify } from '../notifications.js';
import { covers, leadScope, visibleLeads } from '../visibility.js';
import { actingAdmin } from './acting.js';

const OTHER_ORGANISATION = "Leads go only to an active counsellor of the lead's own organisation.";

const idsOf = (records) => records.map(({ id }) => id);

const lockLeads = (condition) =>
  rows(sql`select l.id, l.org_id, l.owner_id, l.first_name, l.last_name from leads l where ${condition} order by l.id for no key update`);

/** Hands open tasks to `assignee`, which is SQL over the task's lead `l`. */
const moveTasks = (assignee, condition) =>
  rows(sql`update tasks t set assignee_id = ${assignee} from leads l
    where l.id = t.lead_id and not t.done and t.assignee_id <> ${assignee} and ${condition} returning t.id`);

/** Moves the leads and their open tasks, except those of a colleague who works across the organisation. */
async function moveLeads(admin, leads, { owner_id, org_id }) {
  const ids = idsOf(leads);
  const colleagues = await readUsers(sql`u.org_id = ${org_id}`);
  const keepers = idsOf(colleagues.filter((colleague) => takesLeads(colleague) && holds(colleague, 'org_leads')));
  const tasks = await moveTasks(sql`${owner_id}::uuid`, sql`l.id = any(${ids}) and (t.assignee_id = l.owner_id or t.assignee_id <> all(${keepers}))`);
  await rows(sql`insert into lead_events (id, lead_id, kind, details, by_user, at)
    select gen_random_uuid(), id, 'owner', jsonb_build_object('from', owner_id, 'to', ${owner_id}::uuid), ${admin.id}, ${clock.now()}
    from leads where id = any(${ids})`);
  await rows(sql`update leads set owner_id = ${owner_id} where id = any(${ids})`);
  // The former owners are told too, so that the leads leave their lists.
  announceLeads(leads);
  await refreshLeads(ids);
  await announceCasesOf(ids);
  return tasks;
}

async function moveTasksOnOthersLeads(fromId, assignee) {
  const theirs = sql`select lead_id from tasks where assignee_id = ${fromId} and not done`;
  const ids = idsOf(await lockLeads(sql`l.id in (${theirs}) and l.owner_id <> ${fromId}`));
  const tasks = await moveTasks(assignee, sql`l.id = any(${ids}) and t.assignee_id = ${fromId}`);
  await refreshLeads(ids);
  return tasks;
}

/** For an account that can no longer work on its colleagues' leads. */
export const returnTasksToOwners = (accountId) => moveTasksOnOthersLeads(accountId, raw('l.owner_id'));

/** What a leaver had open besides their own leads. A task on a lead that the successor cannot see goes to that lead's owner. */
async function moveOtherTasks(leaver, successorId) {
  const seesAll = holds(await readUser(successorId), 'org_leads');
  const linked = await moveTasksOnOthersLeads(leaver.id, seesAll ? sql`${successorId}::uuid` : raw('l.owner_id'));
  // Someone who stays in another role keeps their own tasks, and those of a deleted account are erased.
  if (leaver.status !== 'deactivated') return linked;
  const own = await rows(
    sql`update tasks set assignee_id = ${successorId} where assignee_id = ${leaver.id} and lead_id is null and not done returning id`
  );
  return [...linked, ...own];
}

function assignmentNotice(leads, tasks, owner) {
  if (leads.length > 1) return { title: `${leads.length.toLocaleString('en')} leads were assigned to you`, record_type: 'leads' };
  if (!leads.length) return { title: 'Open tasks were handed over to you', record_type: 'task', record_id: tasks[0].id };
  return assignmentOf({ ...leads[0], ...owner });
}

async function conclude(admin, owner, leads, tasks, from) {
  const moved = { leads: leads.length, tasks: tasks.length };
  if (!moved.leads && !moved.tasks) return moved;
  const record = moved.leads === 1 ? { record_type: 'lead', record_id: leads[0].id } : { record_type: 'account', record_id: from ?? owner.owner_id };
  await audit(admin, 'leads_reassigned', {
    org_id: owner.org_id,
    ...record,
    details: { ...moved, from, to: owner.owner_id, lead_ids: idsOf(leads) },
  });
  const received = await rows(sql`select id from tasks where id = any(${idsOf(tasks)}) and assignee_id = ${owner.owner_id} order by due_at limit 1`);
  if (moved.leads || received.length) await notify(admin, [owner.owner_id], { kind: 'assignment', ...assignmentNotice(leads, received, owner) });
  return moved;
}

/** Gives one account's leads and open tasks to a counsellor of the same organisation. `field` is where a bad choice is reported. */
export async function moveCaseload(admin, from, ownerId, field) {
  if (ownerId === from.id) throw invalid({ [field]: 'Choose another counsellor.' });
  const owner = await chooseOwner(admin, ownerId, field);
  if (owner.org_id !== from.org_id) throw invalid({ [field]: OTHER_ORGANISATION });
  const leads = await lockLeads(sql`l.owner_id = ${from.id} and l.deleted_at is null`);
  const tasks = [...(await moveLeads(admin, leads, owner)), ...(takesLeads(from) ? [] : await moveOtherTasks(from, ownerId))];
  return conclude(admin, owner, leads, tasks, from.id);
}

async function moveChosen(admin, leadIds, ownerId) {
  const owner = await chooseOwner(admin, ownerId);
  const chosen = new Map((await lockLeads(sql`l.id = any(${leadIds}) and ${visibleLeads(admin)}`)).map((lead) => [lead.id, lead]));
  // Any other id is refused here, unless it leads to the survivor of a merge.
  for (const id of leadIds.filter((id) => !chosen.has(id))) {
    const survivor = await findLead(admin, id, { lock: true });
    chosen.set(survivor.id, survivor);
  }
  if ([...chosen.values()].some((lead) => lead.org_id !== owner.org_id)) throw invalid({ owner_id: OTHER_ORGANISATION });
  const leads = [...chosen.values()].filter((lead) => lead.owner_id !== ownerId);
  return conclude(admin, owner, leads, await moveLeads(admin, leads, owner));
}

/** All of the leads move, or none. Answers how many leads and tasks did. */
export async function reassignLeads(user, { owner_id, lead_ids, from_owner_id }) {
  const admin = await actingAdmin(user, 'manage_leads');
  if (lead_ids) return moveChosen(admin, lead_ids, owner_id);
  const from = await readUser(from_owner_id);
  if (!from || !covers(leadScope(admin), from)) throw notAvailable();
  return moveCaseload(admin, from, owner_id, 'owner_id');
}
