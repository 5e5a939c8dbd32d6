import { describeChange } from '@/planner/tasks/change-report';
import { returnDay } from '@/planner/tasks/putting-off';
import { newDevice } from '@/test/backups';
import { disk } from '@/test/disk';
import { readListedTasks } from '@/test/listed-tasks';
import { FINISHED_DAY, SIX, TODAY } from '@/test/seed';

import * as day from './day';
import * as tasks from './tasks';
import { tick } from './tick';

const WORDS = { locale: { tag: 'en-US' }, today: TODAY };
const repeat = (every, from = TODAY, weekdays = []) => ({ every, from, weekdays });

async function planner(one) {
  const runtime = await newDevice({
    ...FINISHED_DAY,
    lists: [{ id: 'Work', source: 'google' }],
    tasks: [...SIX, { title: 'It', ...one }],
  });
  const open = async () =>
    (await runtime.database.read((reader) => readListedTasks(reader, false))).filter(
      ({ title }) => !SIX.includes(title),
    );
  return { run: runtime.commands.run, open };
}

test.each([
  [
    'gives an undated task no due date',
    null,
    '2027-03-17',
    null,
    '2027-03-17',
    'waits until Mar 17',
  ],
  [
    'never moves a deadline earlier',
    '2027-03-29',
    '2027-03-17',
    '2027-03-29',
    '2027-03-17',
    'waits until Mar 17',
  ],
  [
    'ends at a deadline',
    '2027-03-12',
    '2027-03-17',
    '2027-03-12',
    '2027-03-12',
    'comes back on its due date, Friday',
  ],
  [
    'until someday ends at a deadline too',
    '2027-04-01',
    'someday',
    '2027-04-01',
    '2027-04-01',
    'comes back on its due date, Apr 1',
  ],
  [
    'moves a due date that has come',
    '2027-03-02',
    '2027-03-11',
    '2027-03-11',
    '2027-03-11',
    'waits until tomorrow',
  ],
  [
    'until someday leaves such a date alone',
    TODAY,
    'someday',
    TODAY,
    'someday',
    'waits under Later',
  ],
])('putting off %s, and only a due date is sent', async (_, due, until, dueAfter, back, toast) => {
  const { run, open } = await planner({ due, listId: 'Work' });
  const { report } = await run(tasks.putOff(['It'], until));
  const [after] = await open();
  expect([after.due, returnDay(after), describeChange(report, WORDS)]).toEqual([
    dueAfter,
    back,
    `“It” ${toast}.`,
  ]);
  expect(disk.query("SELECT changedFields FROM tasks WHERE pendingSync <> 'none'")).toEqual(
    due === dueAfter ? [] : [{ changedFields: '["due"]' }],
  );
});

test('a due date that was put off, and is then set back, ends the wait', async () => {
  const { run, open } = await planner({ due: TODAY });
  await run(tasks.putOff(['It'], '2027-03-17'));
  await run(tasks.edit('It', { due: TODAY }));
  expect((await open()).map(returnDay)).toEqual([TODAY]);
});

test('a deadline that is set later ends the wait, and so does a slot', async () => {
  const { run, open } = await planner();
  await run(tasks.putOff(['It'], 'someday'));
  await run(tasks.edit('It', { due: '2027-03-20' }));
  expect((await open()).map(returnDay)).toEqual(['2027-03-20']);
  await run(day.swap({ date: TODAY, slot: 1 }, 'It'));
  expect((await open()).map(returnDay)).toEqual([TODAY]);
});

test.each([
  ['a missed day does not pile up', repeat('day', '2027-03-01'), '2027-03-01', '2027-03-11'],
  [
    'one done early counts from its own day',
    repeat('week', TODAY, [1, 5]),
    '2027-03-12',
    '2027-03-15',
  ],
  ['two weeks keep their rhythm', repeat('two weeks', '2027-03-01'), '2027-03-01', '2027-03-15'],
  [
    'the 31st is the last day of a shorter month',
    repeat('month', '2027-01-31'),
    '2027-03-31',
    '2027-04-30',
  ],
])('finishing a repeat makes the next one wait: %s', async (_, rule, due, next) => {
  const { run, open } = await planner({ repeat: rule, due, notes: 'Kept' });
  await run(tick('It', true));
  expect(await open()).toMatchObject([
    { title: 'It', notes: 'Kept', due: next, putOff: { until: next }, repeat: rule },
  ]);
});

test('unticking takes the next one back unless it has been changed, and deleting ends the series', async () => {
  const { run, open } = await planner({ repeat: repeat('day'), due: TODAY });
  await run(tick('It', true));
  await run(tick('It', false));
  expect(await open()).toMatchObject([{ id: 'It', repeat: { every: 'day' } }]);

  await run(tick('It', true));
  const [next] = await open();
  await run(tasks.edit(next.id, { notes: 'Typed' }));
  await run(tick('It', false));
  expect(await open()).toMatchObject([
    { notes: 'Typed', repeat: { every: 'day' } },
    { id: 'It', repeat: null },
  ]);

  const { report } = await run(tasks.remove([next.id]));
  expect(describeChange(report, WORDS)).toBe('Deleted “It”. It will not repeat.');
  await run(tick('It', true));
  expect(await open()).toEqual([]);
});

test('a title written right to left does not turn its sentence round', () => {
  expect(describeChange({ kind: 'done', task: { title: 'לקנות חלב' } }, WORDS)).toBe(
    '\u200E“\u2068לקנות חלב\u2069” is done.',
  );
});
