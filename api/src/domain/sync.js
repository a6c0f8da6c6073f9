import { createHash } from 'node:crypto';
import { LIMITS } from '#rules';
import { rows, sql } from '../db/query.js';
import { TASKS_FROM } from './casework/taskList.js';
import { TASK_COLUMNS } from './casework/views.js';
import { readFiles } from './leads/file.js';
import { planFor } from './leads/list.js';
import { visibleLeads, visibleTasks } from './visibility.js';

// What a counsellor's phone keeps for working offline.
const MOST_FILES = 1000;
const MOST_OPEN_TASKS = 2000;
const MOST_DONE_TASKS = 100;

const digestOf = (value) => createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/** Her open tasks and those she did last. Tasks have no revision of their own, so theirs is a digest of them all. */
export async function readOwnTasks(user) {
  const own = sql`select ${TASK_COLUMNS} ${TASKS_FROM} where t.assignee_id = ${user.id} and ${visibleTasks(user)}`;
  const tasks = [
    ...(await rows(sql`${own} and not t.done order by t.due_at, t.id limit ${MOST_OPEN_TASKS}`, planFor(user))),
    ...(await rows(sql`${own} and t.done order by t.done_at desc, t.id desc limit ${MOST_DONE_TASKS}`, planFor(user))),
  ];
  return { tasks, revision: digestOf(tasks) };
}

/** The phone compares this with what it holds: it fetches what differs and drops what is absent. Null if it has this manifest already. */
export async function readManifest(user, knownDigest) {
  const leads = await rows(
    sql`select l.id, l.revision from leads l where ${visibleLeads(user)} and l.status <> 'lost'
      order by l.active_at desc, l.id desc limit ${MOST_FILES}`,
    planFor(user)
  );
  const manifest = { leads, tasks_revision: (await readOwnTasks(user)).revision };
  const digest = digestOf(manifest);
  return digest === knownDigest ? null : { ...manifest, digest };
}

export const readFilesToKeep = (user, ids) => readFiles(user, ids, LIMITS.pageRows);
