import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { CalendarEvent } from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TARGET } from '@/ui/theme/shapes';

import { useEventWords } from './event-words';
import { EventSheet } from './EventSheet';

export const BLOCK_SHAPE = { borderRadius: 8, borderLeftWidth: 4 } as const;

type Props = {
  event: CalendarEvent;
  date: CalendarDate;
  lines?: number;
  /** There is room for one time only. */
  slim?: boolean;
  /** It lies over another block. */
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An event in its calendar's colour. A tap shows its details. */
export function EventBlock({ event, date, lines = 2, slim, raised, style }: Props): ReactNode {
  const sheets = useSheets();
  const { brief, briefest } = useEventWords();
  const time = brief(event.time, date);
  return (
    <Tappable
      label={`${event.title}, ${time}`}
      surface={raised ? 'selected' : 'filled'}
      wide
      onPress={() => sheets.open(<EventSheet event={event} />)}
      style={[styles.block, { borderLeftColor: event.color }, style]}
    >
      <Text kind="captionStrong" numberOfLines={lines}>
        {event.title}
      </Text>
      <Text kind="caption" tone="quiet" numberOfLines={1}>
        {slim ? briefest(event.time, date) : time}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: {
    ...BLOCK_SHAPE,
    minHeight: TARGET,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
