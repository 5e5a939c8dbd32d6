import { Fragment, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useMinutesInto } from '@/context/schedule';
import { useLocale } from '@/context/session';
import { type PlacedEvent, placeInLanes, type TimedEvent } from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';
import { formatHour } from '@/planner/text/format';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { EventBlock } from './EventBlock';
import { NowMark } from './NowMark';

/** The shortest block, half an hour, is then still large enough to tap. */
const HOUR_HEIGHT = 92;
const SHORTEST_MINUTES = 30;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 20;
/** A narrower block cuts most titles short. */
const NARROWEST_LANE = 130;

type Props = {
  timed: readonly TimedEvent[];
  date: CalendarDate;
  /** Called once, when the mark of the present time has its place. */
  onNowPlaced(mark: View): void;
};

/**
 * Timed events against the hours that they span, with overlapping ones side by side. Where they
 * would be too narrow to read, each hour lists the events that start in it.
 */
export function HourGrid({ timed, date, onNowPlaced }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { textScale, tight } = useBreakpoints();
  const now = useMinutesInto(date);
  const [width, setWidth] = useState(Infinity);
  const mark = useRef<View>(null);

  const reported = useRef(false);
  useEffect(() => {
    if (width === Infinity || reported.current) return;
    reported.current = true;
    if (mark.current) onNowPlaced(mark.current);
  }, [width, onNowPlaced]);

  const placed = placeInLanes(timed, SHORTEST_MINUTES);
  const room = Math.max(1, (width / textScale - LABEL_WIDTH) / NARROWEST_LANE);
  const listed = placed.some(({ lanes }) => lanes > room);
  const first = Math.floor(Math.min(...placed.map(({ from }) => from)) / 60);
  const last = Math.ceil(Math.max(...placed.map(({ from, to }) => (listed ? from + 1 : to))) / 60);
  const hours = Array.from({ length: last - first }, (_, index) => first + index);
  const heightOf = (minutes: number): number => (minutes / 60) * HOUR_HEIGHT * textScale;
  const labelWidth = LABEL_WIDTH * textScale;
  const lineTop = (LABEL_HEIGHT / 2) * textScale;
  const nowHour = now === null ? NaN : Math.floor(now / 60);

  const listOf = (hour: number): ReactNode => {
    const events = placed.filter(({ from }) => Math.floor(from / 60) === hour);
    const next = events.find(({ from }) => from > (now ?? 0));
    const nowMark = hour === nowHour && <NowMark ref={mark} style={{ marginLeft: -labelWidth }} />;
    return (
      <>
        {events.map((entry) => (
          <Fragment key={entry.event.id}>
            {entry === next && nowMark}
            <EventBlock event={entry.event} date={date} lines={3} slim={tight} />
          </Fragment>
        ))}
        {!next && nowMark}
      </>
    );
  };

  const blockOf = ({ event, from, to, lane, lanes }: PlacedEvent): ReactNode => (
    <View
      key={event.id}
      style={[
        styles.place,
        {
          top: heightOf(from - first * 60),
          height: heightOf(to - from),
          left: `${(lane / lanes) * 100}%`,
          width: `${100 / lanes}%`,
        },
      ]}
    >
      <EventBlock
        event={event}
        date={date}
        lines={to - from >= 45 ? 2 : 1}
        slim={lanes > 1 || tight}
        style={styles.block}
      />
    </View>
  );

  return (
    <View style={styles.parts} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {nowHour < first && <NowMark ref={mark} />}
      <View style={{ paddingBottom: lineTop }}>
        {hours.map((hour) => (
          <View key={hour} style={[styles.hour, !listed && { height: heightOf(60) }]}>
            <Text kind="caption" tone="accent" numberOfLines={1} style={{ width: labelWidth }}>
              {/* The mark would cover it. */}
              {(listed || now === null || Math.abs(now - hour * 60) > 12) &&
                formatHour(locale, hour)}
            </Text>
            <View style={[styles.events, { marginTop: lineTop, paddingTop: lineTop }]}>
              {listed && listOf(hour)}
            </View>
          </View>
        ))}
        {/* Under the blocks, so that it strikes out no title. */}
        {!listed && now !== null && hours.includes(nowHour) && (
          <NowMark ref={mark} style={[styles.now, { top: heightOf(now - first * 60) }]} />
        )}
        {!listed && (
          <View style={[styles.lanes, { top: lineTop, left: labelWidth }]}>
            {placed.map(blockOf)}
          </View>
        )}
      </View>
      {nowHour >= last && <NowMark ref={mark} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { gap: 8 },
  hour: { flexDirection: 'row' },
  events: { flex: 1, gap: 4, minHeight: 24, borderTopWidth: 1, borderColor: colors.border },
  now: { position: 'absolute', left: 0, right: 0 },
  lanes: { position: 'absolute', right: 0, bottom: 0 },
  place: { position: 'absolute', padding: 1 },
  block: { flex: 1 },
}));
