import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '.';

const list = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a row may report its layout after the list has shrunk past it', () => {
  jest.useFakeTimers();
  render(list(['a', 'b', 'c']));
  const { onLayout } = screen.root.find(({ props }) => props.dataSet?.cell === 2).props;
  screen.rerender(list(['a']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
