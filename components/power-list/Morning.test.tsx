import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { app } from '@/test/app';
import { disk } from '@/test/disk';
import { FINISHED_DAY, TODAY } from '@/test/seed';

const QUESTION = 'What are three things you are grateful for?';

test('Welcome names the app, and offers to restore a backup', async () => {
  await app.open();
  expect(app.text('Mindful Daily Planner')).toBeVisible();
  expect(app.button('Restore a backup')).toBeVisible();
});

test('step 1 leads with its question, and a prompt is set apart from an answer', async () => {
  await app.open({ draft: { grateful2: '' } });
  expect(app.heading(QUESTION)).toBeVisible();
  expect(app.text('Good morning')).toBeVisible();
  expect(app.text('Add one more to continue.')).toBeVisible();
  const [answer, prompt] = ['Grateful 1', 'Grateful 2'].map((name) => app.field(name).props);
  const [typed, slanted] = [answer, prompt].map(({ style }) => StyleSheet.flatten(style));
  expect(slanted.fontFamily).not.toBe(typed.fontFamily);
  expect(prompt.placeholderTextColor).not.toBe(typed.color);
});

test('step 2 offers events that are still ahead and no tasks, and never overwrites an answer', async () => {
  const event = (title, hour) => ({
    title,
    start: `${TODAY}T${hour}:00Z`,
    end: `${TODAY}T${hour}:30Z`,
  });
  await app.open({
    draft: { step: 2, excitement: '' },
    tasks: [{ title: 'Root canal', due: TODAY }],
    events: [event('Run', '06'), event('Lunch', '12'), event('Choir', '18')],
  });
  expect([app.text('Root canal'), app.text('Run')]).toEqual([null, null]);
  await app.press('Choir');
  expect(app.field('Daily excitement')).toHaveDisplayValue('Choir');
  expect(app.button('Lunch')).toBeDisabled();
});

test('before 4:00, after a finished day, the gate mentions the setting that brings the day back', async () => {
  jest.setSystemTime(Date.parse('2027-03-11T00:10Z'));
  await app.open(FINISHED_DAY);
  expect(app.text(/“New day starts” in Profile/)).toBeVisible();
  await app.press('Profile');
  await app.press(screen.getByRole('radio', { name: /^2:00/ }));
  await app.killAndReopen();
  expect(app.heading('Today')).toBeVisible();

  jest.setSystemTime(Date.parse('2027-03-11T04:00Z'));
  await app.returnToApp();
  expect(app.heading(QUESTION)).toBeVisible();
  expect(app.text(/“New day starts”/)).toBeNull();
});

test('a paste says what it added, and its Undo takes back exactly that', async () => {
  const kept = () =>
    disk.query('SELECT title, done FROM tasks WHERE NOT deleted ORDER BY position DESC');
  await app.open({ draft: { step: 3 } });
  await app.enter('Add task', 'Milk');
  await app.type('Add task', '# Shop\n- [x] Eggs\n- [ ] Milk');
  expect(app.text('Added 1 task and 1 done task. Left out 1 heading.')).toBeVisible();
  expect(kept().map(({ done }) => done)).toEqual([1, 0, 0]);
  await app.press('Undo');
  expect(kept()).toEqual([{ title: 'Milk', done: 0 }]);

  await app.type('Add task', `Bread\nWrite to ${'x'.repeat(500)}`);
  expect(app.text(/^“Write to x+…” is 9 characters over/)).toBeVisible();
  await app.enter('Add task', 'Bread\nWrite to Ann');
  expect(kept()).toHaveLength(3);
});
