import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

test('on a device, a second tap is ignored only soon after the first and near it, on any control', () => {
  jest.useFakeTimers();
  const pressed = [];
  const button = (text) => <Button text={text} onPress={() => pressed.push(text)} />;
  render(
    <>
      {button('First')}
      {button('Second')}
    </>,
  );
  const tap = (name, pageX, pageY) =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY } });
  tap('First', 100, 100);
  jest.advanceTimersByTime(500);
  tap('First', 100, 100);
  tap('Second', 110, 95);
  expect(pressed).toEqual(['First']);
  tap('Second', 100, 150);
  jest.advanceTimersByTime(650);
  tap('Second', 100, 150);
  expect(pressed).toEqual(['First', 'Second', 'Second']);
});
