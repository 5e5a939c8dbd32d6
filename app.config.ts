import { mint, mintDark } from '@radix-ui/colors';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAME = 'Mindful Daily Planner';
// Google's sign-in redirects to this id, so it is also a URL scheme. Use your own for a store build.
const APP_ID = process.env.APP_ID ?? 'app.mindfuldailyplanner';

// The Android template and the libraries ask for these, and the app uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, which come with expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: NAME,
  slug: 'mindful-daily-planner',
  version,
  scheme: ['mindful-daily-planner', APP_ID],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Otherwise a restored iPad has its entries and tasks, but no settings or draft.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without it, the morning reminder can be an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: mint.mint4,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // First, because mods run last to first and this one undoes expo-notifications' work.
    './plugins/without-push',
    './plugins/whole-labels',
    // Built with Xcode 27, an app without scenes crashes before its first frame.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: mint.mint2,
        dark: { image: './assets/mark-dark.png', backgroundColor: mintDark.mint2 },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: `${NAME} shows your events beside your tasks. It never changes them.`,
        remindersPermission: `${NAME} keeps your reminders in your master list, and ticks them off with you.`,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: mint.mint11 }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-sqlite',
  ],
  experiments: { reactCompiler: true },
};

export default config;
