import { system } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import '../../src/locales/index';
import { banners } from '../../src/services/reminders/banners';
import { createScheduler, withdrawEverything } from '../../src/services/reminders/scheduler';

const NOW = Date.parse('2027-03-27T12:00Z');
const MINUTE = 60_000;
const USER = { id: 'a', push_enabled: true, muted_kinds: [] };

const inMinutes = (minutes) => new Date(NOW + minutes * MINUTE).toISOString();
const task = (minutes, rest) => ({
  id: `t${minutes}`,
  title: `Task ${minutes}`,
  assignee_id: 'a',
  remind_at: inMinutes(minutes),
  done: false,
  ...rest,
});
const fromServer = (minutes, rest) => ({
  id: `n${minutes}`,
  kind: 'reminder',
  title: `Server ${minutes}`,
  record_type: 'task',
  record_id: `t${minutes}`,
  created_at: inMinutes(minutes),
  ...rest,
});

const scheduledTitles = () => system.scheduled().map(({ notification }) => notification.title);
const firedTitles = () => system.fired().map(({ title }) => title);
const bannerTitles = () => banners.get().map(({ title }) => title);
const wait = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE);

let scheduler;
const update = (tasks, user = USER) => scheduler.update({ user, tasks });

async function restartAfter(minutes) {
  await scheduler.stop();
  await wait(minutes);
  scheduler = createScheduler();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  system.reset();
  scheduler = createScheduler();
});

afterEach(async () => {
  await withdrawEverything(scheduler);
  jest.useRealTimers();
});

test('of 120 reminders the soonest 50 are scheduled; completing the first cancels it and the window refills', async () => {
  const tasks = Array.from({ length: 120 }, (_, index) => task(index + 1));
  const titles = (from, to) => tasks.slice(from, to).map(({ title }) => title);
  await update(tasks.toReversed());
  expect(scheduledTitles()).toEqual(titles(0, 50));

  await update([task(1, { done: true }), ...tasks.slice(1)]);
  expect(scheduledTitles()).toEqual(titles(1, 51));

  await wait(10);
  expect(scheduledTitles()).toEqual(titles(10, 60));
  await wait(120);
  expect(firedTitles()).toEqual(titles(1, 120));
});

test('in London on 27 March 2027, a reminder for tomorrow 09:00 fires once, at 08:00 UTC', async () => {
  await update([task(0, { remind_at: '2027-03-28T09:00:00+01:00' })]);
  await wait(48 * 60);
  expect(system.fired()).toEqual([{ title: 'Task 0', at: '2027-03-28T08:00:00.000Z' }]);
});

test('an edit moves and renames the reminder, and an unchanged one is left alone', async () => {
  await update([task(5), task(6)]);
  NativeModules.NotifeeApiModule.createTriggerNotification.mockClear();
  await update([task(5, { remind_at: inMinutes(9) }), task(6)]);
  await update([task(5, { remind_at: inMinutes(9), title: 'Renamed' }), task(6)]);
  expect(NativeModules.NotifeeApiModule.createTriggerNotification).toHaveBeenCalledTimes(2);
  await wait(10);
  expect(system.fired()).toEqual([
    { title: 'Task 6', at: inMinutes(6) },
    { title: 'Renamed', at: inMinutes(9) },
  ]);
});

test.each([
  ['the task is deleted', [], USER],
  ['the task is reassigned', [task(5, { assignee_id: 'b' })], USER],
  ['the reminder is removed', [task(5, { remind_at: null })], USER],
  ['alerts are switched off', [task(5)], { ...USER, push_enabled: false }],
  ['reminders are muted', [task(5)], { ...USER, muted_kinds: ['reminder'] }],
])('nothing fires once %s, even in a later run', async (_what, tasks, user) => {
  await update([task(5)]);
  await restartAfter(1);
  await update(tasks, user);
  await wait(10);
  expect([...firedTitles(), ...bannerTitles()]).toEqual([]);
});

test('a queued task, which has no assignee yet, is scheduled', async () => {
  await update([task(5, { assignee_id: undefined, lead_name: 'Priya Nair' })]);
  expect(system.scheduled()[0].notification).toMatchObject({ body: 'Reminder about Priya Nair', data: { record_type: 'task', record_id: 't5' } });
});

