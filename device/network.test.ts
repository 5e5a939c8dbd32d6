import { AppState } from 'react-native';

import { device } from '@/test/device';

import { watchNetwork } from './network';

let online;
let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  stop = watchNetwork((state) => (online = state));
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stop());

test('a loss that Android announces as connected is seen two seconds later', async () => {
  device.setOnline(false, { announced: true });
  expect(online).toBe(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(online).toBe(false);
});

test('a loss while the app was away is seen on return', async () => {
  device.online = false;
  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(online).toBe(false);
});
