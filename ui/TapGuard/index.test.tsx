import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { TapGuard } from './index';
import { Button } from '../Button';

const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });

test('on a device, a second tap is taken only soon after the first and near it', () => {
  jest.useFakeTimers();
  render(
    <TapGuard>
      <Button text="Go" onPress={() => {}} />
    </TapGuard>,
  );
  const takes = screen.UNSAFE_getAllByType(View)[0].props.onStartShouldSetResponderCapture;
  expect(takes(at(100, 100))).toBe(false);
  fireEvent.press(screen.getByRole('button'), at(100, 100));
  jest.advanceTimersByTime(500);
  expect([takes(at(110, 95)), takes(at(100, 150))]).toEqual([true, false]);
  jest.advanceTimersByTime(150);
  expect(takes(at(100, 100))).toBe(false);
});
