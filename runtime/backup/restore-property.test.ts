import fc from 'fast-check';

import { BLANK_DRAFT, LINE_FIELDS } from '@/planner/check-in/check-in';
import { addDays } from '@/planner/day/day';
import { newDevice, read, relaunch, restore, save, settle } from '@/test/backups';
import { disk } from '@/test/disk';
import { insertSql, TODAY } from '@/test/seed';

import { previewRestore, restoreBackup } from './restore';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const DATES = [-3, -2, -1, 0, 1].map((days) => addDays(TODAY, days));
const LISTS = [
  { id: 'home', source: 'local' },
  { id: 'work', source: 'google' },
  { id: 'off', source: 'apple', enabled: false },
];

const WORD = fc
  .tuple(
    fc.constantFrom('東京 🚄', `it's "so"`, '<b>\\n', 'null', '{"a":1}', 'é', '7'),
    fc.nat(999),
  )
  .map((parts) => `${parts.join(' ')}.`);
const MAYBE = fc.oneof(fc.constant(''), WORD);
const linesOf = (text) => fc.record(Object.fromEntries(LINE_FIELDS.map((name) => [name, text])));
const NO_LINES = linesOf(fc.constant(''));
const plain = (value) => JSON.parse(JSON.stringify(value));

const TASK = fc.record({
  title: WORD,
  notes: fc.option(WORD.map((word) => `${word}\n\t${word}`)),
  due: fc.option(fc.constantFrom(...DATES)),
  done: fc.boolean(),
  deleted: fc.constantFrom(false, false, false, true),
  listId: fc.constantFrom('local', 'home', 'work', 'off'),
  putOff: fc.constantFrom(null, { until: 'someday', despiteDue: TODAY }),
  repeat: fc.constantFrom(null, { every: 'week', weekdays: [1, 4], from: TODAY }),
  shared: fc.boolean(),
});

const DAY = fc.oneof(
  fc.constant(null),
  fc.record({ lines: fc.oneof(linesOf(MAYBE), NO_LINES), newTask: MAYBE }),
  fc.record({
    lines: linesOf(WORD),
    order: fc.shuffledSubarray([...IDS.keys()], { minLength: 5, maxLength: 5 }),
    flags: fc.array(fc.boolean(), { minLength: 7, maxLength: 7 }),
  }),
);

const LIFE = fc.record({
  tasks: fc.tuple(...IDS.map(() => TASK)),
  days: fc.tuple(...DATES.map(() => DAY)),
  settings: fc.record({
    theme: fc.constantFrom('system', 'light', 'dark'),
    reminderTime: fc.constantFrom(null, '06:45'),
    dayStartHour: fc.constantFrom(0, 3),
    showPastGratitude: fc.boolean(),
  }),
});

/** Seed data. Two sides have some tasks under one id, and some under two with one original. */
function plannerOf(life, side) {
  const tasks = life.tasks.map((task, at) => ({
    ...task,
    repeat: task.listId === 'home' ? task.repeat : null,
    id: IDS[at] + (task.shared ? '' : side),
  }));
  const sql = tasks.map(
    ({ id, deleted }) =>
      `UPDATE tasks SET deleted = ${deleted}, externalId = substr(externalId, 1, 1) WHERE id = '${id}';`,
  );
  const days = [];
  let draft;
  for (const [at, day] of life.days.entries()) {
    const date = DATES[at];
    if (day?.order) {
      const [swapped, ...focus] = day.order.map((index) => tasks[index]);
      const [removed, repeated, swaps, ...ticks] = day.flags;
      const live = date === TODAY;
      const done = focus.filter((task, slot) => (live ? task.done : ticks[slot]));
      const idsOf = (some) => some.map(({ id }) => id);
      days.push({ date, lines: day.lines, focus: idsOf(focus), done: idsOf(done) });
      const gone = live
        ? '(SELECT deleted FROM tasks WHERE id = taskId)'
        : `slot = 2 AND ${removed}`;
      sql.push(`UPDATE focus_snapshots SET removed = ${gone}, repeated = slot = 3 AND ${repeated}
        WHERE date = '${date}';`);
      const row = { date, taskId: swapped.id, titleAtSelection: swapped.title, repeated };
      if (swaps && swapped.done) sql.push(insertSql('swapped_out', [row]));
    } else if (day) {
      const picks = [null, { id: tasks[at].id, title: tasks[at].title }, null, null];
      const progress = { step: 1, picks, newTask: day.newTask, editedAt: side };
      if (date === TODAY) draft = { ...BLANK_DRAFT, ...day.lines, ...progress };
      else
        sql.push(
          insertSql('day_entries', [{ date, ...day.lines, progress: JSON.stringify(progress) }]),
        );
    }
  }
  return { lists: LISTS, tasks, days, draft, settings: life.settings, sql: sql.join('\n') };
}

