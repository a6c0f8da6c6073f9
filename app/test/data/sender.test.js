/** @jest-environment node */
import { online } from '../../src/services/network';
import { createObservable } from '../../src/services/observable';
import { createSender } from '../../src/services/outbox/sender';

const PROBE_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an item that alone puts the app offline is tried ever less often, and still goes in the end', async () => {
  const item = { id: 'item', kind: 'note', body: { id: 'note' }, record: { id: 'note' } };
  const items = createObservable([item]);
  const request = jest.fn(async () => {
    online.set(false);
    throw Object.assign(new Error('A proxy answered'), { code: 'offline' });
  });
  const store = { items, update: async () => item, remove: async () => items.set([]) };
  const sender = createSender({ store, request, exclusive: (work) => work(), onSent() {}, onRest() {} });

  async function probeForAMinute() {
    for (let waited = 0; waited <= 60_000; waited += PROBE_MS) {
      online.set(true);
      await jest.advanceTimersByTimeAsync(PROBE_MS);
    }
  }

  sender.flush();
  await probeForAMinute();
  expect(request.mock.calls.length).toBeLessThan(12);
  request.mockResolvedValue({ data: item.record });
  await probeForAMinute();
  expect(items.get()).toEqual([]);
  sender.stop();
});
