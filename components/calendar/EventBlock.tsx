import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { CalendarEvent } from '@/planner/calendar/calendar';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TARGET } from '@/ui/theme/shapes';

import { useEventWords } from './event-words';
import { EventSheet } from './EventSheet';

type Props = { event: CalendarEvent; lines?: number; style?: StyleProp<ViewStyle> };

/** An event in its calendar's colour. A tap shows its details. */
export function EventBlock({ event, lines = 2, style }: Props): ReactNode {
  const sheets = useSheets();
  const time = useEventWords().brief(event.time);
  return (
    <Tappable
      label={`${event.title}, ${time}`}
      surface="filled"
      wide
      onPress={() => sheets.open(<EventSheet event={event} />)}
      style={[styles.block, { borderLeftColor: event.color }, style]}
    >
      <Text kind="captionStrong" numberOfLines={lines}>
        {event.title}
      </Text>
      <Text kind="caption" tone="accent" numberOfLines={lines}>
        {time}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: TARGET,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    borderLeftWidth: 4,
  },
});
