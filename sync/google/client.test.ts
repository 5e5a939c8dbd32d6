import { readEvents } from '@/storage/calendar';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { googleError } from '@/test/google-server';
import { MORNING } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';
import { titlesOf } from '@/test/tasks';

const isTaskListing = ({ method, url }) => method === 'GET' && url.pathname.endsWith('/tasks');
const answerWith = (google, matches, reply) =>
  (google.intercept = (request, answer) => (matches(request) ? reply(answer) : answer()));

afterEach(() => jest.useRealTimers());

test('follows every page, and takes one request for each hundred tasks plus two', async () => {
  const planner = SyncedPlanner.google();
  await planner.start(
    ...Array.from({ length: 250 }, (_, index) => ({ title: `${index}`, done: index < 5 })),
  );
  expect(await planner.tasks()).toHaveLength(250);
  expect(planner.google.requests).toHaveLength(3 + 2);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'dates keep their day in %s',
  async (zone) => {
    device.zone = zone;
    const planner = await SyncedPlanner.google().start({
      title: 'Task',
      due: '2027-03-14',
      done: true,
    });
    expect((await planner.task('Task')).due).toBe('2027-03-14');
    await planner.edit('Task', { due: '2027-03-15' });
    await planner.sync();
    await planner.edit('Task', { due: null, done: false });
    await planner.sync();
    expect(planner.google.writes().map(({ body }) => JSON.parse(body))).toEqual([
      { due: '2027-03-15T00:00:00.000Z' },
      { due: null, status: 'needsAction', completed: null },
    ]);
  },
);

test('long and blank titles are stored whole, and never written back', async () => {
  const titles = ['', ` ${'x'.repeat(1000)}\n`];
  const planner = await SyncedPlanner.google().start(...titles);
  for (const title of titles) await planner.edit(title, { done: true });
  await planner.sync();
  expect([await planner.titles(), titlesOf(planner.account.live())]).toEqual([titles, titles]);
});

test('a create whose reply was lost makes no duplicate, and keeps later edits', async () => {
  const planner = await SyncedPlanner.google().start({ title: 'Buy milk', deleted: true });
  await planner.create({ title: 'Buy milk' });
  answerWith(
    planner.google,
    ({ method }) => method === 'POST',
    (answer) => answer() && googleError(503),
  );
  await planner.sync();
  await planner.edit('Buy milk', { title: 'Buy oat milk' });
  await planner.sync();
  expect([await planner.titles(), titlesOf(planner.account.live())]).toEqual([
    ['Buy oat milk'],
    ['Buy oat milk'],
  ]);
});

test('a task made offline is not mistaken for an older namesake', async () => {
  const planner = await SyncedPlanner.google().start();
  planner.addRemote({ title: 'Call Mum', done: true });
  await planner.create({ title: 'Call Mum', notes: 'About Sunday' });
  planner.google.intercept = () => Promise.reject(new TypeError('Network request failed'));
  await planner.sync();
  planner.google.intercept = (_, answer) => answer();
  await planner.sync();
  expect(planner.account.live()).toMatchObject([
    { done: true },
    { done: false, notes: 'About Sunday' },
  ]);
});

test('deleting what Google no longer has is a success', async () => {
  const planner = await SyncedPlanner.google().start('Task');
  await planner.remove('Task');
  planner.account.tasks.clear();
  await planner.sync();
  expect(disk.query('SELECT pendingSync FROM tasks')).toEqual([{ pendingSync: 'none' }]);
  expect(await planner.status()).toMatchObject({ status: 'linked', lastError: null });
});

test('an expired token is refreshed once, silently, and the refresh token is kept', async () => {
  const planner = await SyncedPlanner.google().start();
  for (const title of ['One', 'Two']) {
    planner.google.accessTokens.clear();
    planner.addRemote(title);
    await planner.sync();
  }
  expect(await planner.titles()).toEqual(['One', 'Two']);
  expect(planner.google.requests.filter(({ url }) => url.pathname === '/token')).toHaveLength(2);
});

test.each([
  [googleError(401), 'error', 'Sign in again'],
  [googleError(429), 'linked', /pause/],
  [googleError(403, 'userRateLimitExceeded'), 'linked', /pause/],
  [googleError(503), 'linked', /having trouble/],
  [googleError(403, 'accessNotConfigured'), 'error', /Enable the Google Tasks API/],
  [googleError(403, 'insufficientPermissions'), 'error', /^Sign in again, and allow/],
])('%j leaves changes pending', async (reply, status, message) => {
  const planner = await SyncedPlanner.google().start('Task');
  await planner.edit('Task', { done: true });
  answerWith(
    planner.google,
    ({ url }) => url.host.startsWith('tasks'),
    () => reply,
  );
  await planner.sync();
  expect((await planner.status()).status).toBe(status);
  expect(await planner.problems()).toEqual([expect.stringMatching(message)]);
  expect(await planner.notice('tasks')).toBe('Google is not syncing');
  expect((await planner.task('Task')).pendingSync).toBe('update');
});

test('a refresh that cannot get through is no sign-out', async () => {
  const planner = await SyncedPlanner.google().start();
  planner.google.accessTokens.clear();
  answerWith(
    planner.google,
    ({ url }) => url.pathname === '/token',
    () => Promise.reject(new TypeError()),
  );
  await planner.sync();
  expect([(await planner.status()).status, disk.secrets.size]).toEqual(['linked', 3]);
});

test('a request that is never answered times out', async () => {
  const planner = await SyncedPlanner.google().start();
  jest.useFakeTimers();
  planner.google.intercept = () => new Promise(() => {});
  await Promise.all([planner.sync(), jest.advanceTimersByTimeAsync(31_000)]);
  expect(await planner.problems()).toEqual([expect.stringMatching('could not be reached')]);
});

test.each([
  '<html>Sign in to Wi-Fi</html>',
  '',
  '[]',
  '{"items":"none"}',
  '{"error":{}}',
  '{"nextPageToken":"1"}',
])('the reply %j gives an error, and changes no data', async (body) => {
  const planner = await SyncedPlanner.google().start('One', 'Two');
  planner.google.pageLimit = 1;
  planner.editRemote('One', { title: 'Renamed' });
  const isLaterPage = (request) =>
    isTaskListing(request) && request.url.searchParams.has('pageToken');
  answerWith(planner.google, isLaterPage, () => ({ status: 200, body }));
  await planner.sync();
  expect(await planner.titles()).toEqual(['One', 'Two']);
  expect(await planner.problems()).toEqual([
    'The list “Inbox” did not sync. What Google sent could not be read.',
  ]);
});

test('one odd task is skipped and reported, and the rest sync', async () => {
  const planner = await SyncedPlanner.google().start('Odd', 'Vanished');
  planner.editRemote('Odd', { raw: { due: '2027-02-30T00:00:00.000Z' } });
  planner.account.tasks.delete(planner.account.titled('Vanished').id);
  planner.addRemote('New');
  await planner.sync();
  expect(await planner.titles()).toEqual(['New', 'Odd']);
  expect(await planner.problems()).toEqual([
    '“Odd” did not sync. What Google sent could not be read.',
  ]);
});

test('events: all-day dates, private titles, cancellations, shared ids and the window', async () => {
  const planner = SyncedPlanner.google();
  const { account, google } = planner;
  const [work, home] = ['Work', 'Home'].map((name) => account.addCalendar(name));
  const hourAfter = (days) => ({
    allDay: false,
    start: MORNING + days * 86_400_000,
    end: MORNING + days * 86_400_000 + 3_600_000,
  });
  const fair = { allDay: true, first: '2027-03-14', last: '2027-03-14' };
  const { id } = account.addEvent(work, 'Fair', fair);
  account.addEvent(home, null, hourAfter(35)).id = id;
  account.addEvent(home, 'Too late', hourAfter(36));
  account.addEvent(home, 'Too early', hourAfter(-8));
  account.addEvent(home, 'Called off', hourAfter(0)).raw = {
    status: 'cancelled',
    start: undefined,
  };
  google.pageLimit = 1;
  await planner.start();
  expect(await planner.database.read(readEvents)).toMatchObject([
    { title: 'Busy', calendarName: 'Home', time: hourAfter(35) },
    { title: 'Fair', calendarName: 'Work', time: fair },
  ]);
});
