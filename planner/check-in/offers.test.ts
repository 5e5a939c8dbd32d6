import { task } from '@/test/tasks';

import { rankTasks, sectionsInView, taskIdeas } from './offers';
import { tellApart } from './slot-names';
import { rowsOf, steadyRows } from '../tasks/task-rows';

const LISTS = [
  { id: 'local', name: 'My list' },
  { id: 'work', name: 'Work' },
];
const RANKING = {
  today: '2027-03-10',
  justAdded: new Set(['typed']),
  leftUnfinished: ['first', 'left'],
};
const sections = (tasks, view) =>
  sectionsInView(rankTasks(tasks, LISTS, RANKING), { listId: null, allOverdue: false, ...view });
const outline = (rows) =>
  rows.map(({ task: { id }, heading, gone }) =>
    [heading, id, gone && 'gone'].filter(Boolean).join(': '),
  );
const overdue = (count) =>
  Array.from({ length: count }, (_, day) =>
    task(`late ${day + 1}`, { due: `2027-03-0${day + 1}` }),
  );

test('the order is just added, unfinished by slot, today, overdue, this week, each list, done', () => {
  const tasks = [
    task('ticked', { done: true }),
    task('eighth day', { listId: 'work', due: '2027-03-18' }),
    task('seventh day', { due: '2027-03-17' }),
    task('tomorrow', { due: '2027-03-11' }),
    ...overdue(2),
    task('plain'),
    task('today', { due: '2027-03-10' }),
    task('left', { due: '2027-03-10' }),
    task('first'),
    task('typed'),
  ];
  expect(outline(rowsOf(sections(tasks)))).toEqual([
    'Just added: typed',
    'Unfinished last time: first',
    'left',
    'Due today: today',
    'Overdue: late 2',
    'late 1',
    'Due within a week: tomorrow',
    'seventh day',
    'My list: plain',
    'Work: eighth day',
    'Done today: ticked',
  ]);
});

test('only the three latest overdue tasks show, until all are asked for', () => {
  const rows = rowsOf(sections(overdue(5)));
  expect(outline(rows)).toEqual(['Overdue: late 5', 'late 4', 'late 3']);
  expect(rows[0].section.folded).toBe(2);
  expect(rowsOf(sections(overdue(5), { allOverdue: true }))).toHaveLength(5);
});

test('one list narrows every section but what was just added', () => {
  const tasks = [
    task('typed'),
    task('left'),
    ...overdue(4),
    task('report', { listId: 'work', due: '2027-01-01' }),
  ];
  expect(outline(rowsOf(sections(tasks, { listId: 'work' })))).toEqual([
    'Just added: typed',
    'Overdue: report',
  ]);
});

test('rows keep their places when tasks leave, change or arrive', () => {
  const shown = rowsOf(sections([task('a'), task('b'), task('c')]));
  const next = [task('new', { due: '2027-03-10' }), task('b'), task('c', { due: '2027-03-10' })];
  expect(outline(steadyRows(shown, sections(next), next))).toEqual([
    'My list: a: gone',
    'b',
    'c',
    'Due today: new',
  ]);
});

test('an overdue row that a later one pushes behind “Show all” stays, and is not struck', () => {
  const shown = rowsOf(sections(overdue(4)));
  const rows = steadyRows(shown, sections(overdue(5)), overdue(5));
  expect(outline(rows)).toEqual(['Overdue: late 4', 'late 3', 'late 2']);
});

test('ranking covers the tasks beyond the cap', () => {
  const tasks = [...Array.from({ length: 2500 }, (_, index) => task(`${index}`)), task('left')];
  const rows = rowsOf(sections(tasks));
  expect([rows.length, rows[0].task.id]).toEqual([2000, 'left']);
});

test('a short list gets finished tasks again and small good things, and no twin of an open one', () => {
  const done = ['Run', 'run', 'Read a few pages', 'Water', 'Sweep', 'Dust'].map((title) =>
    task(title),
  );
  const ideas = taskIdeas([task('Water')], done);
  expect(ideas.filter(({ again }) => again).map(({ title }) => title)).toEqual([
    'Run',
    'Read a few pages',
    'Sweep',
  ]);
  expect(new Set(ideas.map(({ title }) => title)).size).toBe(7);
  expect(taskIdeas(done.slice(2), done)).toEqual([]);
});

test.each([
  [
    ['Prepare the Q3 budget', 'Prepare the slides', 'Pay rent', null],
    ['…Q3 budget', '…slides', 'Pay rent', null],
  ],
  [
    ['Invoice 2041', 'Invoice 2042'],
    ['…2041', '…2042'],
  ],
  [
    ['Call the bank', 'Call the bank again'],
    ['Call the bank', '…again'],
  ],
  [
    ['東京オフィスの会議の準備', '東京オフィスの会議の記録'],
    ['…準備', '…記録'],
  ],
  [
    ['Same', 'Same'],
    ['Same', 'Same'],
  ],
])('small slots tell %j apart', (titles, shown) => {
  expect(tellApart(titles)).toEqual(shown);
});
