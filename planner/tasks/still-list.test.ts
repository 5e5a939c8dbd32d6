import fc from 'fast-check';

import { task, titlesOf } from '@/test/tasks';

import { holdStill, layOut, layOutAgain } from './still-list';
import { isListed, withChanges } from './task';
import { rowsOf, section } from './task-rows';

const arrange = (tasks) => [
  section(
    'forToday',
    'For today',
    tasks.filter(({ due, done, putOff }) => due && !done && !putOff),
  ),
  section(
    'list',
    'My list',
    tasks.filter(({ due, done, putOff }) => !due && !done && !putOff),
  ),
  section(
    'later',
    'Later',
    tasks.filter(({ done, putOff }) => !done && putOff),
    0,
  ),
];
const placed = ({ sections, late }) =>
  rowsOf([...sections, ...late]).flatMap((row) => row.task?.id ?? []);
const changed = (tasks, one) => withChanges(tasks, [one], isListed);
const numbered = (position, fields) => task(`t${position}`, { position, ...fields });
const FIVE = [9, 7, 5, 3, 1].map((position) => numbered(position));

test('whatever changes, no row moves, each shows its task as it is, and every open task has one', () => {
  const change = fc.record({
    position: fc.nat(10),
    due: fc.constantFrom(null, '2027-03-10'),
    done: fc.boolean(),
    deleted: fc.boolean(),
  });
  const property = fc.property(fc.array(change, { maxLength: 12 }), (changes) => {
    let tasks = FIVE;
    let list = layOut(tasks, arrange);
    for (const fields of changes) {
      const before = placed(list);
      tasks = changed(tasks, numbered(fields.position, fields));
      list = holdStill(list, tasks, arrange);
      const ids = placed(list);
      expect(ids.slice(0, before.length)).toEqual(before);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids).toEqual(
        expect.arrayContaining(tasks.filter(({ done }) => !done).map(({ id }) => id)),
      );
      for (const { task: row } of rowsOf([...list.sections, ...list.late]).filter(
        (each) => each.task,
      )) {
        const shown = list.changes.has(row.id) ? list.changes.get(row.id) : row;
        expect(shown).toEqual(tasks.find(({ id }) => id === row.id) ?? null);
      }
    }
  });
  fc.assert(property, { seed: 46, numRuns: 150 });
});

test('an added task goes on top, and a ticked row stays even then', () => {
  let tasks = changed(FIVE, numbered(5, { done: true }));
  let list = holdStill(layOut(FIVE, arrange), tasks, arrange);
  for (const position of [11, 12]) {
    tasks = changed(tasks, numbered(position));
    list = layOutAgain(list, tasks, arrange);
  }
  expect(placed(list)).toEqual(['t12', 't11', 't9', 't7', 't5', 't3', 't1']);
  expect(list.changes.get('t5').done).toBe(true);
});

test('a task that is put off holds its place, and is under Later at once', () => {
  const list = holdStill(
    layOut(FIVE, arrange),
    changed(FIVE, numbered(5, { putOff: {} })),
    arrange,
  );
  expect([placed(list).length, titlesOf(list.sections[2].tasks)]).toEqual([5, ['t5']]);
});

test('a task that had no row gets one once it is reopened', () => {
  const before = changed(FIVE, numbered(5, { done: true }));
  expect(placed(layOutAgain(layOut(before, arrange), FIVE, arrange))).toContain('t5');
});
