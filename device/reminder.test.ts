import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    scheduled,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: async ({ identifier, trigger }) =>
      scheduled.set(identifier, trigger),
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    dismissAllNotificationsAsync: jest.fn(),
  };
});

const { reminder } = jest.requireActual('./reminder');
const { scheduled } = jest.requireMock('expo-notifications');
const weekdays = () => [...scheduled.values()].map(({ weekday }) => weekday).sort();

test('the channel exists before Android is asked, or it would not prompt', async () => {
  expect(await reminder.isAllowed(true)).toBe(true);
  const firstCall = (method) => method.mock.invocationCallOrder[0];
  expect(firstCall(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCall(Notifications.requestPermissionsAsync),
  );
});

test('each weekday has one trigger, which replaces any earlier one, release 1.0’s too', async () => {
  scheduled.set('morning-reminder', { type: 'daily', hour: 6, minute: 0 });
  await reminder.schedule('21:30', null);
  await reminder.schedule('07:05', null);
  expect(weekdays()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  for (const trigger of scheduled.values()) {
    expect(trigger).toMatchObject({ type: 'weekly', hour: 7, minute: 5 });
  }
});

test('one weekday is taken out and put back, and cancelling leaves none', async () => {
  await reminder.schedule('07:05', 0);
  expect(weekdays()).toEqual([2, 3, 4, 5, 6, 7]);
  await reminder.schedule('07:05', 3);
  expect(weekdays()).toEqual([1, 2, 3, 5, 6, 7]);
  await reminder.cancel();
  expect(weekdays()).toEqual([]);
});
