import { BLANK_DRAFT } from '@/planner/check-in/check-in';
import { MINUTE } from '@/planner/day/day';
import { describeDayChange } from '@/planner/day/new-day';
import { parseList } from '@/planner/tasks/list-parser';
import { completeEntry } from '@/storage/entries';
import { openStoredData } from '@/storage/stored-data';
import { disk } from '@/test/disk';
import { FINISHED_DAY, FOUR, LINES, SIX, TODAY } from '@/test/seed';

import { correct, tickCard } from '../commands/day';
import { tick } from '../commands/tick';
import { createSession } from './session';

const TOMORROW = '2027-03-11';
const settle = () => new Promise(setImmediate);

let moment, elapsed, session, database;
const state = () => session.state.getState();
const note = () => state().dayNote && describeDayChange(state().dayNote, (date) => date);
const type = (field, text) => session.dispatch({ kind: 'type', field, text });
const column = (sql) => disk.query(sql).map((row) => Object.values(row)[0]);
const titles = () => column('SELECT title FROM tasks ORDER BY position');
const run = (command) => database.write((writer) => command.run(writer, moment));
const failWrites = (pattern = /./) => {
  disk.beforeWrite = (what) => {
    if (pattern.test(what)) throw new Error('The disk is full');
  };
};

async function launch() {
  disk.kill();
  Object.assign(disk, { dead: false, beforeWrite: () => {} });
  const { drafts, ...store } = await openStoredData();
  database = store.database;
  session = createSession(
    store,
    drafts,
    { moment: () => moment, now: () => moment.now },
    () => elapsed,
  );
  await session.refresh();
  await settle();
}

function open(time, data = {}) {
  disk.reset({ inMemory: true });
  disk.seed(data);
  moment = { now: Date.parse(time), zone: 'UTC', dayStartHour: 0 };
  elapsed = 0;
  return launch();
}

async function change(changes, minutesPassed = 0) {
  await settle();
  moment = { ...moment, now: moment.now + minutesPassed * MINUTE, ...changes };
  elapsed += minutesPassed * MINUTE;
  await session.refresh();
  await settle();
}

describe('when the date changes', () => {
  test.each([false, true])(
    '“Add task” text of last night is still there (relaunched: %s)',
    async (relaunched) => {
      await open(`${TODAY}T23:00Z`, { draft: { step: 3 } });
      type('newTask', 'Buy stamps');
      await settle();
      if (relaunched) moment.now += 480 * MINUTE;
      await (relaunched ? launch() : change({}, 480));
      expect(note()).toBe(`A new day has started. What you wrote is saved under ${TODAY}.`);
      await launch();
      expect(state().draft).toEqual({ ...BLANK_DRAFT, newTask: 'Buy stamps' });
      expect(column('SELECT grateful1 FROM day_entries')).toEqual([LINES.grateful1, '']);
    },
  );

  test.each([false, true])(
    'correcting a clock that was years ahead hides no word (relaunched: %s)',
    async (relaunched) => {
      await open('2031-06-01T08:00Z');
      type('grateful1', 'Tea');
      await settle();
      moment.now = Date.parse(`${TODAY}T08:00Z`);
      await (relaunched ? launch() : change({}, 2));
      expect(state()).toMatchObject({ date: TODAY, draft: { grateful1: 'Tea' } });
      expect(note()).toMatch('What you wrote came with you.');
      moment.now += 1440 * MINUTE;
      await launch();
      expect(state().draft.grateful1).toBe('');
    },
  );

  test('travel west onto a date with a draft says where the words are, and both drafts resume', async () => {
    await open(`${TODAY}T23:00Z`, { draft: {} });
    await change({}, 120);
    type('grateful1', 'The flight');
    await change({ zone: 'America/New_York' }, 1);
    expect(state().draft.grateful1).toBe(LINES.grateful1);
    expect(note()).toBe(`The day is now ${TODAY}. What you wrote is saved under ${TOMORROW}.`);
    await change({}, 600);
    expect(state().draft.grateful1).toBe('The flight');
  });

  test('a tick after midnight stays out of yesterday’s record when “New day starts” is moved, and moved back', async () => {
    await open(`${TOMORROW}T01:00Z`, FINISHED_DAY);
    await run(tick(FOUR[0], true));
    const ticks = () => column('SELECT doneAtEndOfDay FROM focus_snapshots ORDER BY slot');
    expect(ticks()).toEqual([0, 0, 0, 0]);
    await change({ dayStartHour: 3 });
    expect(state().gate).toBe('open');
    await run(tickCard(TODAY, FOUR[1], true));
    await change({ dayStartHour: 0 });
    expect(ticks()).toEqual([0, 1, 0, 0]);
  });

  test('only the live entry can be changed', async () => {
    await open(`${TOMORROW}T08:00Z`, FINISHED_DAY);
    const draft = { ...BLANK_DRAFT, ...LINES, picks: FOUR.map((id) => ({ id })) };
    const finish = { run: (writer) => completeEntry(writer, '2027-03-09', draft, moment) };
    for (const command of [finish, correct(TODAY, LINES), tickCard(TODAY, FOUR[0], true)]) {
      await expect(run(command)).rejects.toThrow('That day has ended');
    }
  });
});

