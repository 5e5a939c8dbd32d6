import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { moveFocusTo } from '../announce';
import { Text } from '../Text';
import { CENTERED, TARGET } from '../theme/shapes';
import { useDrag } from './drag';
import { Grip } from './Grip';
import { useOrder } from './order';
import { Places } from './Places';
import type { ReorderableProps } from './reorderable';

/** A short column whose order changes by a drag, a tap or the arrow keys. */
export function Reorderable<Item>(props: ReorderableProps<Item>): ReactNode {
  const { renderItem, gap } = props;
  const [entries, moveEntry] = useOrder(props);
  const [chosen, setChosen] = useState<string | null>(null);
  const chosenIndex = entries.findIndex(({ key }) => key === chosen);
  const chosenGrip = useRef<View>(null);
  const move = (key: string, to: number): void => {
    setChosen(null);
    moveEntry(key, to);
  };
  const drag = useDrag(move);

  return (
    <View style={styles.column}>
      <Sortable.Grid
        key={drag.cancels}
        data={entries}
        keyExtractor={({ key }) => key}
        rowGap={gap}
        customHandle
        // A touch on a grip never scrolls, so the drag starts at once.
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragMove={drag.onDragMove}
        onDragEnd={drag.onDragEnd}
        onActiveItemDropped={drag.onSettled}
        renderItem={({ item: { key, label, item }, index }) =>
          renderItem(
            item,
            index,
            <Grip
              ref={key === chosen ? chosenGrip : null}
              label={label}
              chosen={key === chosen}
              onTap={() => setChosen((current) => (current === key ? null : key))}
              onArrow={(step) => move(key, index + step)}
              onFingerDown={drag.onFingerDown}
              onFingerUp={drag.onFingerUp}
            />,
          )
        }
      />
      {/* The hint keeps the room for the positions, so that offering them moves nothing. */}
      <View style={styles.foot}>
        {chosen !== null && chosenIndex >= 0 ? (
          <Places
            key={chosen}
            labels={entries.map(({ label }) => label)}
            from={chosenIndex}
            onPick={(to) => {
              moveFocusTo(chosenGrip.current);
              move(chosen, to);
            }}
          />
        ) : (
          <Text kind="caption" tone="quiet">
            Drag the dots, or tap them.
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  foot: {
    ...CENTERED,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    minHeight: TARGET,
  },
});
