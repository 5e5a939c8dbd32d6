import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cardTitle, type FocusCard, isTicked, type Slot } from '@/planner/check-in/focus';
import { moveFocusTo } from '@/ui/announce';
import { CheckMark } from '@/ui/CheckMark';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { RADIUS, ROW } from '@/ui/theme/shapes';

type Props = { cards: readonly FocusCard[]; onChoose(slot: Slot): void };

export function SlotChoice({ cards, onChoose }: Props): ReactNode {
  return (
    <Stack gap={8}>
      <Text ref={moveFocusTo} style={styles.note}>
        {cards.some(isTicked)
          ? 'An open task goes back to the master list. A finished one stays in today’s record.'
          : 'The task that it replaces goes back to the master list.'}
      </Text>
      {cards.map((card) => (
        <Tappable
          key={card.slot}
          label={`Slot ${card.slot}: ${cardTitle(card)}${isTicked(card) ? ', done' : ''}`}
          surface="filled"
          wide
          onPress={() => onChoose(card.slot)}
          style={styles.slot}
        >
          <CheckMark checked={isTicked(card)} number={card.slot} />
          <Text numberOfLines={2} style={[styles.title, isTicked(card) && styles.done]}>
            {cardTitle(card)}
          </Text>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: 8 },
  slot: {
    ...ROW,
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
