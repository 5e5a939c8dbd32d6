import { task } from '@/test/tasks';

import { waitingUntil } from '../tasks/putting-off';
import { rowsOf } from '../tasks/task-rows';
import { taskIdeas } from './ideas';
import { carriedSince, rankTasks } from './offers';
import { tellApart } from './slot-names';

const LISTS = [
  { id: 'local', name: 'My list' },
  { id: 'work', name: 'Work' },
];
const TODAY = '2027-03-10';
const RANKING = {
  locale: { tag: 'en-US', firstWeekday: 1 },
  today: TODAY,
  dayStart: 200,
  listId: null,
  justAdded: new Set(['typed']),
  last: {
    date: '2027-03-07',
    finishedAt: 100,
    unfinished: [
      { id: 'first', since: '2027-03-04', mornings: 3 },
      { id: 'left', since: '2027-03-06', mornings: 2 },
    ],
  },
};
const sections = (tasks, view) => rankTasks(tasks, LISTS, { ...RANKING, ...view });
const outline = (rows) =>
  rows
    .map((row) => row.task?.id ?? (row.type === 'more' ? '…' : `${row.section.title}:`))
    .join(' ');
const until = (day) => ({ putOff: waitingUntil(day) });
const overdue = (count) =>
  Array.from({ length: count }, (_, day) =>
    task(`late ${day + 1}`, { due: `2027-03-0${day + 1}` }),
  );

test('the order is just added, unfinished, for today, new, overdue, this week, each list, later, done', () => {
  const tasks = [
    task('ticked', { done: true, doneAt: 200 }),
    task('ticked before', { done: true, doneAt: 199 }),
    task('someday', until('someday')),
    task('waiting', until('2027-03-11')),
    task('eighth', { listId: 'work', due: '2027-03-18' }),
    task('seventh', { due: '2027-03-17' }),
    task('tomorrow', { due: '2027-03-11' }),
    ...overdue(2),
    task('plain', { addedAt: 99, ...until('2027-03-07') }),
    task('fresh', { addedAt: 100 }),
    task('today', { due: TODAY }),
    task('back', until('2027-03-08')),
    task('chore', { due: '2027-03-01', repeat: { every: 'day' } }),
    task('left', { due: TODAY }),
    task('first'),
    task('typed'),
  ];
  const open =
    'Just added: typed Unfinished last time: first left For today: today back chore New since Sunday: fresh ' +
    'Overdue: late 2 late 1 Due within a week: tomorrow seventh My list: plain Work: eighth';
  expect(outline(rowsOf(sections(tasks)))).toBe(`${open} Later: Done today:`);
  expect(outline(rowsOf(sections(tasks), ['later', 'done']))).toBe(
    `${open} Later: waiting someday Done today: ticked`,
  );
});

test('only the three latest overdue tasks show, until all are asked for', () => {
  expect(outline(rowsOf(sections(overdue(4))))).toBe('Overdue: late 4 late 3 late 2 …');
  expect(outline(rowsOf(sections(overdue(4)), ['overdue']))).toBe(
    'Overdue: late 4 late 3 late 2 late 1',
  );
});

test('one list narrows every section but what was just added', () => {
  const tasks = [
    task('typed'),
    task('left'),
    ...overdue(4),
    task('report', { listId: 'work', due: '2027-01-01' }),
  ];
  expect(outline(rowsOf(sections(tasks, { listId: 'work' })))).toBe(
    'Just added: typed Overdue: report',
  );
});

test('ranking covers the tasks beyond the cap, and Later stays within reach', () => {
  const tasks = [
    ...Array.from({ length: 2500 }, (_, index) => task(`${index}`)),
    task('left'),
    task('loft', until('someday')),
  ];
  const rows = rowsOf(sections(tasks));
  expect(rows.filter((row) => row.task)).toHaveLength(2000);
  expect(outline([rows[1], rows.at(-1)])).toBe('left Later:');
});

test('a task that was carried three mornings says since when', () => {
  expect(['first', 'left'].map((id) => carriedSince(task(id), RANKING.last, RANKING))).toEqual([
    'Since Thursday',
    undefined,
  ]);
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
});

test.each([
  [
    ['Prepare the Q3 budget', 'Prepare the Q3 slides', 'Pay rent', null],
    ['…budget', '…slides', 'Pay rent', null],
  ],
  [
    ['Read chapter 3', 'Read chapter 4'],
    ['Read chapter 3', 'Read chapter 4'],
  ],
  [
    ['Call the old bank', 'Call the old bank again'],
    ['Call the old bank', '…again'],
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
  expect(tellApart(titles, 15)).toEqual(shown);
});
