import { readEvents } from '@/storage/calendar';
import { device } from '@/test/device';
import { eventKit } from '@/test/event-kit';
import { MORNING, TODAY } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';

const FULL = {
  title: 'Task',
  notes: 'Notes',
  location: 'Shop',
  due: TODAY,
  dueTime: 9 * 3_600_000,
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
