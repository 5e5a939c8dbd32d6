import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { app, wait } from '@/test/app';
import { FOUR, SIX } from '@/test/seed';

const KEYBOARD = 340;
const testOn = (os, ...rest) => Platform.OS === os && test(...rest);

let offset;

function setKeyboard(height) {
  offset = makeMutable(-height);
  useReanimatedKeyboardAnimation.mockReturnValue({ height: offset });
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0 }));
}

/** The sum of a style's values in everything around an element. */
function around(element, name) {
  if (!element) return 0;
  const { style, jestAnimatedStyle } = typeof element.type === 'string' ? element.props : {};
  const own = jestAnimatedStyle ? getAnimatedStyle(element) : StyleSheet.flatten(style);
  return (own?.[name] ?? 0) + around(element.parent, name);
}
const spaceUnder = (name) =>
  around(app.button(name), 'bottom') + around(app.button(name), 'paddingBottom');

async function liftOf(name) {
  const before = spaceUnder(name);
  offset.set(-KEYBOARD);
  await wait();
  return spaceUnder(name) - before;
}

beforeEach(() => setKeyboard(0));

test.each([
  [1, 'Next'],
  [2, 'Next'],
  [3, 'Finish'],
])('on step %i, %s rises with the keyboard', async (step, name) => {
  await app.open({ tasks: SIX, draft: { step } });
  expect(await liftOf(name)).toBe(KEYBOARD);
});

test('with the keyboard up, a phone’s step 3 keeps its search, its rows and Finish', async () => {
  setKeyboard(KEYBOARD);
  await app.open({ tasks: SIX, draft: { step: 3 }, size: 'phone' });
  expect(app.field('Search tasks')).toBeVisible();
  await app.pick();
  expect(app.button('Finish')).toBeEnabled();
});

test('a phone on its side gives the bar’s room to the keyboard', async () => {
  setKeyboard(KEYBOARD);
  await app.open({ draft: { step: 2 }, size: 'phone' });
  expect(app.button('Back')).toBeVisible();
  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(app.field('Daily excitement')).toBeVisible();
});

test('a double tap on Next goes on by one step, and on Back goes back by two', async () => {
  await app.open({ draft: { step: 3 } });
  await app.press('Back');
  await app.press('Back', { after: 100 });
  await app.press('Next');
  await app.press('Next', { after: 300 });
  expect(app.field('Daily excitement')).toBeVisible();
});

testOn(
  'ios',
  'an iPad’s window keeps Back under its controls, and lifts Next only as far as it is covered',
  async () => {
    const spies = [
      jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true),
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.1'),
    ];
    await app.open({ draft: { step: 2 } });
    const whole = Dimensions.get('window');
    const above = around(app.button('Back'), 'paddingTop');
    act(() => {
      Dimensions.set({ screen: whole, window: { ...whole, height: 700 } });
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 450 } });
    });
    expect(around(app.button('Back'), 'paddingTop')).toBeGreaterThan(above + 30);
    expect(await liftOf('Next')).toBe(250);
    for (const spy of spies) spy.mockRestore();
  },
);

testOn('android', 'the Back button goes back a step at a time', async () => {
  await app.open({ draft: { step: 3 } });
  for (const field of ['Daily excitement', 'Grateful 1']) {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await wait();
    expect(app.field(field)).toBeVisible();
  }
});

test('sheets share one window, whose Back button asks before it drops typed words', async () => {
  await app.open({ tasks: SIX, draft: { step: 3 } });
  await app.press(`Options: ${FOUR[0]}`);
  const window = screen.UNSAFE_getByType(Modal);
  await app.press('Edit');
  expect(screen.UNSAFE_getByType(Modal) === window).toBe(true);
  await app.type('Title', 'Not saved yet');
  fireEvent(window, 'requestClose');
  expect(app.heading('Discard changes?')).toBeOnTheScreen();
  fireEvent(window, 'requestClose');
  await app.type('Title', FOUR[0]);
  fireEvent(window, 'requestClose');
  await wait();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
