import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Reorderable } from '.';
import { ENTRANCE_TIME } from '../Slide/entrance';
import { moved } from './reorderable';

const same = (item) => item;
const order = () =>
  screen
    .getAllByRole('button', { name: /^Move / })
    .map((grip) => grip.props.accessibilityLabel.at(-1))
    .join('');

function Letters({ onMove }) {
  const [items, setItems] = useState(['a', 'b', 'c']);
  return (
    <Reorderable
      items={items}
      keyOf={same}
      labelOf={same}
      renderItem={(_item, _index, handle) => <View>{handle}</View>}
      onMove={onMove ?? ((from, to) => setItems(moved(items, from, to)))}
      gap={8}
    />
  );
}

const grid = () => screen.UNSAFE_getByType(Sortable.Grid.type).props;
const REPORTS = {
  end: () => grid().onDragEnd({ key: 'c', fromIndex: 2, toIndex: 0 }),
  lift: () => screen.UNSAFE_getAllByType(Sortable.Touchable)[2].props.onTouchesUp(),
  settle: () => grid().onActiveItemDropped(),
};
const report = (names) => names.forEach((name) => act(REPORTS[name]));

beforeEach(() => jest.useFakeTimers());

test('a screen reader’s press on a grip offers the other positions, and returns to it', () => {
  render(<Letters />);
  fireEvent.press(screen.getByRole('button', { name: 'Move a' }));
  expect(screen.getAllByRole('button', { name: /^To position/ })).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'To position 3, after c' }));
  expect(order()).toBe('bca');
  act(() => jest.advanceTimersByTime(ENTRANCE_TIME));
  const [focused] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(focused.props.accessibilityLabel).toBe('Move a');
});

test.each([
  [['end', 'lift', 'settle'], 'cab'],
  [['lift', 'end', 'settle'], 'cab'],
  [['end', 'settle'], 'abc'],
])('a drag counts only if the finger lifts: %j', (reports, expected) => {
  render(<Letters />);
  report(reports);
  expect(order()).toBe(expected);
});

test('a drop shows at once, and goes back if the move was not kept', async () => {
  let refuse;
  render(<Letters onMove={() => new Promise((resolve) => (refuse = resolve))} />);
  report(['end', 'lift']);
  expect(order()).toBe('cab');
  await act(async () => refuse());
  expect(order()).toBe('abc');
});
