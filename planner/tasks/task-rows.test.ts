import { task } from '@/test/tasks';

import { rankTasks, rowsOf, steadyRows } from './task-rows';

const LISTS = [
  { id: 'local', name: 'My list' },
  { id: 'work', name: 'Work' },
];
const RANKING = { today: '2027-03-10', justAdded: new Set(), leftUnfinished: new Set(['left']) };
const outline = (rows) =>
  rows.map(({ task: { id }, heading, gone }) =>
    [heading, id, gone && 'gone'].filter(Boolean).join(': '),
  );

test('step 3 leads with the unfinished, then due today, then overdue, then each list', () => {
  const tasks = [
    task('later', { listId: 'work', due: '2027-04-01' }),
    task('ancient', { due: '2025-01-01' }),
    task('plain'),
    task('recent', { due: '2027-03-09' }),
    task('today', { due: '2027-03-10' }),
    task('left', { due: '2027-03-10' }),
  ];
  expect(outline(rowsOf(rankTasks(tasks, LISTS, RANKING)))).toEqual([
    'Unfinished last time: left',
    'Due today: today',
    'Overdue: recent',
    'ancient',
    'My list: plain',
    'Work: later',
  ]);
});

test('rows keep their places when tasks leave, change or arrive', () => {
  const shown = rowsOf(rankTasks([task('a'), task('b'), task('c')], LISTS, RANKING));
  const next = [task('new', { due: '2027-03-10' }), task('b'), task('c', { due: '2027-03-10' })];
  expect(outline(steadyRows(shown, rankTasks(next, LISTS, RANKING)))).toEqual([
    'My list: a: gone',
    'b',
    'c',
    'Due today: new',
  ]);
});

test('ranking covers the tasks beyond the cap', () => {
  const tasks = [...Array.from({ length: 2500 }, (_, index) => task(`${index}`)), task('left')];
  const rows = rowsOf(rankTasks(tasks, LISTS, RANKING));
  expect([rows.length, rows[0].task.id]).toEqual([2000, 'left']);
});
