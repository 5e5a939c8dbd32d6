import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { forgetLastTap } from '.';
import { Tappable } from '../Tappable';
import { TextField } from '../TextField';
import { TapGuardRoot } from './TapGuardRoot';

const ROW = { x: 0, y: 100, width: 400, height: 50 };
const NEXT_ROW = { ...ROW, y: 150 };
const onPress = jest.fn();

const page = ({ key = 'first', ...props } = {}) => (
  <TapGuardRoot>
    <Tappable key={key} label="Control" onPress={onPress} {...props}>
      {null}
    </Tappable>
    <TextField label="Field" value="" onChangeText={() => {}} />
  </TapGuardRoot>
);
const touch = ({ x = 50, y = 125, box = ROW, timestamp = performance.now() } = {}) => ({
  nativeEvent: { pageX: x, pageY: y, timestamp, touches: [{ pageX: x, pageY: y }] },
  currentTarget: { getBoundingClientRect: () => box },
});

/** Whether a tap counts, this long after the last. */
function counts(after, where = {}) {
  jest.advanceTimersByTime(after);
  onPress.mockClear();
  fireEvent.press(screen.getByRole('button'), touch(where));
  return onPress.mock.calls.length === 1;
}

function tapAndReplace(where = {}) {
  render(page());
  counts(0, where);
  screen.rerender(page({ key: 'second' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  forgetLastTap();
});

test('one control ignores a second tap for 200 ms', () => {
  render(page());
  expect([counts(0), counts(199, { x: 300 }), counts(1)]).toEqual([true, false, true]);
});

test('a button that pages counts every tap, even if each page draws its own', () => {
  render(page({ pages: true }));
  expect([counts(0), counts(20)]).toEqual([true, true]);
  screen.rerender(page({ pages: true, key: 'second' }));
  expect(counts(20)).toBe(true);
  screen.rerender(page({ key: 'third' }));
  expect(counts(20)).toBe(false);
});

test('a control that has come under the finger ignores it for 600 ms', () => {
  tapAndReplace();
  expect([counts(599, { x: 55 }), counts(1)]).toEqual([false, true]);
});

test('a new control is guarded even if its edge falls between the two taps', () => {
  tapAndReplace();
  expect(counts(100, { y: 131, box: { ...ROW, y: 128 } })).toBe(false);
});

test('a row that is reused for another task is another control', () => {
  render(page({ subject: 'eggs' }));
  counts(0);
  screen.rerender(page({ subject: 'flour' }));
  expect(counts(400)).toBe(false);
});

test.each([
  ['elsewhere on a new control', { x: 200, y: 149 }],
  ['on the next row, just across their shared edge', { y: 151, box: NEXT_ROW }],
])('a tap %s counts at once', (_, where) => {
  tapAndReplace({ y: 149 });
  expect(counts(20, where)).toBe(true);
});

test('a slow first tap does not use the time up', () => {
  tapAndReplace();
  const late = performance.now() + 900;
  const clock = jest.spyOn(performance, 'now').mockReturnValue(late);
  expect(counts(1, { timestamp: late + 300 })).toBe(false);
  expect(counts(1, { timestamp: late + 600 })).toBe(true);
  clock.mockRestore();
});

test('typing ends the wait', () => {
  tapAndReplace();
  fireEvent(screen.getByLabelText('Field'), 'change');
  expect(counts(20)).toBe(true);
});

test('a swipe ends the wait, and a trembling finger does not', () => {
  tapAndReplace();
  fireEvent(screen.root, 'touchStart', touch());
  fireEvent(screen.root, 'touchMove', touch({ y: 129 }));
  expect(counts(20)).toBe(false);
  fireEvent(screen.root, 'touchMove', touch({ y: 180 }));
  expect(counts(20)).toBe(true);
});

test('a press that has no place, as TalkBack’s, always counts', () => {
  tapAndReplace();
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { timeStamp: performance.now() } });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a field that has come under the finger does not keep the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  tapAndReplace();
  for (const x of [50, 300]) {
    fireEvent(screen.getByLabelText('Field'), 'pressIn', touch({ x }));
    fireEvent.press(screen.getByLabelText('Field'));
    jest.advanceTimersByTime(20);
    expect(dismiss).toHaveBeenCalledTimes(1);
  }
});
