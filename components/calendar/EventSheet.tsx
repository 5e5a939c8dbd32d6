import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarEvent } from '@/planner/calendar/calendar';
import { Dot } from '@/ui/Dot';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CENTERED } from '@/ui/theme/shapes';

import { useEventWords } from './event-words';

function Fact({ mark, text }: { mark: ReactNode; text: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <View style={styles.mark}>{mark}</View>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function EventSheet({ event }: { event: CalendarEvent }): ReactNode {
  return (
    <Sheet title={event.title}>
      <Fact mark={<Icon name="clock" />} text={useEventWords().full(event.time)} />
      {event.location !== null && <Fact mark={<Icon name="pin" />} text={event.location} />}
      <Fact mark={<Dot color={event.color} />} text={event.calendarName} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 12 },
  mark: { ...CENTERED, width: 24, height: 24 },
  text: { flex: 1 },
});
