import { needingAttention } from './casework/attention.js';
import { countTasks, listTasks } from './casework/taskList.js';
import { topPriorityLeads } from './leads/list.js';

const MOST_ROWS = 50;

export async function readHome(user, tz) {
  const tasksIn = async (group) => (await listTasks(user, { group, tz, limit: MOST_ROWS })).data;
  const attention = await needingAttention(user, tz, MOST_ROWS);
  return {
    today: await tasksIn('today'),
    overdue: await tasksIn('overdue'),
    priority: await topPriorityLeads(user),
    attention: attention.applications,
    counts: { ...(await countTasks(user, { tz }, ['today', 'overdue'])), attention: attention.count },
  };
}
