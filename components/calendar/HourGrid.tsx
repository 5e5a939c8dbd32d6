import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/session';
import { placeInLanes, type TimedEvent } from '@/planner/calendar/calendar';
import { formatHour } from '@/planner/text/format';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { EventBlock } from './EventBlock';

/** The shortest block, half an hour, is then still large enough to tap. */
const HOUR_HEIGHT = 92;
const SHORTEST_MINUTES = 30;
const LABEL_WIDTH = 72;

/** Timed events against the hours that they span, with overlapping ones side by side. */
export function HourGrid({ timed }: { timed: readonly TimedEvent[] }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { textScale } = useBreakpoints();
  const hourHeight = HOUR_HEIGHT * textScale;
  const placed = placeInLanes(timed, SHORTEST_MINUTES);
  const first = Math.floor(Math.min(...placed.map(({ from }) => from)) / 60);
  const last = Math.ceil(Math.max(...placed.map(({ to }) => to)) / 60);
  return (
    <View style={styles.grid}>
      <View style={{ width: LABEL_WIDTH * textScale }}>
        {Array.from({ length: last - first }, (_, index) => (
          <Text key={index} kind="caption" tone="accent" style={{ height: hourHeight }}>
            {formatHour(locale, first + index)}
          </Text>
        ))}
      </View>
      <View style={styles.events}>
        {Array.from({ length: last - first }, (_, index) => (
          <View key={index} style={[styles.hour, { height: hourHeight }]} />
        ))}
        {placed.map(({ event, from, to, lane, lanes }) => (
          <View
            key={event.id}
            style={[
              styles.place,
              {
                top: (from / 60 - first) * hourHeight,
                height: ((to - from) / 60) * hourHeight,
                left: `${(lane / lanes) * 100}%`,
                width: `${100 / lanes}%`,
              },
            ]}
          >
            <EventBlock event={event} lines={to - from >= 60 ? 2 : 1} style={styles.block} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row' },
  events: { flex: 1, marginTop: 10 },
  hour: { borderTopWidth: 1, borderColor: colors.border },
  place: { position: 'absolute', padding: 1 },
  block: { flex: 1 },
}));
