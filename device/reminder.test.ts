import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));

const { reminder } = jest.requireActual('./reminder');

test('each schedule is a daily trigger under the same id', async () => {
  await reminder.schedule('07:05');
  await reminder.schedule('21:30');
  const [[first], [second]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(first.trigger).toMatchObject({ type: 'daily', hour: 7, minute: 5 });
  expect(second).toMatchObject({ identifier: first.identifier, content: first.content });
});

test('the channel exists before Android is asked, or it would not prompt', async () => {
  expect(await reminder.isAllowed(true)).toBe(true);
  const firstCall = (method) => method.mock.invocationCallOrder[0];
  expect(firstCall(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCall(Notifications.requestPermissionsAsync),
  );
});