test('reminders outlive the app, and a start with the tasks still unknown cancels none', async () => {
  await update([task(5)]);
  await restartAfter(1);
  await update(undefined);
  expect(scheduledTitles()).toEqual(['Task 5']);
});

test('a fired reminder stays on show until its task is completed', async () => {
  await update([task(1)]);
  await wait(2);
  expect(system.shown()).toHaveLength(1);
  await update([]);
  expect(system.shown()).toEqual([]);
});

test('on a shared phone, signing out leaves nothing scheduled or shown, even midway through scheduling', async () => {
  await update([task(1)]);
  await wait(2);
  await scheduler.receive(fromServer(2, { kind: 'assignment' }));
  update([task(1), task(5), task(6)]);
  await Promise.resolve();
  await withdrawEverything(scheduler);
  await scheduler.receive(fromServer(3, { kind: 'assignment' }));
  expect([...system.scheduled(), ...system.shown(), ...banners.get()]).toEqual([]);
});

test('without permission a banner shows instead, and granting it schedules the rest', async () => {
  system.settings.authorizationStatus = 0;
  await update([task(1), task(5)]);
  await wait(2);
  expect(bannerTitles()).toEqual(['Task 1']);

  system.settings.authorizationStatus = 1;
  await scheduler.refresh();
  await wait(5);
  expect([firedTitles(), bannerTitles()]).toEqual([['Task 5'], ['Task 1']]);
});

test('banners for other news leave by themselves, and a reminder stays', async () => {
  system.settings.authorizationStatus = 0;
  await update([task(1)]);
  await wait(2);
  await scheduler.receive(fromServer(2, { kind: 'assignment' }));
  await scheduler.receive(fromServer(3, { kind: 'stage_change' }));
  expect(bannerTitles()).toEqual(['Server 3', 'Server 2', 'Task 1']);
  await wait(0.1);
  expect(bannerTitles()).toEqual(['Task 1']);
});

test('a reminder that the system refuses is still rung by the open app', async () => {
  NativeModules.NotifeeApiModule.createTriggerNotification.mockRejectedValueOnce(new Error('Too many alarms'));
  await update([task(1)]);
  await wait(2);
  expect(firedTitles()).toEqual(['Task 1']);
});

describe("the server's own reminder", () => {
  test.each([
    ['after ours', 5.5],
    ['before ours, as the phone runs slow', 4],
  ])('does not alert again when it arrives %s', async (_when, minutes) => {
    await update([task(5)]);
    await wait(minutes);
    await scheduler.receive(fromServer(5));
    await wait(10);
    expect(firedTitles()).toEqual(['Task 5']);
  });

  test('does not alert again after a tap on ours started the app', async () => {
    await update([task(5)]);
    await restartAfter(5.1);
    await scheduler.receive(fromServer(5));
    await update([task(5)]);
    expect(firedTitles()).toEqual(['Task 5']);
  });

  test('does not alert for a task that was completed while offline', async () => {
    await update([task(5)]);
    await update([]);
    await wait(6);
    await scheduler.receive(fromServer(5));
    expect(firedTitles()).toEqual([]);
  });

  test.each([4, 6])('alerts once for a task that reaches this phone only later, at minute %i', async (minutes) => {
    await update([]);
    await wait(minutes);
    await scheduler.receive(fromServer(5));
    await update([task(5)]);
    await wait(10);
    expect(firedTitles()).toEqual(['Server 5']);
  });
});

test('other notifications alert unless read, muted or switched off', async () => {
  await update([], { ...USER, muted_kinds: ['shared_note'] });
  await scheduler.receive(fromServer(1, { kind: 'stage_change', record_type: 'application' }));
  await scheduler.receive(fromServer(2, { kind: 'shared_note' }));
  await scheduler.receive(fromServer(3, { kind: 'assignment', read: true }));
  await update([], { ...USER, push_enabled: false });
  await scheduler.receive(fromServer(4, { kind: 'assignment' }));
  expect(system.shown()).toMatchObject([{ title: 'Server 1', data: { record_type: 'application', record_id: 't1' } }]);
});
