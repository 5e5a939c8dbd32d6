import { readEvents } from '@/storage/calendar';
import { device } from '@/test/device';
import { eventKit } from '@/test/event-kit';
import { MORNING, TODAY } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';

import { appleClient } from './client';

const HOUR = 3_600_000;
const FULL = {
  title: 'Task',
  notes: 'Notes',
  location: 'Shop',
  due: TODAY,
  dueTime: 9 * HOUR,
};

test('a tick erases neither title, notes, location nor the due time', async () => {
  const planner = await SyncedPlanner.apple().start(FULL);
  await planner.edit('Task', { done: true });
  await planner.sync();
  expect(planner.account.live()).toMatchObject([{ ...FULL, done: true }]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a due date is set and cleared in %s',
  async (zone) => {
    device.zone = zone;
    const planner = await SyncedPlanner.apple().start(FULL);
    const { id } = planner.account.titled('Task');
    for (const due of ['2027-03-14', null]) {
      await planner.edit('Task', { due });
      await planner.sync();
      expect(planner.account.live()).toMatchObject([{ id, due, notes: 'Notes', location: 'Shop' }]);
      expect((await planner.task('Task')).due).toBe(due);
    }
  },
);

describe('a change of due date', () => {
  const SHOP = { place: 'Shop', latitude: 40 };
  const TIMED = {
    ...FULL,
    start: '2027-03-09',
    startTime: 8 * HOUR,
    alarms: [{ at: '2027-03-10T13:45:00.000Z' }, { before: 30 }, SHOP],
  };
  const afterEditing = async (task, changes) => {
    device.zone = 'America/New_York';
    const planner = await SyncedPlanner.apple().start(task);
    await planner.edit('Task', changes);
    await planner.sync();
    return Object.assign(planner, { remote: planner.account.titled('Task') });
  };

  test('takes the start, the time of day and the alarms along, across daylight saving', async () => {
    expect((await afterEditing(TIMED, { due: '2027-03-17' })).remote).toMatchObject({
      due: '2027-03-17',
      dueTime: 9 * HOUR,
      start: '2027-03-16',
      startTime: 8 * HOUR,
      alarms: [{ at: '2027-03-17T12:45:00.000Z' }, { before: 30 }, SHOP],
    });
  });

  test.each([null, TODAY])('from %s, with no time of day, gains none', async (due) => {
    const { remote } = await afterEditing({ title: 'Task', due }, { due: '2027-03-01' });
    expect(remote).toMatchObject({ due: '2027-03-01', start: '2027-03-01', dueTime: undefined });
  });

  test('to none drops the start and the timed alarms, and keeps a place’s', async () => {
    const { remote } = await afterEditing(TIMED, { due: null });
    expect(remote).toMatchObject({ due: null, start: null, alarms: [SHOP] });
  });

  test('leaves the alarms alone when one of them could not be written back', async () => {
    const alarms = [{ at: '2027-03-10T13:45:00.000Z' }, { place: 'Getting in the car' }];
    const { remote } = await afterEditing({ ...FULL, alarms }, { due: '2027-03-17' });
    expect(remote).toMatchObject({ due: '2027-03-17', alarms });
  });

  test('that is refused lets the tick through, and is sent once Apple takes it', async () => {
    eventKit.refusesDates = true;
    const planner = await afterEditing(FULL, { due: '2027-03-17', done: true });
    expect(planner.remote).toMatchObject({ due: TODAY, done: true });
    expect(JSON.stringify(await planner.status())).toContain('That date cannot be set');
    eventKit.refusesDates = false;
    await planner.sync();
    expect(planner.remote).toMatchObject({ due: '2027-03-17', done: true, completions: 1 });
  });

  test('to none is refused for a repeating reminder, whose tick still goes, once', async () => {
    const planner = await afterEditing({ ...FULL, repeats: true }, { due: null });
    expect(JSON.stringify(await planner.status())).toContain('needs a due date');
    await planner.edit('Task', { done: true });
    await planner.sync();
    await planner.sync();
    expect(planner.remote).toMatchObject({ due: '2027-03-11', completions: 1 });
  });

  test('is neither read nor written on a Buddhist calendar, and the tick still goes', async () => {
    device.calendar = 'buddhist';
    const planner = await afterEditing(FULL, { due: '2027-03-17', done: true });
    expect(planner.remote).toMatchObject({ due: TODAY, done: true });
    expect(JSON.stringify(await planner.status())).toContain('Gregorian');
    expect(await appleClient.getReminder(planner.remote.id)).toMatchObject({ due: null });
  });
});

test('cancelled and declined events are left out, and a stale calendar has none', async () => {
  const { account } = eventKit;
  const calendarId = account.addCalendar('Work');
  const time = { allDay: false, start: MORNING, end: MORNING + HOUR };
  const kinds = {
    Own: {},
    Accepted: { answer: 'accepted' },
    Declined: { answer: 'declined' },
    Cancelled: { cancelled: true },
  };
  for (const [title, facts] of Object.entries(kinds)) {
    Object.assign(account.addEvent(calendarId, title, time), facts);
  }
  const list = (id) => appleClient.listEvents(id, { first: TODAY, last: TODAY }, device.zone);
  expect(await list(calendarId)).toMatchObject([{ title: 'Own' }, { title: 'Accepted' }]);
  expect(await list('stale')).toEqual([]);
});

test('neither an empty answer nor a refused permission deletes anything', async () => {
  const planner = await SyncedPlanner.apple().start('Task');
  eventKit.fetchFails = true;
  await planner.sync();
  eventKit.intercept = (name, answer) => {
    eventKit.granted.reminder = name !== 'get';
    return answer();
  };
  await planner.sync();
  expect([await planner.titles(), (await planner.status()).status]).toEqual([
    ['Task'],
    'needs_permission',
  ]);
});

test('after an iCloud resync, tasks keep their ids and their unsent changes', async () => {
  const planner = await SyncedPlanner.apple().start('Renamed', 'Deleted', 'Untouched');
  const { id } = await planner.task('Untouched');
  await planner.edit('Renamed', { title: 'New name' });
  await planner.remove('Deleted');
  await planner.create({ title: 'Added' });
  planner.account.reissueIds();
  await planner.sync();
  const titles = ['Added', 'New name', 'Untouched'];
  expect(await planner.titles()).toEqual(titles);
  expect(
    planner.account
      .live()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(titles);
  expect((await planner.task('Untouched')).id).toBe(id);
});

test('a completion whose answer was lost is not sent again', async () => {
  const planner = await SyncedPlanner.apple().start({
    title: 'Stretch',
    due: TODAY,
    repeats: true,
  });
  await planner.edit('Stretch', { done: true });
  eventKit.intercept = (name, answer) => {
    const result = answer();
    if (name === 'update') throw new Error('Lost');
    return result;
  };
  await planner.sync();
  eventKit.intercept = (_, answer) => answer();
  await planner.edit('Stretch', { notes: 'Ten minutes' });
  await planner.sync();
  expect(planner.account.live()).toMatchObject([{ completions: 1, notes: 'Ten minutes' }]);
});

test('each occurrence of a series shows, and an all-day event ends on its last day', async () => {
  device.zone = 'Asia/Tokyo';
  const planner = SyncedPlanner.apple('apple_calendar');
  const calendarId = planner.account.addCalendar('Family');
  const holiday = { allDay: true, first: '2027-03-14', last: '2027-03-15' };
  planner.account.addEvent(calendarId, 'Holiday', holiday);
  for (const start of [MORNING, MORNING + 86_400_000]) {
    planner.account.addEvent(calendarId, 'Yoga', { allDay: false, start, end: start + 1 }).id =
      'series';
  }
  await planner.start();
  expect(await planner.database.read(readEvents)).toMatchObject([
    { time: holiday },
    { title: 'Yoga' },
    { title: 'Yoga' },
  ]);
});