describe('a day that starts later', () => {
  test('moves the gate and the day’s record to that hour', async () => {
    await open(`${TODAY}T23:50Z`, FINISHED_DAY);
    await change({ dayStartHour: 3 }, 189);
    await run(tick(FOUR[0], true));
    expect(state()).toMatchObject({ gate: 'open', date: TODAY });
    await change({}, 1);
    await run(tick(FOUR[1], true));
    expect([state().gate, note()]).toEqual([
      'closed',
      'A new day has started. Yesterday is saved.',
    ]);
    expect(column('SELECT doneAtEndOfDay FROM focus_snapshots ORDER BY slot')).toEqual([
      1, 0, 0, 0,
    ]);
  });

  test('opens the finished day again, and what was begun waits for the morning', async () => {
    await open(`${TOMORROW}T00:30Z`, FINISHED_DAY);
    type('grateful1', 'Stars');
    type('newTask', 'Sleep');
    await change({ dayStartHour: 2 });
    expect([state().gate, note()]).toEqual([
      'open',
      `The day is now ${TODAY}. What you wrote is saved under ${TOMORROW}.`,
    ]);
    await change({}, 420);
    expect(state().draft).toMatchObject({ grateful1: 'Stars', newTask: 'Sleep' });
  });

  test('takes a fresh draft back to a day that has no check-in', async () => {
    await open(`${TOMORROW}T00:30Z`);
    type('grateful1', 'Stars');
    await change({ dayStartHour: 2 });
    expect(note()).toBe(`The day is now ${TODAY}. What you wrote came with you.`);
  });
});

describe('adding tasks', () => {
  beforeEach(() => open(`${TODAY}T08:00Z`, { draft: { step: 3 } }));

  test.each([2, 3, 4, 5])(
    'a kill at write %d after Add gives one task, and no text back',
    async (at) => {
      type('newTask', 'Buy stamps');
      await settle();
      let writes = 0;
      disk.beforeWrite = () => ++writes === at && disk.kill();
      session.addTyped();
      await settle();
      await launch();
      expect([titles(), state().draft.newTask]).toEqual([['Buy stamps'], '']);
      expect([...state().justAdded]).toEqual(column('SELECT id FROM tasks'));
    },
  );

  test('“Just added” keeps the order of typing and pasting through a reload', async () => {
    type('newTask', 'One');
    session.addTyped();
    type('newTask', 'Two\nThree');
    session.addTyped(parseList('Two\nThree').tasks);
    await session.addAndPick('Four');
    await settle();
    await launch();
    const named = [...state().justAdded].flatMap((id) =>
      column(`SELECT title FROM tasks WHERE id = '${id}'`),
    );
    expect(named).toEqual(['One', 'Two', 'Three', 'Four']);
  });

  test.each([/./, /INSERT/])(
    'Retry adds what failed, and picks the search’s (failing: %s)',
    async (pattern) => {
      failWrites(pattern);
      type('newTask', 'Typed');
      await session.addTyped();
      await session.addAndPick('Searched');
      type('newTask', `${state().draft.newTask}\nHalf typ`);
      await state().failure.retry();
      await settle();
      expect(state().failure.text).toBe('The task could not be added (The disk is full).');
      expect(state().draft.picks[0]).toBeNull();

      disk.beforeWrite = () => {};
      await state().failure.retry();
      expect(titles()).toEqual(['Typed', 'Searched']);
      expect(state()).toMatchObject({ failure: null, draft: { newTask: 'Half typ' } });
      expect(state().draft.picks[0].title).toBe('Searched');
    },
  );

  test('Retry adds text that was corrected as it now stands', async () => {
    failWrites();
    type('newTask', 'Tpyed');
    await session.addTyped();
    disk.beforeWrite = () => {};
    type('newTask', 'Typed');
    await state().failure.retry();
    expect([titles(), state().failure]).toEqual([['Typed'], null]);
  });
});

describe('after a restore', () => {
  const restored = { [TODAY]: { ...BLANK_DRAFT, ...LINES, step: 3, newTask: 'Theirs' } };
  const notes = () => column('SELECT notes FROM tasks WHERE notes NOT NULL');
  beforeEach(() => open(`${TODAY}T08:00Z`, { tasks: SIX }));

  test('a backup’s draft resumes where this device has no words, and twice changes nothing', async () => {
    type('newTask', 'Mine');
    await session.adopt(restored);
    await session.adopt(restored);
    await launch();
    expect(session.drafts()[TODAY]).toMatchObject({ ...LINES, step: 3, newTask: 'Theirs\nMine' });
    expect(notes()).toEqual([]);
  });

  test('where both have words, this device’s stay and the backup’s go into one task', async () => {
    type('grateful1', LINES.grateful2);
    await session.adopt(restored);
    await session.adopt(restored);
    expect(state().draft).toMatchObject({ grateful1: LINES.grateful2, grateful2: '' });
    expect(notes()).toEqual([
      [LINES.grateful1, LINES.grateful3, LINES.excitement, 'Theirs'].join('\n'),
    ]);
  });

  test('a finished entry opens the gate, and the words typed here are kept', async () => {
    type('grateful1', 'Typed here');
    const draft = { ...restored[TODAY], newTask: '', picks: FOUR.map((id) => ({ id })) };
    await database.write((writer) => completeEntry(writer, TODAY, draft, moment));
    await session.adopt({});
    expect([state().gate, notes()]).toEqual(['open', ['Typed here']]);
  });

  test('drafts that cannot be stored are a rejection', async () => {
    failWrites(/drafts/);
    await expect(session.adopt(restored)).rejects.toThrow('The disk is full');
  });
});
