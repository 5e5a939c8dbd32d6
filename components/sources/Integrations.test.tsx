import { act, screen } from '@testing-library/react-native';
import { Linking, Platform, RefreshControl } from 'react-native';

import { app, connectGoogle, wait } from '@/test/app';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { eventKit } from '@/test/event-kit';
import { FINISHED_DAY, FOUR, SIX, TODAY } from '@/test/seed';

const ALL_DAY = { allDay: true, first: TODAY, last: TODAY };
const REPORT = 'File the report';

async function pullDown() {
  act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
  await wait();
}

/** Google is linked, and its one task is in slot 1. */
async function openWithGoogleInFocus() {
  const google = connectGoogle();
  google.account.addTask(google.account.addList('Work'), { title: REPORT });
  google.account.addEvent(google.account.addCalendar('Office'), 'Stocktaking', ALL_DAY);
  await app.open({ ...FINISHED_DAY, path: '/profile' });
  await app.signIn();
  await app.goTo('Today');
  await app.press(app.row(REPORT));
  await app.press('Move to Focus 4');
  await app.press(app.row('Slot 1'));
  await wait(30_000);
  return google;
}

test('acceptance 6: a tick reaches Google 30 s later', async () => {
  const google = await openWithGoogleInFocus();
  await app.pick([REPORT]);
  await wait(29_000);
  expect(google.account.titled(REPORT).done).toBe(false);
  await wait(1000);
  expect(google.account.titled(REPORT).done).toBe(true);
  expect(google.writes().map(({ body }) => body)).toEqual(['{"status":"completed"}']);
});

test('acceptance 7: an offline edit syncs on reconnecting, and local tasks never do', async () => {
  const google = await openWithGoogleInFocus();
  act(() => device.setOnline(false));
  await app.goTo('Master list');
  await app.press(screen.getByRole('radio', { name: 'Work · Google Tasks' }));
  await app.enter('Add task', 'Written in the air');
  await app.goTo('Today');
  await wait(60_000);
  expect(app.text('Offline, changes saved')).toBeVisible();
  expect(app.row('Stocktaking')).toBeVisible();

  act(() => device.setOnline(true));
  await wait();
  expect(app.text('Offline, changes saved')).toBeNull();
  expect(google.account.live().map(({ title }) => title)).toEqual([REPORT, 'Written in the air']);
});

test('acceptance 8: without Apple’s calendar, the other sources still show', async () => {
  eventKit.account.addEvent(eventKit.account.addCalendar('Family'), 'Birthday', ALL_DAY);
  eventKit.granted.event = false;
  await openWithGoogleInFocus();
  await app.goTo('Profile');
  const onIos = Platform.OS === 'ios';
  if (onIos) {
    await app.press('Link Apple Calendar');
    expect(app.text('Needs permission')).toBeVisible();
    await app.press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  } else {
    expect(app.text(/need the app on an iPad or iPhone/)).toBeVisible();
  }
  await app.goTo('Calendar');
  expect(app.row('Stocktaking')).toBeVisible();
  expect(app.text('Birthday')).toBeNull();

  eventKit.granted.event = true;
  await app.returnToApp();
  expect(app.text('Birthday') !== null).toBe(onIos);
});

test('acceptance 9: a focus task deleted at its source shows as removed', async () => {
  const google = await openWithGoogleInFocus();
  google.account.remove(google.account.titled(REPORT).id);
  await pullDown();
  expect(app.text('Task removed')).toBeVisible();
  expect(app.button('Pick replacement')).toBeVisible();
});

test('a revoked sign-in keeps its queue, and only the same account receives it', async () => {
  const google = await openWithGoogleInFocus();
  await app.pick([REPORT]);
  google.revoke();
  await pullDown();
  await app.goTo('Profile');
  expect(app.text('Sign in again')).toBeVisible();

  const owner = google.user;
  google.user = { sub: '2002', email: 'other@example.com' };
  await app.signIn();
  expect(app.text(/The tasks here belong to planner@example.com/)).toBeVisible();
  await app.press('Sync now');
  expect(google.writes()).toEqual([]);

  google.user = owner;
  await app.signIn();
  expect(google.account.titled(REPORT).done).toBe(true);
});

test('sign-in says what is missing: the client ID, or a scope', async () => {
  const google = connectGoogle();
  google.grantedScopes = google.grantedScopes.slice(0, 2);
  await app.open({ ...FINISHED_DAY, path: '/profile' });
  await app.press('Sign in with Google');
  expect(app.text('Enter your client’s ID first.')).toBeVisible();
  await app.signIn();
  expect(app.text('Sign in again, and allow access to Google Calendar.')).toBeVisible();
  expect(disk.secrets.size).toBe(0);
});

