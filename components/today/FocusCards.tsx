import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { dayCommands, useCommands } from '@/context/commands';
import { useFocus } from '@/context/queries';
import { cardTitle, isFocusComplete } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { announceAlert } from '@/ui/announce';
import { TextButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Slide } from '@/ui/Slide';
import { Section, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FILL, ROW } from '@/ui/theme/shapes';

import { ARRANGE, ArrangeSheet } from '../tasks/ArrangeSheet';
import { useColumns } from './columns';
import { SlotCard } from './SlotCard';

function ArrangeCards({ date }: { date: PlannerDay }): ReactNode {
  const { perform } = useCommands();
  const slots = useFocus(date)?.map((card) => ({ id: card.task.id, title: cardTitle(card) }));
  return (
    <ArrangeSheet
      slots={slots ?? []}
      onMove={(from, to) => perform(dayCommands.reorder(date, from, to))}
    />
  );
}

const ALL_DONE = 'All four are done.\nThe rest of the day is yours.';

function AllDone(): ReactNode {
  useEffect(() => announceAlert(ALL_DONE), []);
  return (
    <Slide from="below" style={styles.allDone}>
      <Icon name="sunrise" size={40} weight={1.4} />
      <Text role="alert" kind="heading" tone="accent" style={FILL}>
        {ALL_DONE}
      </Text>
    </Slide>
  );
}

export function FocusCards({ date }: { date: PlannerDay }): ReactNode {
  const cards = useFocus(date) ?? [];
  const sheets = useSheets();
  const { split, broadCards } = useColumns();
  return (
    <Section
      title="Focus 4"
      action={
        <TextButton
          text="Arrange"
          label={ARRANGE}
          onPress={() => sheets.open(<ArrangeCards date={date} />)}
        />
      }
    >
      <Stack gap={8}>
        {cards.map((card) => (
          <SlotCard key={card.slot} card={card} broad={broadCards} acceptsDrops={split} />
        ))}
      </Stack>
      {isFocusComplete(cards) && <AllDone />}
    </Section>
  );
}

const styles = StyleSheet.create({
  allDone: { ...ROW, gap: 12, paddingHorizontal: 12, paddingTop: 10 },
});
