import { QueryObserver } from '@tanstack/react-query';
import { createLiveUpdates } from '../../src/services/live/liveUpdates';
import { queryClient } from '../../src/services/queries';
import { readKey } from '../../src/services/reads';
import { createFakePushService } from '../support/fakePushService';

const [ASHA, BRUNO] = ['a', 'b'].map((digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`);
let push, live, sync, recheckUser;

/** Puts a read on screen, and returns the function that fetches it. */
function show(path, params, answer = async () => ({ data: {} })) {
  const queryFn = jest.fn(answer);
  new QueryObserver(queryClient, { queryKey: readKey('record', path, params), queryFn }).subscribe(() => {});
  return queryFn;
}

const fetchCounts = (reads) => reads.map((read) => read.mock.calls.length);

beforeEach(() => {
  jest.useFakeTimers();
  [push, sync, recheckUser] = [createFakePushService(), jest.fn(), jest.fn()];
  live = createLiveUpdates({ push, sync, recheckUser, outbox: { resume() {} }, keepsCaseload: () => true });
  live.start();
});

afterEach(() => {
  live.stop();
  queryClient.clear();
  jest.useRealTimers();
});

test("a changed lead refreshes its file and the lists, but not another student's", async () => {
  const reads = [show(`/leads/${ASHA}`), show('/leads'), show(`/leads/${BRUNO}`), show('/notes', { lead_id: BRUNO })];
  await jest.advanceTimersByTimeAsync(100);
  push.emit({ type: 'lead', lead_id: ASHA });
  await jest.advanceTimersByTimeAsync(100);
  expect(fetchCounts(reads)).toEqual([2, 2, 1, 1]);
});

test('a changed case refreshes its screen, and a changed account the user', async () => {
  const application = show(`/applications/${ASHA}`);
  await jest.advanceTimersByTimeAsync(100);
  push.emit({ type: 'application', application_id: ASHA });
  push.emit({ type: 'account' });
  await jest.advanceTimersByTimeAsync(100);
  expect(fetchCounts([application, recheckUser])).toEqual([2, 1]);
});

test('a file opened by a merged-away id follows its survivor', async () => {
  const file = show(`/leads/${BRUNO}`, null, async () => ({ data: { id: ASHA } }));
  await jest.advanceTimersByTimeAsync(100);
  push.emit({ type: 'lead', lead_id: ASHA });
  await jest.advanceTimersByTimeAsync(100);
  expect(file).toHaveBeenCalledTimes(2);
});

test('a burst of changes costs a few refreshes and syncs, and the last is not missed', async () => {
  const list = show('/leads');
  for (let count = 0; count < 100; count += 1) {
    push.emit({ type: 'lead', lead_id: ASHA });
    await jest.advanceTimersByTimeAsync(10);
  }
  const [fetches, syncs] = fetchCounts([list, sync]);
  expect(fetches).toBeLessThan(5);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(fetchCounts([list, sync])).toEqual([fetches + 1, syncs + 1]);
});

test('a long burst is refreshed ever less often, and a change after it at once', async () => {
  const list = show('/leads');
  for (let count = 0; count < 200; count += 1) {
    push.emit({ type: 'lead', lead_id: ASHA });
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(10_000);
  const [fetches] = fetchCounts([list]);
  expect(fetches).toBeLessThan(10);
  push.emit({ type: 'lead', lead_id: ASHA });
  await jest.advanceTimersByTimeAsync(100);
  expect(list).toHaveBeenCalledTimes(fetches + 1);
});

test("a write's own refresh covers the news before it, but not the news after it", async () => {
  const list = show('/leads');
  await jest.advanceTimersByTimeAsync(100);
  push.emit({ type: 'lead', lead_id: ASHA });
  live.refreshAll();
  await jest.advanceTimersByTimeAsync(1000);
  expect(list).toHaveBeenCalledTimes(2);
  live.refreshAll();
  push.emit({ type: 'lead', lead_id: ASHA });
  await jest.advanceTimersByTimeAsync(1000);
  expect(list).toHaveBeenCalledTimes(4);
});

test('a change during a slow fetch is fetched again once that has ended', async () => {
  const list = show('/leads', null, () => new Promise((resolve) => setTimeout(resolve, 5000, { data: [] })));
  push.emit({ type: 'lead', lead_id: ASHA });
  await jest.advanceTimersByTimeAsync(4000);
  expect(list).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(list).toHaveBeenCalledTimes(2);
});

test('a gap refreshes everything and the user, until updates are stopped', async () => {
  const file = show(`/leads/${BRUNO}`);
  await jest.advanceTimersByTimeAsync(100);
  push.emit({ type: 'gap' });
  live.stop();
  push.emit({ type: 'gap' });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchCounts([file, recheckUser])).toEqual([2, 1]);
});
