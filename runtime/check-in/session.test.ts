import fc from 'fast-check';

import { LINE_FIELDS, linesProblem } from '@/planner/check-in/check-in';
import { MINUTE, plannerDay } from '@/planner/day/day';
import { deleteTask, editTask } from '@/planner/tasks/task-edits';
import { openStoredData } from '@/storage/stored-data';
import { changeTask } from '@/storage/tasks';
import { disk } from '@/test/disk';
import { SIX, TODAY } from '@/test/seed';

import { createSession } from './session';

const SEQUENCES = 500;
const ZONES = ['UTC', 'Pacific/Auckland', 'America/Los_Angeles'];
const settle = () => new Promise(setImmediate);

const STEP = fc.record({
  action: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        kind: fc.constant('type'),
        field: fc.constantFrom(...LINE_FIELDS, 'newTask'),
      }),
    },
    {
      weight: 5,
      arbitrary: fc.record({
        kind: fc.constantFrom(
          'fillIn',
          'fillIn',
          'finish',
          'finish',
          'next',
          'back',
          'add',
          'addAndPick',
          'overfill',
          'retry',
          'kill',
        ),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        kind: fc.constantFrom('toggle', 'delete', 'tick'),
        id: fc.constantFrom(...SIX),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        kind: fc.constant('clock'),
        minutes: fc.constantFrom(1, 12, 45, 1440, -12, -1440),
        // Otherwise the clock was set, and no time has passed.
        passed: fc.boolean(),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({ kind: fc.constant('zone'), zone: fc.constantFrom(...ZONES) }),
    },
  ),
  // The action's nth write fails, or the process dies just before it.
  fault: fc.option(
    fc.record({ kind: fc.constantFrom('fail', 'kill'), at: fc.integer({ min: 1, max: 6 }) }),
    { freq: 2 },
  ),
  // How many turns of the microtask queue pass before the next action. Null waits for the end.
  turns: fc.option(fc.nat(40), { freq: 2 }),
});

const step = (action, fault = null) => ({ action, fault, turns: null });
const setClock = (minutes) => ({ kind: 'clock', minutes });

/** Orders that chance seldom finds, each ending in every fault at every write. */
const RARE = ['fail', 'kill'].flatMap((kind) =>
  [1, 2, 3, 4, 5, 6].flatMap((at) => [
    // The words are in their entry alone when they move on.
    [
      [
        ...[
          { kind: 'fillIn' },
          { kind: 'finish' },
          setClock(12),
          { kind: 'fillIn' },
          setClock(-12),
          setClock(12),
        ].map((action) => step(action)),
        step(setClock(1440), { kind, at }),
      ],
    ],
    [[step({ kind: 'type', field: 'newTask' }), step({ kind: 'add' }, { kind, at })]],
  ]),
);

const OVERFILLED = [['fillIn', 'overfill', 'finish'].map((kind) => step({ kind }))];

const wordsIn = (text) => text.match(/w\d+x/g) ?? [];

/** One person's use of the app, and what they may count on. */
class Morning {
  moment = { now: Date.parse(`${TODAY}T23:50Z`), zone: 'UTC' };
  elapsed = 0;
  serial = 0;
  writeFailed = false;
  /** How often the date has changed, in all and by the time that each word was typed. */
  changes = 0;
  typedOn = new Map();
  /** Words typed since the app last reported all as saved. */
  typed = [];
  saved = new Set();
  /** Tasks whose deletion or tick was stored before Finish was pressed. */
  closed = new Set();
  entries = new Map();

  async launch() {
    const { drafts, ...store } = await openStoredData();
    this.store = store;
    this.typed = [];
    this.pressedFinishWith = undefined;
    this.session = createSession(
      store,
      drafts,
      {
        moment: () => this.moment,
        now: () => this.moment.now,
      },
      () => this.elapsed,
    );
    this.session.state.subscribe((now, before) => (this.changes += now.date !== before.date));
    await this.session.refresh();
  }

  get state() {
    return this.session.state.getState();
  }

  type(field) {
    const word = `w${++this.serial}x`;
    const { draft } = this.session.dispatch({
      kind: 'type',
      field,
      text: `${this.state.draft[field].replace(/ y+/g, '')} ${word}`,
    });
    if (draft[field].includes(word)) this.note(word);
  }

  note(word) {
    this.typed.push(word);
    this.typedOn.set(word, this.changes);
  }

  pick(id) {
    const open = !this.closed.has(id);
    this.session.dispatch({ kind: 'pick', task: { id, title: id, done: !open } });
  }

  close(id, change) {
    const { database } = this.store;
    database
      .write((writer) => changeTask(writer, id, this.moment, change))
      .then(
        () => this.closed.add(id),
        () => {},
      );
  }

