import { isTicked } from '@/planner/check-in/focus';
import { addDays } from '@/planner/day/day';
import { contentOf, SYNCED_FIELDS } from '@/planner/tasks/fields';
import { tickCard } from '@/runtime/commands/day';
import { edit, remove } from '@/runtime/commands/tasks';

import { disk } from './disk';
import { TODAY } from './seed';
import { titlesOf } from './tasks';

const REPEATING = 'repeating';
const STUBBORN = 'stubborn';
const NAMESAKE = 'Only a namesake';
const FIRST_VALUES = { notes: null, due: null, done: false };
const settle = () => new Promise(setImmediate);

/** A task's title starts with a name that it keeps, so that doubles and losses can be told. */
const nameOf = ({ title }) => title.split(' ')[0];
const storedTasks = (where) => disk.query(`SELECT * FROM tasks WHERE ${where} ORDER BY position`);

/** Edits on both sides of a sync, and the record of them that the outcome is held against. */
export class Story {
  /** The source never accepts these notes. */
  static REFUSED = 'Never accepted';

  serial = 0;
  linked = true;
  edits = new Map(['a', 'b'].map((name) => [name, []]));
  /** Names whose deletion may rightly come to nothing. */
  mayStay = new Set();
  namesakes = [];
  /** Every title and note that the source has ever held. */
  arrived = new Set();

  constructor(planner, misbehave) {
    Object.assign(this, { planner, misbehave, account: planner.account });
    for (const method of ['addTask', 'edit']) {
      const write = this.account[method].bind(this.account);
      this.account[method] = (...change) => {
        const task = write(...change);
        this.arrived.add(task.title).add(task.notes);
        return task;
      };
    }
  }

  async begin(oneAlwaysFails) {
    const { planner } = this;
    await planner.start('a', 'b', STUBBORN, { title: REPEATING, due: TODAY, repeats: true });
    await planner.putInFocus(REPEATING);
    if (oneAlwaysFails) await planner.edit(STUBBORN, { notes: Story.REFUSED });
    this.oneAlwaysFails = oneAlwaysFails;
  }

  async toggleLink() {
    for (const task of storedTasks("pendingSync = 'delete'")) this.mayStay.add(nameOf(task));
    this.undo = null;
    await (this.linked ? this.planner.unlink() : this.planner.link());
    this.linked = !this.linked;
  }

  note(task, side, changes) {
    this.edits.get(nameOf(task)).push({ side, changes });
  }

  async edit({ side, change, task: index }) {
    const { planner, account } = this;
    const value = ++this.serial;
    const here = side === 'local';
    if (change === 'create') return this.create(here, `n${value}`);
    if (change === 'repeat') return this.tickRepeating(here);
    if (change === 'undo') return this.undoDeletion();

    const tasks = (here ? storedTasks('NOT deleted') : account.live()).filter(
      (task) => this.edits.has(nameOf(task)) && task.notes !== NAMESAKE,
    );
    const task = tasks[index % tasks.length];
    if (!task) return undefined;
    if (change === 'namesake') {
      return this.namesakes.push(planner.addRemote({ title: task.title, notes: NAMESAKE }));
    }
    // Once a task whose reply was lost changes at its source, nothing proves that it is ours.
    const unproven = storedTasks('externalId IS NULL AND unconfirmed IS NOT NULL').map(nameOf);
    if (!here && unproven.includes(nameOf(task))) return undefined;
    if (change === 'delete') return here ? this.deleteHere(task) : this.deleteThere(task);
    if (change === 'subtask' || change === 'reorder') {
      if (here) return undefined;
      this.note(task, side, {});
      if (change === 'reorder' || planner.source === 'apple') return account.moveToTop(task.id);
      this.mayStay.add(nameOf(task));
      return task.parentId ?? this.create(false, `n${value}`, { parentId: task.id });
    }

    const changes = {
      title: { title: `${nameOf(task)} v${value}` },
      notes: { notes: value % 4 ? `note ${value}` : null },
      due: { due: value % 4 ? addDays(TODAY, -value) : null },
      done: { done: !task.done },
    }[change];
    if (task[change] === changes[change]) return undefined;
    this.note(task, side, changes);
    return here ? planner.run(edit(task.id, changes)) : account.edit(task.id, changes);
  }

  async create(here, title, fields = {}) {
    if (here && !disk.query("SELECT 1 FROM task_lists WHERE source <> 'local'")[0]) return;
    this.edits.set(title, []);
    await (here ? this.planner.create({ title }) : this.planner.addRemote({ title, ...fields }));
  }

