import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

describe('the native config', () => {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execFileSync(process.execPath, args, { env }));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;

  test('is for tablets, in every orientation and in Split View', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
  });

  test('explains calendars and reminders, and asks iOS for nothing else', () => {
    const usages = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usages)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching('events'),
      NSCalendarsFullAccessUsageDescription: expect.stringMatching('events'),
      NSRemindersUsageDescription: expect.stringMatching('master list'),
      NSRemindersFullAccessUsageDescription: expect.stringMatching('master list'),
      // The development client's own, which it strips from a release build.
      NSLocalNetworkUsageDescription: expect.stringMatching('Dev Launcher'),
    });
    expect(ios.entitlements).toEqual({});
  });

  test('keeps settings and drafts in an iOS backup, with the database', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('hands out files through the share sheet alone, and is no target for sharing', () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
    expect(JSON.stringify(manifest.application[0].activity)).not.toContain('action.SEND');
  });

  test('leaves Android only the permissions in use, those of libraries included', () => {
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
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    );
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('receives Google’s sign-in redirect on both platforms', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      config.ios.bundleIdentifier,
    );
    expect(JSON.stringify(manifest.application[0].activity)).toContain(
      `"android:scheme":"${config.android.package}"`,
    );
  });

  test('has our icon and splash in both themes', () => {
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    const pictures = [config.ios.icon.light, config.ios.icon.dark, splash.image, splash.dark.image];
    expect(new Set(pictures.filter(existsSync)).size).toBe(4);
    expect(JSON.stringify(android.colorsNight)).toContain(splash.dark.backgroundColor);
  });
});

test('each web twin has its sibling’s extension, or Metro would take the sibling', () => {
  const twins = ['components', 'device', 'ui'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => name.includes('.web.'))
      .map((name) => `${folder}/${name}`),
  );
  expect(twins.length).toBeGreaterThan(0);
  const withOtherExtension = (path) =>
    path.replace(/\.web\.ts(x?)$/, (_, jsx) => (jsx ? '.ts' : '.tsx'));
  expect(twins.map(withOtherExtension).filter(existsSync)).toEqual([]);
});

test('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"');
});
