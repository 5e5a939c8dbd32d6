// What the sync relies on Google to do. It runs on the stand-in, unless GOOGLE_ACCESS_TOKEN and
// GOOGLE_SCRATCH_LIST point it at a real account, as docs/linking.md describes.
import { fetchWindow } from '@/planner/calendar/calendar';
import { utcDate } from '@/planner/day/day';
import { writeToken } from '@/storage/tokens';
import { GoogleServer } from '@/test/google-server';

import { inSourceOrder } from '../merge/order';
import { createGoogleClient } from './client';
import { TASKS_API } from './endpoints';
import { createGoogleRequest } from './request';

const token = process.env.GOOGLE_ACCESS_TOKEN;
const scratch = process.env.GOOGLE_SCRATCH_LIST;
const realFetch = global.fetch;
const BLANK = { notes: null, due: null, done: false };

function standIn() {
  const google = new GoogleServer();
  google.account.addList('Scratch');
  const today = utcDate(new Date());
  const calendarId = google.account.addCalendar('Personal');
  google.account.addEvent(calendarId, 'Fair', { allDay: true, first: today, last: today });
  return { fetch: google.fetch, token: google.issue(google.accessTokens), listName: 'Scratch' };
}

let request, client, listId, made;

beforeEach(async () => {
  made = [];
  if (Boolean(token) !== Boolean(scratch)) {
    throw new Error('Set both GOOGLE_ACCESS_TOKEN and GOOGLE_SCRATCH_LIST, or neither.');
  }
  const target = token ? { fetch: realFetch, token, listName: scratch } : standIn();
  global.fetch = target.fetch;
  await writeToken('access', target.token);
  request = createGoogleRequest(new AbortController().signal);
  client = createGoogleClient(request);
  listId = (await client.listTaskLists()).find(({ name }) => name === target.listName)?.id;
  if (!listId) throw new Error(`This account has no task list called “${target.listName}”.`);
});

// Only what a test made is ever changed or deleted.
afterEach(() => Promise.allSettled(made.map((task) => client.deleteTask(task))));

async function create(content) {
  made.push(await client.createTask(listId, { ...BLANK, title: 'Contract test', ...content }));
  return made.at(-1);
}

async function createSubtask(parent) {
  const call = { method: 'POST', query: { parent: parent.id }, body: { title: 'Subtask' } };
  made.push({ listId, id: (await request(TASKS_API, ['lists', listId, 'tasks'], call)).id });
  return made.at(-1);
}

const listed = async ({ id }, since) =>
  (await client.listTasks(listId, since)).parse().items.find((task) => task.id === id);

test('a task reads back exactly as it was sent, by id and in its list', async () => {
  const content = { title: '東京 “tickets” 🚄', notes: 'One\nTwo', due: '2031-03-14', done: false };
  const task = await create(content);
  expect([task, await client.getTask(listId, task.id), await listed(task)]).toMatchObject([
    content,
    content,
    content,
  ]);
});

test('an update changes only the fields that it names, and null clears one', async () => {
  const task = await create({ notes: 'Notes', due: '2031-03-14' });
  const renamed = await client.updateTask(task, { title: 'Renamed' });
  expect(renamed).toMatchObject({ title: 'Renamed', notes: 'Notes', due: '2031-03-14' });
  expect(renamed.updatedAt).toBeGreaterThanOrEqual(task.updatedAt);
  expect(await client.updateTask(task, { notes: null, due: null })).toMatchObject({
    ...BLANK,
    title: 'Renamed',
  });
});

test('a task can be completed and reopened', async () => {
  const task = await create();
  await client.updateTask(task, { done: true });
  expect(await listed(task)).toMatchObject({ done: true, doneAt: expect.any(Number) });
  expect(await client.updateTask(task, { done: false })).toMatchObject({
    done: false,
    doneAt: null,
  });
});

test('a later listing has every open task, and only the others that have changed', async () => {
  const [open, old] = [await create(), await create({ done: true })];
  const [ticked, deleted] = [await create(), await create()];
  const { until } = (await client.listTasks(listId)).parse();
  await client.updateTask(ticked, { done: true });
  await client.deleteTask(deleted);
  const { items } = (await client.listTasks(listId, until)).parse();
  expect(
    [open, old, ticked, deleted].map(({ id }) => items.find((task) => task.id === id)),
  ).toMatchObject([{ done: false }, undefined, { done: true }, { deleted: true }]);
});

test('new tasks go on top, and a subtask names its parent and follows it', async () => {
  const [older, parent] = [await create(), await create()];
  const subtask = await createSubtask(parent);
  expect(await listed(subtask)).toMatchObject({ parentId: parent.id });
  const order = inSourceOrder((await client.listTasks(listId)).parse().items);
  expect(order.slice(0, 3)).toEqual([parent.id, subtask.id, older.id]);
});

test('a deleted task is gone by id, and so are its subtasks', async () => {
  const parent = await create();
  const subtask = await createSubtask(parent);
  await client.deleteTask(parent);
  for (const { id } of [parent, subtask]) expect(await client.getTask(listId, id)).toBeNull();
});

test('a calendar that is shown at Google has events that can all be read', async () => {
  const calendar = (await client.listCalendars()).find(({ selected }) => selected);
  const dates = fetchWindow(utcDate(new Date()));
  expect(await client.listEvents(calendar.id, dates, 'UTC')).toMatchObject({ unreadable: [] });
});