  /** With the subtasks that the question would name. */
  async deleteHere(task) {
    if (task.source === 'local') return;
    const subtasks = storedTasks(`NOT deleted AND parentExternalId = '${task.externalId}'`);
    const tasks = [task, ...subtasks];
    for (const each of tasks) this.note(each, 'local', { deleted: true });
    // Its create may have arrived, or may be arriving.
    if (task.externalId === null && task.unconfirmed) this.mayStay.add(nameOf(task));
    const { inverse } = await this.planner.run(remove(tasks.map(({ id }) => id)));
    // What comes back of a task that was never proven ours stands beside it.
    this.undo = task.externalId === null && task.unconfirmed ? null : { inverse, tasks };
  }

  async undoDeletion() {
    if (!this.undo) return;
    const { inverse, tasks } = this.undo;
    this.undo = null;
    for (const task of tasks) this.note(task, 'local', { deleted: false });
    await this.planner.run(inverse);
  }

  deleteThere(task) {
    for (const each of [task, ...this.account.subtasksOf(task.id)]) {
      this.note(each, 'remote', { deleted: true });
    }
    this.account.remove(task.id);
  }

  /** Today's turn, which the user may tick in both places. Google does not say that it repeats. */
  async tickRepeating(here) {
    const { planner } = this;
    const card = await planner.card();
    const remote = this.account.titled(REPEATING);
    if (here && !isTicked(card)) await planner.run(tickCard(TODAY, card.task.id, true));
    else if (!here && planner.source === 'apple' && remote.completions === 0) {
      this.account.edit(remote.id, { done: true });
    } else return;
    this.repeated = true;
  }

  async sync({ fault, at, meanwhile }) {
    const { planner } = this;
    let requests = 0;
    let writes = 0;
    disk.beforeWrite = () =>
      fault === 'kill on write' && !this.editing && ++writes === at && disk.kill();
    this.misbehave(async (answer, refuse) => {
      const number = ++requests;
      if (disk.dead) return new Promise(() => {});
      // A remote edit between our read and our write is a race that neither API lets us see.
      if (number === meanwhile?.at && meanwhile.edit.side === 'local') {
        this.editing = true;
        await this.edit({ ...meanwhile.edit, change: this.undo ? 'undo' : meanwhile.edit.change });
        this.editing = false;
      }
      if (number === at && typeof fault === 'number') return refuse(fault);
      if (number >= at && fault === 'offline') return refuse();
      const reply = answer();
      if (number === at && fault === 'kill') disk.kill();
      return number === at && fault === 'lost reply' ? refuse() : reply;
    });
    void planner.sync();
    await settle();
    disk.beforeWrite = () => {};
    if (disk.dead) {
      disk.dead = false;
      await planner.open();
    }
  }

  /** Calm returns, and both sides are held against the record. */
  async end() {
    const { planner, account } = this;
    if (!this.linked) await this.toggleLink();
    await this.sync({ fault: 'none' });
    await this.sync({ fault: 'none' });

    const summary = (tasks) =>
      tasks.flatMap((task) => (task.title === STUBBORN ? [] : JSON.stringify(contentOf(task))));
    expect(summary(await planner.tasks()).sort()).toEqual(summary(account.live()).sort());
    const failing = this.oneAlwaysFails ? [STUBBORN] : [];
    expect(storedTasks("pendingSync <> 'none'").map(nameOf)).toEqual(failing);
    expect(((await planner.status()).lastError ?? []).map(({ item }) => item?.name)).toEqual(
      failing,
    );
    expect(storedTasks("deleted AND (title <> '' OR notes IS NOT NULL)")).toEqual([]);

    expect(account.titled(REPEATING).completions).toBe(this.repeated ? 1 : 0);
    expect(isTicked(await planner.card())).toBe(Boolean(this.repeated));
    for (const { deleted, createdAt, updatedAt } of this.namesakes) {
      expect({ deleted, updatedAt }).toEqual({ deleted: false, updatedAt: createdAt });
    }
    const wordsHere = [...storedTasks('NOT deleted'), ...(await planner.lostText())];
    for (const name of this.edits.keys()) this.check(name, wordsHere);
  }

  async saveBackup() {
    this.backup = await this.planner.backup();
    this.sourceAtBackup = [...this.account.tasks].map(([id, task]) => [id, { ...task }]);
  }

