import { addDays } from '@/planner/day/day';
import { disk } from '@/test/disk';
import { FOUR, LINES, TODAY } from '@/test/seed';

import { openDatabase } from './database';
import { readHistory, readPastDay } from './history';

test('ten years open on one batch, and no query walks a whole table', async () => {
  const days = Array.from({ length: 3653 }, (_, ago) => ({
    date: addDays(TODAY, -ago),
    focus: FOUR,
  }));
  disk.seed({ tasks: FOUR, days });
  const database = await openDatabase();
  const asked = [];
  const { entries, hasMore } = await database.read(async (reader) => {
    const watched = { items: (...query) => asked.push(query) && reader.items(...query) };
    await readPastDay(watched, { from: '2022-01-01', pages: -3 }, TODAY);
    return readHistory(watched, TODAY, 32);
  });
  expect([entries.length, hasMore]).toEqual([32, true]);

  const sqlite = disk.open();
  const steps = asked.flatMap(([sql, params]) => sqlite.all(`EXPLAIN QUERY PLAN ${sql}`, params));
  disk.close(sqlite);
  const scans = steps.filter(({ detail }) =>
    /^SCAN (?!json_each|CONSTANT|\(subquery)/.test(detail),
  );
  expect(scans).toEqual([]);
});

test('a day’s neighbours have words, and are not after today', async () => {
  const blank = { grateful1: '', grateful2: '', grateful3: '', excitement: '' };
  disk.seed({
    days: [
      { date: '2027-03-02', lines: { ...blank, grateful2: 'Only this' } },
      { date: '2027-03-05', lines: blank },
      { date: '2027-03-08' },
      { date: '2027-03-11' },
    ],
  });
  const database = await openDatabase();
  expect(
    await database.read((reader) => readPastDay(reader, { from: '2027-03-02', pages: 5 }, TODAY)),
  ).toMatchObject({
    date: '2027-03-08',
    previous: '2027-03-02',
    next: null,
  });
  const { entries } = await database.read((reader) => readHistory(reader, TODAY, 32));
  expect(entries.map(({ gratitudes }) => gratitudes[1])).toEqual([LINES.grateful2, 'Only this']);
});
