import { rankTasks } from '@/planner/check-in/offers';
import { addDays, DAY, MINUTE } from '@/planner/day/day';
import { readLastCheckIn } from '@/storage/focus';
import { readLists } from '@/storage/lists';
import { newDevice, restore, save, settle } from '@/test/backups';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { readListedTasks } from '@/test/listed-tasks';
import { seededRandom } from '@/test/sample-life';
import { LINES, MORNING, TODAY } from '@/test/seed';
import { titlesOf } from '@/test/tasks';

import * as tasks from './commands/tasks';
import { tick } from './commands/tick';

const ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];
const CHORES = ['day', 'weekday', 'week', 'two weeks', 'month', 'year'];
const HOUR = 60 * MINUTE;

/** One person's year, beside a plain record of what they are owed: each open title, and when it is back at the latest. */
class Year {
  open = new Map();
  serial = 0;

  constructor(seed) {
    this.random = seededRandom(seed);
  }

  oneOf(items) {
    return items[Math.floor(this.random() * items.length)];
  }

  get today() {
    return this.runtime.session.state.getState().date;
  }

  /** Resolves to whether the change stands, since some are undone at once. */
  async run(command) {
    const { inverse } = await this.runtime.commands.run(command);
    const undone = this.random() < 0.15;
    if (undone) await this.runtime.commands.run(inverse);
    return !undone;
  }

  async add() {
    const title = `Task ${++this.serial}`;
    const due = this.random() < 0.4 ? addDays(this.today, this.oneOf([0, 2, 9, 30])) : null;
    if (await this.run(tasks.create({ title, due }))) this.open.set(title, '');
  }

  async putOff({ id, title, due }) {
    const until = this.oneOf([
      addDays(this.today, 1),
      addDays(this.today, 7),
      addDays(this.today, 40),
      'someday',
    ]);
    if (await this.run(tasks.putOff([id], until)))
      this.open.set(title, due > this.today && due < until ? due : until);
  }

  async finish({ id, title, repeat, due }) {
    if (!(await this.run(tick(id, true)))) return;
    if (this.random() < 0.1) await this.runtime.commands.run(tick(id, false));
    else if (!repeat) this.open.delete(title);
    else {
      const longest = { day: 1, weekday: 3, week: 7, 'two weeks': 14, month: 31, year: 366 }[
        repeat.every
      ];
      const [next] = disk.query(`SELECT due FROM tasks WHERE title = '${title}' AND NOT done`);
      const after = due > this.today ? due : this.today;
      expect([next.due > after, next.due <= addDays(after, longest)]).toEqual([true, true]);
      this.open.set(title, next.due);
    }
  }

  /** Step 3's sections, once they have been held against the record. */
  async offers() {
    const { today } = this;
    const sections = await this.runtime.database.read(async (reader) =>
      rankTasks(await readListedTasks(reader, false), await readLists(reader), {
        locale: { tag: 'en-US' },
        today,
        justAdded: new Set(),
        listId: null,
        last: await readLastCheckIn(reader, today),
      }),
    );
    const of = (test) => sections.filter(({ kind }) => test(kind)).flatMap((each) => each.tasks);
    const later = of((kind) => kind === 'later');
    expect(titlesOf(of(() => true)).sort()).toEqual([...this.open.keys()].sort());
    expect(titlesOf(later).sort()).toEqual(
      [...this.open]
        .filter(([, back]) => back > today)
        .map(([title]) => title)
        .sort(),
    );
    expect(of((kind) => kind === 'overdue').filter(({ repeat }) => repeat)).toEqual([]);
    return { shown: of((kind) => kind !== 'later'), later };
  }

  async checkIn() {
    const { session } = this.runtime;
    let { shown } = await this.offers();
    while (shown.length < 5) {
      await this.add();
      ({ shown } = await this.offers());
    }
    await this.putOff(this.oneOf(shown.slice(4)));
    for (const [field, text] of Object.entries(LINES))
      session.dispatch({ kind: 'type', field, text });
    session.dispatch({ kind: 'pickAll', tasks: shown });
    await session.finish();
    expect(session.state.getState().gate).toBe('open');
    return shown.slice(0, 4);
  }

  async at(instant) {
    jest.setSystemTime(instant);
    await this.runtime.session.refresh();
    await settle();
  }

  async moveToNewDevice() {
    const backup = await save(this.runtime);
    this.runtime = await newDevice();
    await restore(this.runtime, backup);
    await restore(this.runtime, backup);
  }
}

test('in a year of mornings no task is lost, doubled or hidden past its day, and each repeat is open once', async () => {
  const year = new Year(Number(process.env.N ?? 2027));
  year.runtime = await newDevice({});
  for (const every of CHORES) {
    await year.runtime.commands.run(
      tasks.create({ title: every, repeat: { every, weekdays: [], from: TODAY } }),
    );
    year.open.set(every, '');
  }
  for (let day = 0; day < 366; day++) {
    const chance = year.random();
    if (chance < 0.15) continue;
    if (chance < 0.2) device.zone = year.oneOf(ZONES);
    else if (chance < 0.23)
      await year.runtime.settings.change({ dayStartHour: year.oneOf([0, 2, 4]) });
    await year.at(MORNING + day * DAY);
    if (chance > 0.98) await year.moveToNewDevice();
    const four = await year.checkIn();

    await year.at(MORNING + day * DAY + year.oneOf([5, 14, 17, 19]) * HOUR);
    for (const task of four) if (year.random() < 0.6) await year.finish(task);
    await year.add();
    const waiting = year.oneOf((await year.offers()).later);
    if (waiting && year.random() < 0.3 && (await year.run(tasks.bringBack(waiting.id))))
      year.open.set(waiting.title, '');
  }
  expect(
    disk.query("SELECT date FROM day_entries WHERE status = 'complete'").length,
  ).toBeGreaterThan(280);
});
