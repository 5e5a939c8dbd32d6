import { syncNotice } from './notice';
import { describeProblems } from './problem';

const google = (status, ...lastError) => ({
  kind: 'google',
  status,
  lastError: lastError.length > 0 ? lastError : null,
});
const reminders = { kind: 'apple_tasks', status: 'needs_permission', lastError: null };
const stuck = (name) => ({ code: 'server-trouble', part: 'tasks', item: { kind: 'task', name } });
const noCalendarApi = google('error', { code: 'api-disabled', part: 'calendars' });

test.each([
  ['anything', [google('off')], null],
  ['anything', [google('linked')], null],
  ['tasks', [google('linked', { code: 'unreachable' })], 'Google is not syncing'],
  ['tasks', [noCalendarApi], null],
  ['calendars', [noCalendarApi, reminders], 'Google is not syncing'],
  ['tasks', [noCalendarApi, reminders], 'Apple Reminders is not syncing'],
  ['anything', [noCalendarApi, reminders], '2 sources are not syncing'],
  ['tasks', [google('linked', stuck('A'), stuck('B'))], 'Did not sync: “A” and 1 more'],
])('a screen that offers %s speaks only of what it offers: %#', (of, integrations, text) => {
  expect(syncNotice(of, integrations, [])).toBe(text);
});

test('a long run of problems is cut short', () => {
  const problems = Array.from({ length: 300 }, (_, index) => stuck(`${index}`));
  expect(describeProblems(problems, 'Google').slice(5)).toEqual(['And 295 more.']);
});

test('an edit that was set aside does not hide what did not sync', () => {
  expect(syncNotice('tasks', [google('linked', stuck('A'))], [{ title: 'B' }])).toBe(
    'Your edit was set aside. Did not sync: “A”',
  );
});
