import { randomUUID } from 'node:crypto';

import { INTEGRATIONS } from '@/planner/sources/integration';
import { syncNotice } from '@/planner/sources/notice';
import { describeProblems } from '@/planner/sources/problem';
import { deleteTask, editTask, newTask } from '@/planner/tasks/task-edits';
import { restoreBackup } from '@/runtime/backup/restore';
import { startRuntime } from '@/runtime/runtime';
import { backupText, readBackupFile } from '@/storage/backup/file';
import { readContents } from '@/storage/backup/read';
import { openDatabase } from '@/storage/database';
import { readFocus } from '@/storage/focus';
import { readIntegrations, updateIntegration } from '@/storage/integrations';
import { readOrphans } from '@/storage/kept-copies';
import { enableList, readLists } from '@/storage/lists';
import { readLostText } from '@/storage/lost-text';
import { changeTask, readTasksOfSource, saveTasks } from '@/storage/tasks';
import { createConnect } from '@/sync/connect';
import { createSyncEngine } from '@/sync/engine';
import { unlink } from '@/sync/linking';

import { device } from './device';
import { disk } from './disk';
import { eventKit } from './event-kit';
import { GoogleServer } from './google-server';
import { readListedTasks } from './listed-tasks';
import { MORNING, TODAY } from './seed';

/** A real database and engine, linked to one account that has a list called Inbox. */
export class SyncedPlanner {
  now = MORNING;
  clock = () => ({ now: this.now, zone: device.zone, dayStartHour: 0 });

  constructor(kind, account, connect = createConnect()) {
    Object.assign(this, { kind, account, connect, source: kind === 'google' ? 'google' : 'apple' });
    account.now = () => (this.now += 1000);
    this.listId = account.addList('Inbox');
  }

  /** Through the real HTTP client. */
  static google() {
    const google = new GoogleServer();
    global.fetch = google.fetch;
    disk.secrets.set('google.client-id', 'the-client');
    disk.secrets.set('google.access-token', google.issue(google.accessTokens));
    disk.secrets.set('google.refresh-token', google.issue(google.refreshTokens));
    return Object.assign(new SyncedPlanner('google', google.account), { google });
  }

  /** Through the real expo-calendar adapter. */
  static apple(kind = 'apple_tasks') {
    return new SyncedPlanner(kind, eventKit.account);
  }

  async open() {
    this.database = await openDatabase();
    const { database, connect, clock } = this;
    this.engine = createSyncEngine({ database, connect, clock, onProgress: () => {} });
  }

  /** Links the account, holding these tasks, and syncs once. */
  async start(...tasks) {
    for (const task of tasks) this.addRemote(task);
    await this.open();
    await this.link();
    await this.sync();
    return this;
  }

  link(accountId = this.kind === 'google' ? '1001' : null) {
    return this.database.write((writer) =>
      updateIntegration(writer, this.kind, { status: 'linked', accountId }),
    );
  }

  /** The tokens stay, so that `link` needs no sign-in. */
  async unlink({ keep = true } = {}) {
    const secrets = [...disk.secrets];
    await unlink(this.database, this.engine, this.kind, keep, TODAY);
    for (const [key, value] of secrets) disk.secrets.set(key, value);
  }

  /** With whatever is still waiting to be sent, as when the source is out of reach. */
  async backup() {
    const contents = await this.database.read((reader) => readContents(reader, {}));
    return backupText({ ...contents, savedAt: this.now, savedOn: TODAY, settings: {} });
  }

  /** From here on this is another device, with nothing stored but the tokens for `link`. */
  async replaceDevice() {
    const secrets = [...disk.secrets];
    disk.reset({ inMemory: true });
    disk.secrets = new Map(secrets);
    await this.open();
  }

  async restore(text) {
    const backup = await readBackupFile({ size: text.length, text: async () => text });
    const runtime = await startRuntime();
    await restoreBackup({ ...runtime, clock: this.clock }, backup);
    await runtime.close();
  }

  orphans() {
    return this.database.read(readOrphans);
  }

  run(command) {
    this.now += 1000;
    return this.database.write((writer) => command.run(writer, this.clock()));
  }

  /** The open tasks of every source, as the screens get them. */
  listed() {
    return this.database.read((reader) => readListedTasks(reader, false));
  }

  lostText() {
    return this.database.read(readLostText);
  }

  /** What Profile says went wrong. */
  async problems() {
    return describeProblems((await this.status()).lastError ?? [], INTEGRATIONS[this.kind].name);
  }

  /** What a screen that offers tasks, calendars or anything says. */
  async notice(of = 'anything') {
    return syncNotice(of, [await this.status()], await this.lostText(), await this.orphans());
  }

  async switchList(name, enabled) {
    const { id } = (await this.database.read(readLists)).find((list) => list.name === name);
    await this.database.write((writer) => enableList(writer, id, enabled));
  }

  async card(date = TODAY) {
    return (await this.database.read((reader) => readFocus(reader, date)))[0];
  }

  sync() {
    return this.engine.sync();
  }

  addRemote(task) {
    return this.account.addTask(this.listId, typeof task === 'string' ? { title: task } : task);
  }

  editRemote(title, changes) {
    return this.account.edit(this.account.titled(title).id, changes);
  }

  async tasks() {
    const all = await this.database.read((reader) => readTasksOfSource(reader, this.source));
    return all.filter((task) => !task.deleted);
  }

  async titles() {
    return (await this.tasks()).map(({ title }) => title).sort();
  }

  async task(title) {
    return (await this.tasks()).find((task) => task.title === title);
  }

  async status() {
    return (await this.database.read(readIntegrations))[this.kind];
  }

  async create(content) {
    const list = (await this.database.read(readLists)).find(({ source }) => source === this.source);
    const task = newTask(randomUUID(), content, list, (this.now += 1000));
    await this.database.write((writer) => saveTasks(writer, [task]));
    return task;
  }

  change(id, change) {
    this.now += 1000;
    return this.database.write((writer) => changeTask(writer, id, this.clock(), change));
  }

  async edit(title, changes) {
    await this.change((await this.task(title)).id, (task) => editTask(task, changes, this.now));
  }

  async remove(title) {
    await this.change((await this.task(title)).id, (task) => deleteTask(task, this.now));
  }

  async putInFocus(title, date = TODAY) {
    this.putInSlot((await this.task(title)).id, date);
  }

  putInSlot(id, date = TODAY) {
    disk.exec(`INSERT INTO day_entries (date) VALUES ('${date}');
      INSERT INTO focus_snapshots (date, slot, taskId, titleAtSelection) VALUES ('${date}', 1, '${id}', '')`);
  }
}