  act(action) {
    const { session } = this;
    const from = this.state.draft.step;
    switch (action.kind) {
      case 'type':
        return this.type(action.field);
      case 'fillIn':
        LINE_FIELDS.forEach((field) => this.type(field));
        [1, 2].forEach((step) => session.dispatch({ kind: 'next', from: step }));
        return SIX.forEach((id) => this.pick(id));
      case 'next':
      case 'back':
        return session.dispatch({ kind: action.kind, from });
      case 'toggle':
        return this.state.draft.picks.some((pick) => pick?.id === action.id)
          ? session.dispatch({ kind: 'unpick', id: action.id })
          : this.pick(action.id);
      case 'add':
        this.type('newTask');
        return session.addTyped();
      case 'addAndPick': {
        const word = `w${++this.serial}x`;
        session.addAndPick(word);
        return this.state.draft.adding.some(({ text }) => text === word) && this.note(word);
      }
      case 'overfill':
        return session.dispatch({
          kind: 'type',
          field: 'excitement',
          text: `${this.state.draft.excitement} ${'y'.repeat(300)}`,
        });
      case 'retry':
        this.pressedFinishWith ??= new Set();
        return this.state.failure?.retry();
      case 'finish':
        this.pressedFinishWith ??= new Set(this.closed);
        return session.finish();
      case 'delete':
        return this.close(action.id, (task) => deleteTask(task, 1));
      case 'tick':
        return this.close(action.id, (task) => editTask(task, { done: true }, 1));
      case 'kill':
        return disk.kill();
      default:
        if (action.passed) this.elapsed += Math.abs(action.minutes) * MINUTE;
        this.moment = {
          now: this.moment.now + (action.minutes ?? 0) * MINUTE,
          zone: action.zone ?? this.moment.zone,
        };
        return session.refresh();
    }
  }

  checkGate() {
    const { gate, date } = this.state;
    if (gate === 'open') expect(date).toBe(plannerDay(this.moment));
  }

  async checkAtRest() {
    await settle();
    disk.beforeWrite = () => {};
    const closedAtFinish = this.pressedFinishWith;
    if (disk.dead) {
      disk.dead = false;
      await this.launch();
      await settle();
    }
    this.pressedFinishWith = undefined;
    const [{ entries, slots, titles }] = await this.store.database.read((reader) =>
      reader.items(`SELECT json_object(
        'entries', json((SELECT json_group_array(json_array(date, status, grateful1, grateful2, grateful3, excitement, progress)) FROM day_entries)),
        'slots', json((SELECT json_group_array(json_array(date, taskId)) FROM focus_snapshots)),
        'titles', (SELECT group_concat(title, ' ') FROM tasks)) AS item`),
    );

    // No word that was reported as saved is lost.
    const stored = new Set(wordsIn(JSON.stringify([entries, titles, disk.values.get('drafts')])));
    if (!this.state.failure) this.typed.splice(0).forEach((word) => this.saved.add(word));
    expect([...this.saved].filter((word) => !stored.has(word))).toEqual([]);

    // Any other is on screen beside a failure, or waits for Retry under a date that has ended.
    const { draft, failure } = this.state;
    const onScreen = wordsIn([...LINE_FIELDS, 'newTask'].map((field) => draft[field]).join());
    const waiting = wordsIn(JSON.stringify(this.session.drafts()));
    for (const word of this.typed.filter((typed) => !stored.has(typed))) {
      expect(this.typedOn.get(word) === this.changes ? onScreen : waiting).toContain(word);
    }

    // Only a failed write is a failure. Without one, an added task is there once, and its text is gone.
    if (!this.writeFailed) {
      expect(failure).toBeNull();
      const taskWords = wordsIn(`${titles} ${draft.newTask}`);
      expect(taskWords).toEqual([...new Set(taskWords)]);
    }

    // Today opens with a complete entry, and only then.
    const complete = entries.filter(([, status]) => status === 'complete');
    expect(this.state.gate === 'open').toBe(
      complete.some(([date]) => date === plannerDay(this.moment)),
    );

    // A complete entry had valid lines and four distinct open tasks, and never changes.
    for (const entry of complete) {
      const lines = Object.fromEntries(
        LINE_FIELDS.map((field, index) => [field, entry[index + 2]]),
      );
      expect(linesProblem(lines, LINE_FIELDS)).toBeNull();
      const ids = slots.filter(([date]) => date === entry[0]).map(([, id]) => id);
      expect(new Set(ids).size).toBe(4);
      if (!this.entries.has(entry[0]))
        expect(ids.filter((id) => closedAtFinish.has(id))).toEqual([]);
      this.entries.set(entry[0], this.entries.get(entry[0]) ?? entry);
    }
    expect(complete).toEqual(expect.arrayContaining([...this.entries.values()]));
  }
}

test('many mornings with failed writes, kills and clock changes lose no word', async () => {
  let finished = 0;
  const property = fc.asyncProperty(
    fc.array(STEP, { minLength: 4, maxLength: 16 }),
    async (steps) => {
      disk.reset({ inMemory: true });
      disk.seed({ tasks: SIX });
      const morning = new Morning();
      await morning.launch();
      for (const { action, fault, turns } of steps) {
        let writes = 0;
        disk.beforeWrite = () => {
          if (++writes !== fault?.at) return;
          morning.writeFailed ||= fault.kind === 'fail';
          if (fault.kind === 'fail') throw new Error('The disk failed');
          disk.kill();
        };
        morning.act(action);
        morning.checkGate();
        for (let turn = 0; turn < turns; turn++) await undefined;
        if (turns === null || disk.dead) await morning.checkAtRest();
      }
      await morning.checkAtRest();
      morning.pressedFinishWith = new Set(morning.closed);
      await morning.state.failure?.retry();
      await morning.checkAtRest();
      expect(morning.state.failure).toBeNull();
      finished += morning.entries.size;
    },
  );
  await fc.assert(property, {
    seed: 20270310,
    numRuns: SEQUENCES,
    examples: [...RARE, OVERFILLED],
  });
  expect(finished).toBeGreaterThan(SEQUENCES / 20);
});
