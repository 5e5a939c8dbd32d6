import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import { SLOTS } from '@/planner/check-in/focus';
import { Refusal } from '@/planner/refusal';
import { FIELD_NAMES } from '@/planner/tasks/fields';
import { parseList } from '@/planner/tasks/list-parser';
import { newDevice } from '@/test/backups';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, LINES, SIX, TODAY } from '@/test/seed';

import * as day from './day';
import * as lists from './lists';
import * as tasks from './tasks';
import { tick } from './tick';

const PLANNER = {
  lists: [
    { id: 'Errands', source: 'local' },
    { id: 'Work', source: 'google' },
  ],
  tasks: [
    { title: FOUR[0], due: TODAY, repeat: { every: 'day', weekdays: [], from: TODAY } },
    { title: FOUR[1], listId: 'Work', due: '2027-03-01', notes: 'A note' },
    { title: FOUR[2], listId: 'Errands' },
    FOUR[3],
    { title: 'Waiting', putOff: { until: 'someday', despiteDue: null } },
    { title: 'Done', done: true },
    'Plain',
  ],
};
const MORNING_AND_DAY = [
  { draft: { step: 3, picks: FOUR.map((id) => ({ id, title: id })) } },
  { days: FINISHED_DAY.days },
];

const among = (items, number) => items[number % items.length];
const slotOf = (number) => ({ date: TODAY, slot: among(SLOTS, number) });

/** Each makes a command from a task, a list and any number. */
const COMMANDS = [
  ({ id, done }) => tick(id, !done),
  ({ id, done }) => tick(id, !done),
  ({ id, done }) => day.tickCard(TODAY, id, !done),
  ({ id }, _, number) => day.swap(slotOf(number), id),
  ({ id }, _, number) => day.swap(slotOf(number), id),
  (_, __, number) => day.reorder(TODAY, among(SLOTS, number), among(SLOTS, number >> 2)),
  ({ id }) => tasks.remove([id]),
  ({ id }, _, number) => tasks.putOff([id], among(['2027-03-11', 'someday'], number)),
  () => tasks.putOff(FOUR, '2027-03-17'),
  ({ id }) => tasks.bringBack(id),
  ({ id }, _, number) =>
    tasks.edit(id, { title: `Title ${number}`, due: among([null, '2027-03-20'], number) }),
  ({ id }, _, number) =>
    tasks.edit(id, {
      repeat: among([null, { every: 'week', weekdays: [1], from: TODAY }], number),
    }),
  ({ id }, list) => tasks.edit(id, { listId: list.id }),
  (_, list) => tasks.create({ title: 'New', listId: list.id }),
  (_, list) => tasks.addAll({ id: randomUUID(), ...parseList('- [ ] One\n- [x] Two'), list }),
  (_, __, number) => lists.makeList(randomUUID(), `List ${number}`),
  (_, list, number) => lists.renameList(list.id, `Name ${number}`),
  (_, list) => lists.deleteList(list.id),
  (_, __, number) => day.correct(TODAY, { ...LINES, excitement: `Line ${number}` }),
];

const seen = ({ session }) => ({
  tasks: disk.query(
    `SELECT id, ${FIELD_NAMES.join()}, doneAt, listId, source FROM tasks WHERE NOT deleted`,
  ),
  lists: disk.query('SELECT id, name FROM task_lists ORDER BY rowid'),
  days: ['day_entries', 'focus_snapshots', 'swapped_out'].map((table) =>
    disk.query(`SELECT * FROM ${table}`),
  ),
  picks: session.state.getState().draft.picks.map((pick) => pick?.id),
});

test('any run of commands, undone in reverse, leaves tasks, lists, slots, picks and the day’s record as they were', async () => {
  let undone = 0;
  const step = fc.tuple(fc.nat(COMMANDS.length - 1), fc.nat(99), fc.nat(99));
  const property = fc.asyncProperty(
    fc.constantFrom(...MORNING_AND_DAY),
    fc.array(step, { minLength: 10, maxLength: 24 }),
    async (time, steps) => {
      const runtime = await newDevice({ ...PLANNER, ...time });
      const trail = [];
      for (const [kind, which, number] of steps) {
        const before = seen(runtime);
        if (before.tasks.length === 0) break;
        const command = COMMANDS[kind](
          among(before.tasks, which),
          among(before.lists, number),
          number,
        );
        const { inverse } = await runtime.commands.run(command).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
          return {};
        });
        trail.unshift({ before, inverse });
      }
      for (const { before, inverse } of trail) {
        if (inverse) await runtime.commands.run(inverse).then(() => undone++);
        expect(seen(runtime)).toEqual(before);
      }
    },
  );
  await fc.assert(property, { seed: 39, numRuns: Number(process.env.N ?? 60), endOnFailure: true });
  expect(undone).toBeGreaterThan(400);
});

test('reopening a finished task that was swapped out, and Undo, leave the day’s record as it was', async () => {
  const runtime = await newDevice(FINISHED_DAY);
  const { run } = runtime.commands;
  await run(day.tickCard(TODAY, FOUR[0], true));
  await run(day.swap(slotOf(0), SIX[4]));
  const before = seen(runtime);
  await run((await run(tick(FOUR[0], false))).inverse);
  expect(seen(runtime)).toEqual(before);
  expect(before.days[2]).toHaveLength(1);
});

test('an Undo in the seconds after midnight changes neither yesterday nor its task', async () => {
  const runtime = await newDevice(FINISHED_DAY);
  const { inverse } = await runtime.commands.run(tick(FOUR[0], true));
  const before = seen(runtime);
  jest.setSystemTime(Date.parse('2027-03-11T00:00:02Z'));
  await expect(runtime.commands.run(inverse)).rejects.toThrow('has ended');
  expect(seen(runtime)).toEqual(before);
});
