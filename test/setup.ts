// Under Jest there is no device, so its native modules are replaced. The app's own code is not.
import 'react-native-gesture-handler/jestSetup';

import { device } from './device';
import { disk } from './disk';
import { eventKit } from './event-kit';
import { files } from './files';
import { reminder } from './recording-reminder';

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./disk').nativeSqlite);
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@react-native-async-storage/async-storage', () => require('./disk').asyncStorage);
jest.mock('expo-secure-store', () => require('./disk').secureStore);
jest.mock('expo-localization', () => require('./device').localization);
jest.mock('expo-network', () => require('./device').network);
jest.mock('expo-web-browser', () => require('./device').webBrowser);
jest.mock('../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: () => require('./device').device.link,
}));
jest.mock('expo-application', () => ({ applicationId: 'app.mindfuldailyplanner' }));
jest.mock('expo-calendar/legacy', () => require('./event-kit').expoCalendar);
jest.mock('expo-calendar', () => require('./event-kit').expoCalendarNext);
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: require('./files').shareSheet,
}));
jest.mock('expo-document-picker', () => require('./files').documentPicker);
jest.mock('@/device/reminder', () => require('./recording-reminder'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
  };
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(60),
  };
});

// Two libraries' warnings that say nothing about this app, and would bury any that do.
const KNOWN_WARNINGS = /scrollable node handle|InteractionManager has been deprecated/;
const { warn } = console;
console.warn = (message, ...rest) => KNOWN_WARNINGS.test(message) || warn(message, ...rest);

beforeEach(() => {
  for (const part of [disk, device, eventKit, files, reminder]) part.reset();
  global.fetch = () => Promise.reject(new Error('No test may reach a real host.'));
});

afterAll(() => disk.reset());
