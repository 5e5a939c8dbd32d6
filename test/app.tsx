import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Platform } from 'react-native';

import { App } from '@/app/App';
import { endLaunch } from '@/runtime/launch';

import { device } from './device';
import { disk } from './disk';
import { GoogleServer } from './google-server';
import { startingWith } from './names';
import { FOUR, LINES, MORNING } from './seed';

const SIZES = { tablet: [1180, 820], phone: [390, 844] };

let lastTapAt = 0;
let foregroundListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  foregroundListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  };
});

afterEach(() => void endLaunch());

/** Lets time pass, and everything that was waiting for it run. */
export async function wait(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** The real routes on the real router, driven by the names that a screen reader would say. */
export const app = {
  field: (name) => screen.getByLabelText(name),
  button: (name) => screen.getByRole('button', { name }),
  row: (title) => screen.getByRole('button', { name: startingWith(title) }),
  checkbox: (title) => screen.getByRole('checkbox', { name: startingWith(title) }),
  checkboxes: (title) => screen.queryAllByRole('checkbox', { name: startingWith(title) }),
  heading: (name) => screen.queryByRole('heading', { name }),
  text: (text) => screen.queryAllByText(text)[0] ?? null,

  /** With no data, this is whatever the disk already holds: at first, a fresh install. */
  async open({ path = '/', link, size = 'tablet', ...data } = {}) {
    if (Object.keys(data).length > 0) disk.seed(data);
    const [width, height] = SIZES[size];
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
    device.link = link ?? `mindful-daily-planner:/${path}`;
    render(<App />, {
      unstable_validateStringsRenderedWithinText: true,
    });
    await wait();
    await wait();
  },

  async killAndReopen(options) {
    disk.kill();
    screen.unmount();
    void endLaunch();
    await wait();
    disk.dead = false;
    await app.open(options);
  },

  async returnToApp() {
    act(() => foregroundListeners.forEach((listener) => listener('active')));
    await wait();
  },

  /** Jest lays nothing out, so every tap is on one spot, `after` so many milliseconds since the last. */
  async press(element, { after = 1000 } = {}) {
    lastTapAt += after;
    fireEvent.press(typeof element === 'string' ? app.button(element) : element, {
      nativeEvent: { pageX: 22, pageY: 22, timestamp: lastTapAt },
      currentTarget: { getBoundingClientRect: () => ({ x: 0, y: 0, width: 44, height: 44 }) },
    });
    await wait();
  },

  async type(name, text) {
    fireEvent.changeText(app.field(name), text);
    await wait();
  },

  async enter(name, text) {
    if (text !== undefined) await app.type(name, text);
    fireEvent(app.field(name), 'submitEditing');
    await wait();
  },

  async goTo(name) {
    if (Dimensions.get('window').width < 768) await app.press('Menu');
    await app.press(screen.getByRole('link', { name }));
  },

  async writeLines() {
    await app.type('Grateful 1', LINES.grateful1);
    await app.type('Grateful 2', LINES.grateful2);
    await app.type('Grateful 3', LINES.grateful3);
    await app.press('Next');
    await app.type('Daily excitement', LINES.excitement);
    await app.press('Next');
  },

  async pick(titles = FOUR) {
    for (const title of titles) await app.press(app.checkbox(title));
  },

  /** Answers the system's date or time picker, which is a dialog on Android. */
  async pickInstant(label, instant) {
    const answer = [{}, new Date(instant)];
    if (Platform.OS === 'ios')
      return act(async () => app.field(label).props.onValueChange(...answer));
    await app.press(app.row(label));
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(...answer));
  },

  async signIn() {
    await app.type('Google client ID', '123.apps.googleusercontent.com');
    await app.press('Sign in with Google');
  },
};

/** Puts Google's stand-in behind `fetch` and the sign-in page. */
export function connectGoogle() {
  const google = new GoogleServer();
  global.fetch = (...request) =>
    device.online
      ? google.fetch(...request)
      : Promise.reject(new Error('fetch failed: The Internet connection appears to be offline.'));
  device.signIn = (url) => google.consent(url);
  return google;
}
