import { deleteList, makeList, renameList } from '@/runtime/commands/lists';
import { edit } from '@/runtime/commands/tasks';
import { tick } from '@/runtime/commands/tick';
import { readFocus } from '@/storage/focus';
import { newDevice, settle } from '@/test/backups';
import { FINISHED_DAY, FOUR, TODAY } from '@/test/seed';

import { createQueryCache } from './query-cache';
import { currentTasks, finishedTasks } from './tasks';

async function watchedDevice() {
  const { database, commands } = await newDevice(FINISHED_DAY);
  const cache = new Map();
  const queries = createQueryCache(database, {
    cache,
    mutate: (key, data) => cache.set(key, { data }),
  });
  queries.watch();
  return { database, commands, cache, queries };
}

test('a query is dropped with its last holder, and later writes do not read it', async () => {
  const { commands, cache, queries } = await watchedDevice();
  const query = {
    key: 'day',
    topics: ['focus'],
    read: jest.fn((reader) => readFocus(reader, TODAY)),
  };
  const [first, second] = [queries.hold(query), queries.hold(query)];
  first();
  await commands.run(tick(FOUR[0], true));
  expect(queries.peek(query)[0].doneAtEndOfDay).toBe(true);

  second();
  await settle();
  await commands.run(tick(FOUR[1], true));
  expect([cache.size, query.read.mock.calls.length]).toEqual([0, 2]);
});

test('tasks follow their local list without all of them being read again', async () => {
  const { database, commands, queries } = await watchedDevice();
  await commands.run(tick(FOUR[1], true));
  const plain = [currentTasks(TODAY), finishedTasks(-1)];
  const counted = plain.map((query) => ({ ...query, read: jest.fn(query.read) }));
  counted.forEach(queries.hold);

  async function expectListName(name, command) {
    const { inverse } = await commands.run(command);
    for (const query of plain) {
      expect(queries.peek(query)).toEqual(await database.read(query.read));
      expect(queries.peek(query).find(({ id }) => id === FOUR[1]).listName).toBe(name);
    }
    return inverse;
  }
  await expectListName('My list', makeList('errands', 'Errands'));
  await expectListName('Errands', edit(FOUR[1], { listId: 'errands' }));
  await expectListName('Chores', renameList('errands', 'Chores'));
  const undo = await expectListName('My list', deleteList('errands'));
  await expectListName('Chores', undo);
  expect(counted.map(({ read }) => read.mock.calls.length)).toEqual([1, 1]);
});
