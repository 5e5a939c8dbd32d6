// eslint-disable-next-line no-restricted-imports -- the test plays the system's part
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { MINUTE } from '@/planner/day/day';
import { googleError } from '@/test/google-server';
import { TODAY } from '@/test/seed';
import { SyncedPlanner } from '@/test/synced-planner';

import { createSyncTriggers } from './sync-triggers';

const settle = () => jest.advanceTimersByTimeAsync(50);

let planner, session, appStateListeners, triggers, stop;

beforeEach(async () => {
  jest.useFakeTimers();
  appStateListeners = [];
  AppState.addEventListener = (_, listener) => {
    appStateListeners.push(listener);
    return { remove() {} };
  };
  planner = await SyncedPlanner.google().start('Task');
  session = createStore(() => ({ date: TODAY }));
  triggers = createSyncTriggers(planner.database, planner.clock);
  stop = triggers.watch(session);
  await settle();
});

afterEach(() => stop());

test('a new day starts a sync, in an app that was left open', async () => {
  planner.addRemote('Added overnight');
  session.setState({ date: '2027-03-11' });
  await settle();
  expect(await planner.titles()).toEqual(['Added overnight', 'Task']);
});

test('leaving the app sends waiting changes at once', async () => {
  await planner.edit('Task', { done: true });
  for (const listener of appStateListeners) listener('background');
  await settle();
  expect(planner.account.titled('Task').done).toBe(true);
});

test('after a passing error the open app tries again, ever more slowly, until it succeeds', async () => {
  const { google } = planner;
  const began = Date.now();
  const tries = new Set();
  google.intercept = (_, answer) => {
    tries.add(Math.round((Date.now() - began) / 1000));
    return tries.size < 4 ? googleError(503) : answer();
  };
  await planner.edit('Task', { done: true });
  void triggers.sync();
  await jest.advanceTimersByTimeAsync(120 * MINUTE);
  expect([...tries]).toEqual([0, 30, 90, 210]);
  expect(planner.account.titled('Task').done).toBe(true);
});
