import { writeFileSync } from 'node:fs';

import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { beginLaunch } from '@/runtime/launch';
import { app, wait } from '@/test/app';
import { device } from '@/test/device';
import { disk } from '@/test/disk';
import { files } from '@/test/files';
import { FINISHED_DAY } from '@/test/seed';

import { navigationRef } from '../layout/navigation';

test('a screen that throws says why, and Retry brings back the draft', async () => {
  device.zone = 'GMT+08:00';
  await app.open({ settings: {} });
  await app.type('Grateful 1', 'Rain on the roof');
  const { locale } = beginLaunch().getState().runtime;
  const working = locale.getState();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => locale.setState(null, true));
  logged.mockRestore();
  expect(app.heading('This screen could not be drawn')).toBeVisible();
  expect(app.text(/null/)).toBeVisible();
  locale.setState(working, true);
  await app.press('Retry');
  expect(app.field('Grateful 1').props.value).toBe('Rain on the roof');
});

test('Delete all data works with storage full, and Link sources then opens Profile', async () => {
  await app.open({ ...FINISHED_DAY, draft: {}, path: '/profile' });
  let full = true;
  disk.beforeWrite = (what) => {
    if (what === 'delete file') full = false;
    if (full) throw new Error('database or disk is full');
  };
  await app.press('Delete all data');
  await app.press('Delete everything');
  expect(disk.everything()).not.toMatch(/ferns|breakfast/);
  await app.press('Link sources');
  expect(app.heading('Profile')).toBeVisible();
});

test('damaged data is left alone until its files are saved and the user starts again', async () => {
  disk.seed({ draft: {} });
  writeFileSync(disk.path(), 'What is left of years of mornings'.repeat(100));
  await app.open();
  expect(app.text(/Its data is damaged.*Nothing has been changed/)).toBeVisible();
  files.cancels = true;
  await app.press('Save the raw files');
  expect(app.text('Delete all data')).toBeNull();
  files.cancels = false;
  await app.press('Save the raw files');
  expect(files.shared.at(-1)).toMatchObject({
    name: 'values.json',
    content: expect.stringMatching('grateful1'),
  });
  expect(disk.everything()).toMatch('years of mornings');
  await app.press('Delete all data');
  await app.press('Delete everything');
  expect(app.button('Skip')).toBeVisible();
  expect(disk.everything()).not.toMatch(/years of mornings|grateful1":/);
});

test('a form that a kill interrupted opens again with its text', async () => {
  await app.open(FINISHED_DAY);
  await app.press('Edit Call the bank');
  await app.type('Title', 'Half a thought');
  await app.killAndReopen();
  await wait();
  expect(app.field('Title').props.value).toBe('Half a thought');
});

async function followLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await wait();
}

test.each(['mindful-daily-planner:///tasks', 'app.mindfuldailyplanner://tasks'])(
  '%s launches into the master list',
  async (link) => {
    await app.open({ ...FINISHED_DAY, link });
    expect(app.heading('Master list')).toBeVisible();
  },
);

test('a link moves an open planner, and Google’s answer leaves it where it is', async () => {
  await app.open(FINISHED_DAY);
  await followLink('mindful-daily-planner:///history');
  await followLink('app.mindfuldailyplanner:/oauthredirect?code=a');
  expect(app.heading('History')).toBeVisible();
  await followLink('mindful-daily-planner://today');
  expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'today' }]);
});

test('no link passes the gate', async () => {
  await app.open({ settings: {}, link: 'mindful-daily-planner:///tasks' });
  await followLink('mindful-daily-planner:///today');
  expect(app.field('Grateful 1')).toBeVisible();
});
