import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { Reorderable } from '.';
import { moved } from './reorderable';
import { SheetHost } from '../Sheet/SheetHost';

const NONE = { top: 0, left: 0, right: 0, bottom: 0 };
const METRICS = { insets: NONE, frame: { x: 0, y: 0, width: 400, height: 800 } };
const same = (item: string) => item;
const drawn = jest.fn((_item, _index, handle) => <View>{handle}</View>);
const order = () =>
  screen.getAllByRole('button', { name: /^Move / }).map((grip) => grip.props.accessibilityLabel);

function Letters({ last = 'c', onMove }: { last?: string; onMove?(): Promise<void> }) {
  const [items, setItems] = useState(['a', 'b', 'c']);
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <SheetHost>
        <Reorderable
          items={items.map((item) => (item === 'c' ? last : item))}
          keyOf={same}
          labelOf={same}
          renderItem={drawn}
          onMove={onMove ?? ((from, to) => setItems(moved(items, from, to)))}
          gap={8}
        />
      </SheetHost>
    </SafeAreaProvider>
  );
}

test('a tap on a grip offers the other positions', () => {
  render(<Letters />);
  fireEvent.press(screen.getByRole('button', { name: 'Move a' }));
  expect(screen.getAllByRole('button', { name: /^To position/ })).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: 'To position 3, after c' }));
  expect(order()).toEqual(['Move b', 'Move c', 'Move a']);
});

test('a drop shows at once, and goes back if the move was not kept', async () => {
  let settle = () => {};
  render(<Letters onMove={() => new Promise((resolve) => (settle = resolve))} />);
  const grid = screen.UNSAFE_getByType((Sortable.Grid as any).type).props;
  act(() => {
    grid.onDragStart();
    grid.onOrderChange();
    grid.onDragEnd({ key: 'c', toIndex: 0 });
  });
  expect(order()).toEqual(['Move c', 'Move a', 'Move b']);
  await act(async () => settle());
  expect(order()).toEqual(['Move a', 'Move b', 'Move c']);
});

test('a change to one item draws no other', () => {
  render(<Letters />);
  drawn.mockClear();
  screen.rerender(<Letters last="z" />);
  expect(new Set(drawn.mock.calls.map(([item]) => item))).toEqual(new Set('z'));
});
