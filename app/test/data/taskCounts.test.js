import { adjustedCounts } from '../../src/services/caseload/views';

const now = '2027-01-11T09:00:00Z';
const [first, second, third] = [1, 2, 3].map((day) => ({ id: `task${day}`, due_at: `2027-01-0${day}T09:00:00Z`, done: false }));
const completed = (task) => ({ kind: 'completion', before: task, record: { ...task, done: true, done_at: now } });
const undone = (task) => ({ kind: 'completion', before: completed(task).record, record: task });

test.each([
  ['the server has not made it yet', { overdue: 3, done: 0 }, [first, second, third], [completed(first)], { overdue: 2, done: 1 }],
  ['the server has made it, but not replied', { overdue: 2, done: 1 }, [second, third], [completed(first)], { overdue: 2, done: 1 }],
  ['the same, in a list with more pages', { overdue: 2, done: 1 }, [second], [completed(first)], { overdue: 2, done: 1 }],
  ['the task is on a later page', { overdue: 3, done: 0 }, [first], [completed(third)], { overdue: 2, done: 1 }],
  ['its undo is still queued', { overdue: 2, done: 1 }, [second, third], [completed(first), undone(first)], { overdue: 3, done: 0 }],
])('a completion is counted once when %s', (_name, counts, overdue, changes, expected) => {
  expect(adjustedCounts(counts, { overdue }, changes, { belongs: () => true, now })).toEqual(expected);
});
