import type { ReactNode } from 'react';

import { dayCommands, useCommands } from '@/context/commands';
import { useFocusCards } from '@/context/master-tasks';
import { cardTitle, type FocusCard, isFocusComplete, SLOTS } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Reorderable } from '@/ui/Reorderable';
import { Section, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/theme/shapes';

import { SlotCard } from './SlotCard';

const keyOf = ({ task }: FocusCard): string => task.id;

function renderCard(card: FocusCard, _index: number, handle: ReactNode): ReactNode {
  return <SlotCard card={card} handle={handle} />;
}

/** A card is moved by its number. */
function renderNumber(index: number): ReactNode {
  return (
    <Stack gap={0} style={ROW}>
      <Icon name="grip" size={18} weight={2.4} />
      <Text kind="strong" tone="accent">
        {index + 1}
      </Text>
    </Stack>
  );
}

export function FocusCards({ date }: { date: PlannerDay }): ReactNode {
  const cards = useFocusCards(date) ?? [];
  const { perform } = useCommands();
  return (
    <Section title="Focus 4">
      <Reorderable
        items={cards}
        keyOf={keyOf}
        labelOf={cardTitle}
        renderItem={renderCard}
        renderGrip={renderNumber}
        onMove={(from, to) => perform(dayCommands.reorder(date, SLOTS[from] ?? 1, SLOTS[to] ?? 1))}
        gap={8}
      />
      {isFocusComplete(cards) && (
        <Notice text="All four are done. The rest of the day is yours." centered />
      )}
    </Section>
  );
}
