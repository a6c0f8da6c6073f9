import { can, holds, nextMidnight, TASK_GROUPS } from '#rules';
import { clock } from '../../clock.js';
import { ordering, page } from '../../db/paging.js';
import { allOf, firstRow, join, raw, sql } from '../../db/query.js';
import { Task } from '../../models/index.js';
import { forbidden, notAvailable } from '../../refusal.js';
import { findLead, refuseMissing } from '../leads/find.js';
import { planFor } from '../leads/list.js';
import { visibleTaskKinds, visibleTasks } from '../visibility.js';
import { TASK_COLUMNS } from './views.js';

export const TASKS_FROM = raw('from tasks t left join leads l on l.id = t.lead_id');
const SELECT = sql`select ${TASK_COLUMNS} ${TASKS_FROM}`;

const SOONEST_FIRST = ordering('asc', ['t.due_at', 'timestamptz'], ['t.id', 'uuid']);
const LAST_DONE_FIRST = ordering('desc', ['t.done_at', 'timestamptz'], ['t.id', 'uuid']);

/** An admin may be allowed the team's tasks without the students that they are about. */
const shownTo = (user) => (task) => (can(user, 'read_leads') ? task : { ...task, lead_id: null, lead_name: null });

/** The SQL form of rules' `taskGroup`. */
export function groupConditions(tz) {
  const now = clock.now();
  const midnight = nextMidnight(now, tz);
  return {
    overdue: sql`not t.done and t.due_at < ${now}`,
    today: sql`not t.done and t.due_at >= ${now} and t.due_at < ${midnight}`,
    upcoming: sql`not t.done and t.due_at >= ${midnight}`,
    done: sql`t.done`,
  };
}

/** One student's tasks, or else a counsellor's own, or the team's for an admin. It does not check visibility. */
async function chosenTasks(user, { lead_id, assignee }) {
  if (!lead_id && user.role === 'admin' && !holds(user, 'view_tasks')) throw forbidden();
  return allOf(
    lead_id && sql`t.lead_id = ${(await findLead(user, lead_id)).id}`,
    !lead_id && user.role === 'counsellor' && sql`t.assignee_id = ${user.id}`,
    assignee && sql`t.assignee_id = ${assignee}`
  );
}

export async function countTasks(user, { tz, ...filters }, groups = TASK_GROUPS) {
  const [chosen, inGroup] = [await chosenTasks(user, filters), groupConditions(tz)];
  const countOf = (group) =>
    visibleTaskKinds(user, filters.org_id).map((kind) => sql`(select count(*)::integer from tasks t where ${allOf(kind, chosen, inGroup[group])})`);
  const counts = groups.map((group) => sql`${join(countOf(group), ' + ')} as ${raw(group)}`);
  return firstRow(sql`select ${join(counts)}`, planFor(user));
}

export async function listTasks(user, { limit, cursor, group, tz, ...filters }) {
  const where = allOf(visibleTasks(user, filters.org_id), await chosenTasks(user, filters), group && groupConditions(tz)[group]);
  const order = group === 'done' ? LAST_DONE_FIRST : SOONEST_FIRST;
  const { data, next_cursor } = await page({ select: SELECT, where, order }, { limit, cursor }, planFor(user));
  return { data: data.map(shownTo(user)), next_cursor };
}

export async function readTask(user, id) {
  const task = await firstRow(sql`${SELECT} where t.id = ${id} and ${visibleTasks(user)}`);
  if (task) return shownTo(user)(task);
  const { lead_id } = (await Task.findByPk(id)) ?? (await refuseMissing(user, id));
  if (lead_id) await findLead(user, lead_id);
  throw notAvailable();
}
