import { tick } from '@/runtime/commands/tick';
import { readFocus } from '@/storage/focus';
import { newDevice, settle } from '@/test/backups';
import { FINISHED_DAY, FOUR, TODAY } from '@/test/seed';

import { createQueryCache } from './query-cache';

test('a query is dropped with its last holder, and later writes do not read it', async () => {
  const { database, commands } = await newDevice(FINISHED_DAY);
  const cache = new Map();
  const queries = createQueryCache(database, {
    cache,
    mutate: (key, data) => cache.set(key, { data }),
  });
  queries.watch();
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