test('a list that is switched off hides its tasks, except in the Focus 4', async () => {
  const google = await openWithGoogleInFocus();
  google.account.addTask(google.account.titled(REPORT).listId, { title: 'Another' });
  await pullDown();
  expect(app.row('Another')).toBeVisible();
  await app.goTo('Profile');
  await app.press(screen.getByRole('switch', { name: 'Work' }));
  await app.goTo('Today');
  expect(app.text('Another')).toBeNull();
  await app.pick([REPORT]);
  await pullDown();
  expect(google.account.titled(REPORT).done).toBe(true);
});

test.each([
  ['Keep a local copy', 'File the final report'],
  ['Remove its tasks', 'Task removed'],
])('unlinking with “%s”', async (choice, slotOne) => {
  const google = await openWithGoogleInFocus();
  await app.press(`Edit ${REPORT}`);
  await app.enter('Title', 'File the final report');
  await app.goTo('Profile');
  await app.press('Sign out');
  expect(app.text(/1 unsent change will not reach Google/)).toBeOnTheScreen();
  await app.press(choice);
  await wait(60_000);
  await app.goTo('Today');
  expect(app.text(slotOne)).toBeVisible();
  expect(app.text('Stocktaking')).toBeNull();
  expect(disk.query('SELECT DISTINCT source FROM tasks')).toEqual([{ source: 'local' }]);
  expect(disk.query('SELECT titleAtSelection FROM focus_snapshots')[0]).toEqual({
    titleAtSelection: REPORT,
  });
  expect(disk.secrets.size).toBe(0);
  expect(google.writes()).toEqual([]);
});

test('the unlink dialog sends unsent changes first, and says when it cannot', async () => {
  const google = await openWithGoogleInFocus();
  await app.pick([REPORT]);
  await app.goTo('Profile');
  await app.press('Sign out');
  device.online = false;
  await app.press('Send changes first');
  expect(app.text('1 change could not be sent just now.')).toBeOnTheScreen();
  device.online = true;
  await app.press('Send changes first');
  expect(app.text(/Every change has been sent/)).toBeOnTheScreen();
  expect(google.account.titled(REPORT).done).toBe(true);
  await app.press('Keep a local copy');
  expect(app.text('Sync now')).toBeNull();
});

test('Today says when a typed title gave way, and Profile puts it back', async () => {
  const google = await openWithGoogleInFocus();
  await app.press(`Edit ${REPORT}`);
  await app.enter('Title', 'Mine');
  const { id } = google.account.edit(google.account.titled(REPORT).id, { title: 'Theirs' });
  await wait(30_000);
  await app.press('Your edit was set aside: “Mine”');
  await app.press('Discard mine: Mine');
  await app.press('Undo');
  await app.press('Put mine back: Mine');
  await wait(30_000);
  expect(google.account.tasks.get(id).title).toBe('Mine');
  expect(app.text('Put mine back')).toBeNull();
});

test('step 3 says that a sign-in has ended, and leads to it and back', async () => {
  const google = connectGoogle();
  const listId = google.account.addList('Work');
  await app.open({ tasks: SIX, draft: { step: 3 }, path: '/profile' });
  await app.signIn();
  await app.press('Back');
  google.revoke();
  google.account.addTask(listId, { title: REPORT });
  await app.returnToApp();
  await app.press('Google is not syncing');
  await app.signIn();
  await app.press('Back');
  expect(app.checkbox(REPORT)).toBeVisible();
  expect(app.text('Google is not syncing')).toBeNull();
});

test('step 3’s rows stay where they are when a sync lands', async () => {
  const google = connectGoogle();
  const listId = google.account.addList('Work');
  const { id } = google.account.addTask(listId, { title: REPORT, due: TODAY });
  await app.open({ tasks: SIX, draft: { step: 3 }, path: '/profile' });
  await app.signIn();
  await app.press('Back');
  await app.pick([REPORT]);

  google.account.remove(id);
  google.account.addTask(listId, { title: 'Urgent', due: TODAY });
  await app.returnToApp();
  const titles = [REPORT, ...SIX, 'Urgent'];
  const shown = screen.getAllByText(new RegExp(`^(${titles.join('|')})$`));
  expect(titles.map((title) => shown.indexOf(app.text(title)))).toEqual([...titles.keys()]);
  expect(app.checkboxes(REPORT)).toEqual([]);
  expect(app.text(`“${REPORT}” is no longer open, so its slot is free again.`)).toBeVisible();
  expect(app.checkbox(FOUR[0])).not.toBeChecked();
});

test('an earlier edit’s sync does not send a deletion while its Undo is on offer', async () => {
  const google = await openWithGoogleInFocus();
  await app.pick([FOUR[1]]);
  await wait(25_000);
  await app.press(`Edit ${REPORT}`);
  await app.press('Delete');
  await app.press('Delete task');
  await wait(9000);
  await app.press('Undo');
  await wait(60_000);
  expect(google.writes()).toEqual([]);
  expect(app.checkbox(REPORT)).toBeVisible();
});
