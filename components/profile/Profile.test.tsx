import { screen } from '@testing-library/react-native';
import { Linking, Platform, StatusBar } from 'react-native';
import { Path } from 'react-native-svg';

import { app, connectGoogle, wait } from '@/test/app';
import { disk } from '@/test/disk';
import { reminder } from '@/test/recording-reminder';
import { FINISHED_DAY, FOUR, LINES, MORNING } from '@/test/seed';
import { PALETTES } from '@/ui/theme/palette';

const IN_PROFILE = { ...FINISHED_DAY, path: '/profile' };
const reminderSwitch = () => screen.getByRole('switch', { name: 'Remind me each morning' });

test('acceptance 10: Dark applies at once to screens, icons and the status bar', async () => {
  await app.open(IN_PROFILE);
  expect(app.heading('Profile')).toHaveStyle({ color: PALETTES.light.accent });
  await app.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(app.heading('Profile')).toHaveStyle({ color: PALETTES.dark.accent });
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe('light-content');
  for (const icon of screen.UNSAFE_getAllByType(Path)) {
    expect(Object.values(PALETTES.dark)).toContain(icon.props.stroke);
  }
  await app.killAndReopen();
  expect(app.heading('Today')).toHaveStyle({ color: PALETTES.dark.accent });
});

test('acceptance 11: Delete all data leaves nothing here, and everything at Google', async () => {
  const google = connectGoogle();
  google.account.addTask(google.account.addList('Work'), { title: 'From Google' });
  await app.open(IN_PROFILE);
  await app.signIn();
  await app.press(reminderSwitch());
  expect(disk.everything()).toContain('From Google');

  await app.press('Delete all data');
  await app.press('Delete everything');
  await wait();
  expect(app.heading('Begin with the Power List')).toBeVisible();
  for (const text of [FOUR[0], LINES.grateful1, 'From Google', 'token', 'example.com']) {
    expect(disk.everything()).not.toContain(text);
  }
  expect(reminder.time).toBeNull();
  expect(google.writes()).toEqual([]);

  await app.press('Skip');
  await app.writeLines();
  expect(app.text('Add 4 more tasks, then pick four.')).toBeVisible();
});

test('one reminder, at the chosen wall-clock time', async () => {
  await app.open(IN_PROFILE);
  await app.press(reminderSwitch());
  expect(reminder.time).toBe('07:30');
  await app.pickInstant('Reminder time', '2000-01-01T06:15Z');
  await wait();
  expect(reminder.time).toBe('06:15');
  await app.press(reminderSwitch());
  expect(reminder.time).toBeNull();
});

test('Android alone offers the way to exact alarms', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await app.open({ ...IN_PROFILE, settings: { reminderTime: '07:00' } });
  if (Platform.OS === 'android') {
    await app.press('Open Alarms & reminders');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  } else expect(app.text(/Alarms & reminders/)).toBeNull();
  version.mockRestore();
});

test('without permission the reminder shows as off, with a way to the settings', async () => {
  await app.open({ ...IN_PROFILE, settings: { reminderTime: '07:00' } });
  expect(reminderSwitch()).toBeChecked();
  reminder.allowed = false;
  await app.returnToApp();
  expect(reminderSwitch()).not.toBeChecked();
  expect(app.text('Notifications are switched off for this app.')).toBeVisible();
  await app.press(reminderSwitch());
  expect(reminderSwitch()).not.toBeChecked();
  expect(reminder.time).toBeNull();
  await app.press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  reminder.allowed = true;
  await app.returnToApp();
  expect(reminderSwitch()).toBeChecked();
  expect(reminder.time).toBe('07:00');
});

test('a reminder that cannot be scheduled shows as off, with the cause', async () => {
  reminder.failure = 'Too many alarms';
  await app.open({ ...IN_PROFILE, settings: { reminderTime: '07:00' } });
  expect(reminderSwitch()).not.toBeChecked();
  expect(app.text('The reminder could not be set (Too many alarms).')).toBeVisible();
  expect(reminder.time).toBeNull();
});

test('the reminder is silent on a day that is checked in, and on no other', async () => {
  const draft = { step: 3, picks: FOUR.map((title) => ({ id: title, title })) };
  await app.open({ tasks: FOUR, draft, settings: { reminderTime: '09:00' } });
  expect(reminder).toMatchObject({ time: '09:00', except: null });
  await app.press('Finish');
  expect(reminder).toMatchObject({ time: '09:00', except: 3 });
  jest.setSystemTime(MORNING + 86_400_000);
  await app.returnToApp();
  expect(reminder).toMatchObject({ time: '09:00', except: null });
});

test('Google’s set-up is numbered steps for this platform, shown when asked for', async () => {
  await app.open(IN_PROFILE);
  const client = { ios: 'iOS', android: 'Android' }[Platform.OS];
  expect(app.text('1.')).toBeNull();
  await app.press('How to make a client');
  expect(
    app.text(new RegExp(`^Create an ${client} client .* app.mindfuldailyplanner`)),
  ).toBeVisible();
  expect(app.text(/Testing, a sign-in lasts only 7 days/)).toBeVisible();
  expect(app.text('4.')).toBeVisible();
  expect(screen.queryByLabelText('Google client secret')).toBeNull();
});