/** The planner as stored, read without any of the backup's code. */
function stateOf({ session, settings }) {
  const { gate, draft } = session.state.getState();
  return plain({
    gate,
    draft,
    settings: { ...settings.getState(), lastBackupAt: null },
    tasks: disk.query(`SELECT id, title, notes, due, done, doneAt, localUpdatedAt, putOff,
      repeat, listId = 'home' AS atHome FROM tasks      WHERE NOT deleted ORDER BY position`),
    entries: disk
      .query(`SELECT * FROM day_entries WHERE date <> '${TODAY}' OR status = 'complete'`)
      .map((entry) => {
        const { step, picks, newTask, editedAt } = JSON.parse(entry.progress ?? '{}');
        return { ...entry, progress: { step, picks, newTask, editedAt } };
      }),
    slots: disk.query('SELECT * FROM focus_snapshots'),
    swappedOut: disk.query('SELECT * FROM swapped_out ORDER BY date'),
  });
}

function unfinishedWords({ days }) {
  return days.flatMap((day) =>
    day && !day.order ? [...Object.values(day.lines), day.newTask] : [],
  );
}

const check = (numRuns, ...rest) => fc.assert(fc.asyncProperty(...rest), { seed: 11, numRuns });

test('a backup restored into an empty planner gives back all that it held', () =>
  check(60, LIFE, async (life) => {
    const first = await newDevice(plannerOf(life, 1));
    const held = stateOf(first);
    const text = await save(first);

    const second = await newDevice();
    await restore(second, text);
    expect(stateOf(second)).toEqual(held);
    const later = await relaunch();
    expect(stateOf(later)).toEqual(held);
    expect(JSON.parse(await save(later))).toEqual(JSON.parse(text));
  }));

test('a restore loses no word of either side and queues nothing, and twice equals once', () =>
  check(80, LIFE, LIFE, async (theirs, ours) => {
    const text = await save(await newDevice(plannerOf(theirs, 1)));
    const runtime = await newDevice(plannerOf(ours, 2));
    const before = stateOf(runtime);
    await restore(runtime, text);
    const once = stateOf(runtime);

    expect(once.tasks).toEqual(expect.arrayContaining(before.tasks));
    const finished = before.entries.filter(({ status }) => status === 'complete');
    expect(once.entries).toEqual(expect.arrayContaining(finished));
    const stored = JSON.stringify(once);
    for (const word of [...unfinishedWords(ours), ...unfinishedWords(theirs)]) {
      expect(stored).toContain(JSON.stringify(word).slice(1, -1));
    }
    expect(disk.query("SELECT id FROM tasks WHERE pendingSync <> 'none'")).toEqual([]);

    expect(await previewRestore(runtime, await read(text))).toMatchObject({
      adds: { finished: 0, unfinished: 0, tasks: 0, settings: 0 },
      setAside: 0,
    });
    await restore(runtime, text);
    expect(stateOf(runtime)).toEqual(once);
    expect(stateOf(await relaunch())).toEqual(once);
  }));

test('a kill before any write of a restore leaves the old planner or the new one', () =>
  check(12, LIFE, fc.option(LIFE, { freq: 3 }), async (theirs, ours) => {
    const backup = await read(await save(await newDevice(plannerOf(theirs, 1))));
    const start = () => newDevice(ours && plannerOf(ours, 2));
    const whole = await start();
    const before = stateOf(whole);
    const writes = [];
    disk.beforeWrite = (what) => writes.push(what);
    await restoreBackup(whole, backup);
    await settle();
    const after = stateOf(whole);
    expect(writes).toEqual(expect.arrayContaining(['COMMIT', 'drafts', 'settings']));

    for (const fatal of writes.keys()) {
      const runtime = await start();
      let count = 0;
      disk.beforeWrite = () => count++ === fatal && disk.kill();
      void restoreBackup(runtime, backup);
      await settle();
      expect(disk.dead).toBe(true);
      expect(stateOf(await relaunch())).toEqual(fatal > writes.indexOf('COMMIT') ? after : before);
    }
  }));