  /** The backup is restored on a new device, which links the same account. */
  async moveToNewDevice({ lost, linksFirst }) {
    const { planner, account } = this;
    if (lost) account.tasks = new Map(this.sourceAtBackup);
    const before = account.live().map((task) => ({ ...task }));
    const saved = JSON.parse(this.backup).tasks.filter(({ deleted, origin }) => origin && !deleted);
    await planner.replaceDevice();
    for (const step of linksFirst ? ['link', 'restore'] : ['restore', 'link']) {
      await (step === 'link' ? planner.link() : planner.restore(this.backup));
      await this.sync({ fault: 'none' });
    }

    // Nothing is older than it was: only a task that stood still since the backup may be written.
    for (const task of before) {
      const { origin } = saved.find((copy) => copy.origin.externalId === task.id) ?? {};
      if (origin?.updatedAt !== task.updatedAt) expect(account.tasks.get(task.id)).toEqual(task);
    }
    expect(account.titled(REPEATING).completions).toBeLessThan(2);

    // Nothing is doubled: a task is sent only if it never was, and nothing new has its title.
    const known = saved.map(({ origin }) => origin.externalId);
    const newTitles = titlesOf(before.filter(({ id }) => !known.includes(id)));
    const unsent = titlesOf(saved.filter(({ origin }) => origin.externalId === null));
    const created = titlesOf(account.live().slice(before.length));
    const mayCreate = unsent.filter((title) => !newTitles.includes(title));
    expect(mayCreate.filter((title) => created.includes(title)).sort()).toEqual(created.sort());
    const idsHere = (await planner.tasks()).map(({ externalId }) => externalId);
    expect(idsHere.sort()).toEqual(
      account
        .live()
        .map(({ id }) => id)
        .sort(),
    );
    const leftOver = storedTasks("source = 'local' AND NOT deleted");
    expect(titlesOf(await planner.orphans()).sort()).toEqual(titlesOf(leftOver).sort());
    for (const { origin } of leftOver) expect(idsHere).not.toContain(JSON.parse(origin).externalId);

    // No word is lost that the source had yet to get.
    const wordsHere = [...storedTasks('NOT deleted'), ...(await planner.lostText())];
    for (const { origin, ...task } of saved) {
      for (const field of ['title', 'notes']) {
        const wasUnsent = origin.externalId === null || task[field] !== origin.agreed[field];
        if (task[field] && wasUnsent)
          expect(wordsHere.map((words) => words[field])).toContain(task[field]);
      }
    }
  }

  check(name, wordsHere) {
    const edits = this.edits.get(name);
    const copies = this.account
      .live()
      .filter((task) => nameOf(task) === name && task.notes !== NAMESAKE);
    const deletions = edits.filter(({ changes }) => 'deleted' in changes);
    const last = deletions.at(-1);
    const deletedThere = deletions.some(({ side }) => side === 'remote');
    const undone = deletions.some(({ changes }) => !changes.deleted);
    const counts = (...allowed) =>
      expect([name, allowed]).toEqual([name, expect.arrayContaining([copies.length])]);

    if (deletedThere) counts(0, Number(undone));
    else if (!last?.changes.deleted) counts(1);
    else counts(0, Number(last !== edits.at(-1) || this.mayStay.has(name)));
    if (deletions.some(({ side }) => side === 'local')) return;

    for (const field of SYNCED_FIELDS) {
      const history = edits.filter(({ changes }) => field in changes);
      const typed = history.findLast(({ side }) => side === 'local')?.changes[field];
      if (typed && (field === 'title' || field === 'notes') && !this.arrived.has(typed)) {
        expect(wordsHere.map((words) => words[field])).toContain(typed);
      }
      const latest = history.at(-1);
      if (!latest || deletedThere) continue;
      const value = latest.changes[field];
      const contested = history.some(({ side }) => side !== latest.side);
      // A value that the field has held before can look like no change at all.
      const familiar =
        value === FIRST_VALUES[field] ||
        history.slice(0, -1).some(({ changes }) => changes[field] === value);
      // A source has one time for the whole task, so its later change to any field counts.
      const seemsOlder =
        latest.side === 'local' &&
        edits.slice(edits.indexOf(latest)).some(({ side }) => side === 'remote');
      if (!contested || !(familiar || seemsOlder)) {
        expect({ name, [field]: copies[0][field] }).toEqual({ name, [field]: value });
      }
    }
  }
}
