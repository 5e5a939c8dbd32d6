import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { xcodeProblem } from '@/scripts/xcode';

const APP_ID = 'com.example.planner';
const IOS = 'ios/MindfulDailyPlanner';
const ANDROID = 'android/app/src/main';

const folder = mkdtempSync(join(tmpdir(), 'native-projects-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
let info, manifest, activity;

beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(name, join(folder, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, APP_ID, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  info = plist.parse(read(`${IOS}/Info.plist`));
  ({ manifest } = await XML.parseXMLAsync(read(`${ANDROID}/AndroidManifest.xml`)));
  activity = JSON.stringify(manifest.application[0].activity);
});

afterAll(() => rmSync(folder, { recursive: true }));

describe('the generated iOS project', () => {
  test('has the scene life cycle, without which a build by Xcode 27 crashes', () => {
    const scenes = info.UIApplicationSceneManifest;
    expect(scenes.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: expect.stringMatching('SceneDelegate') },
    ]);
    const delegate = read(`${IOS}/AppDelegate.swift`);
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('is for iPhones and iPads from iOS 16.4, in every orientation and in Split View', () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toContain('IPHONEOS_DEPLOYMENT_TARGET = 16.4');
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.UIRequiresFullScreen).toBe(false);
  });

  test('explains calendars and reminders, and asks for nothing else', () => {
    const usages = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(usages)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching('events'),
      NSCalendarsFullAccessUsageDescription: expect.stringMatching('events'),
      NSRemindersUsageDescription: expect.stringMatching('master list'),
      NSRemindersFullAccessUsageDescription: expect.stringMatching('master list'),
      // The development client's own, which it strips from a release build.
      NSLocalNetworkUsageDescription: expect.stringMatching('Dev Launcher'),
    });
    expect(plist.parse(read(`${IOS}/MindfulDailyPlanner.entitlements`))).toEqual({});
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test('keeps settings and drafts in the device’s backup, and its files out of the Files app', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(info.UIFileSharingEnabled).toBeFalsy();
    expect(info.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
  });
});

describe('the generated Android project', () => {
  test('has only the permissions in use, those of libraries included', () => {
    const fromLibraries = readdirSync('node_modules')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const removed = own
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const asked = new Set([...fromLibraries, ...own.map((entry) => entry['android:name'])]);
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual(
      [
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    );
  });

  test('is left out of Google’s backup, and is no target for sharing', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(activity).not.toContain('action.SEND');
  });

  test('wraps text as React Native measures it', async () => {
    const { resources } = await XML.parseXMLAsync(read(`${ANDROID}/res/values/styles.xml`));
    const theme = resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(theme.item.find(({ $ }) => $.name === 'android:useBoundsForWidth')._).toBe('false');
    expect(resources.$).toHaveProperty('xmlns:tools');
  });
});

test.each(['mindful-daily-planner', APP_ID])('both projects receive links to %s', (scheme) => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(activity).toContain(`"android:scheme":"${scheme}"`);
});

test('the icon and the splash screen have a dark form', () => {
  expect(read(`${IOS}/Images.xcassets/AppIcon.appiconset/Contents.json`)).toContain('"dark"');
  expect(read(`${IOS}/Images.xcassets/SplashScreenLogo.imageset/Contents.json`)).toContain(
    '"dark"',
  );
  expect(read(`${ANDROID}/res/values-night/colors.xml`)).toContain('splashscreen_background');
});

test.each([
  ['Xcode 26.3\nBuild version 17C529', expect.stringMatching(/26\.4 or later.*is Xcode 26\.3/)],
  ['Xcode 9.4.1', expect.stringMatching('is Xcode 9.4.1')],
  ['', expect.stringMatching('no Xcode was found')],
  ['Xcode 26.4', null],
  ['Xcode 26.10', null],
  ['Xcode 27.0', null],
])('an Xcode is refused only if it is too old: %j', (report, problem) => {
  expect(xcodeProblem(report)).toEqual(problem);
});
