import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { useMinutesInto } from '@/context/schedule';
import { useLocale } from '@/context/session';
import type { TimedEvent } from '@/planner/calendar/calendar';
import { layOutDay, type PlacedEvent } from '@/planner/calendar/day-layout';
import type { CalendarDate } from '@/planner/day/day';
import { formatHour } from '@/planner/text/format';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

import { BLOCK_SHAPE, EventBlock } from './EventBlock';
import { NowMark } from './NowMark';

const GAP = 2;
/** Half an hour is then just large enough to tap. */
const HOUR_HEIGHT = 2 * (TARGET + GAP);
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 20;
/** A narrower block cuts most titles short. */
const NARROWEST_LANE = 130;

type Props = {
  timed: readonly TimedEvent[];
  date: CalendarDate;
  /** Roughly how wide the grid is, at the usual text size. */
  width: number;
  /** Called once, when the mark of the present time has its place. */
  onNowPlaced(mark: View): void;
};

/** Timed events against the hours that they span. */
export function HourGrid({ timed, date, width, onNowPlaced }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { textScale, tight } = useBreakpoints();
  const now = useMinutesInto(date);
  const mark = useRef<View>(null);
  const reported = useRef(false);
  const report = (): void => {
    if (mark.current && !reported.current) onNowPlaced(mark.current);
    reported.current = true;
  };

  const { hours, events, nowTop, height } = layOutDay(timed, now, {
    hourHeight: HOUR_HEIGHT * textScale,
    leastHeight: (TARGET + GAP) * textScale,
    mostLanes: Math.max(1, Math.floor((width - LABEL_WIDTH) / NARROWEST_LANE)),
  });
  const line = LABEL_HEIGHT * textScale;
  const underNowMark = (top: number): boolean =>
    nowTop !== null && Math.abs(nowTop - top - line / 2) < line;
  const outsideMark = now !== null && nowTop === null && <NowMark ref={mark} />;
  const allAhead = timed.every(({ from }) => from > (now ?? 0));

  const blockOf = ({
    event,
    top,
    bottom,
    coveredAt,
    onTop,
    lane,
    lanes,
  }: PlacedEvent): ReactNode => {
    const shown = (coveredAt ?? bottom) - top - GAP;
    return (
      <View
        key={event.id}
        style={[
          styles.place,
          onTop && styles.onTop,
          { top, height: bottom - top, left: `${(lane / lanes) * 100}%`, width: `${100 / lanes}%` },
        ]}
      >
        {coveredAt !== null && <View style={[styles.whole, { borderLeftColor: event.color }]} />}
        <EventBlock
          event={event}
          date={date}
          lines={shown > 3 * line + GAP ? 2 : 1}
          slim={lanes > 1 || tight}
          raised={onTop}
          style={{ height: shown }}
        />
      </View>
    );
  };

  return (
    <View style={styles.parts} onLayout={report}>
      {allAhead && outsideMark}
      <View style={{ height: height + line }}>
        {hours.map(({ hour, top }) => (
          <Text key={hour} kind="caption" tone="quiet" style={[styles.hour, { top }]}>
            {!tight && !underNowMark(top) && formatHour(locale, hour)}
          </Text>
        ))}
        {/* Under the blocks, so that it strikes out no title. */}
        {nowTop !== null && <NowMark ref={mark} style={[styles.now, { top: nowTop - line / 2 }]} />}
        <View style={[styles.lanes, !tight && styles.besideLabels]}>{events.map(blockOf)}</View>
      </View>
      {!allAhead && outsideMark}
    </View>
  );
}

const ACROSS = { position: 'absolute', left: 0, right: 0 } as const;

const useStyles = themedStyles((colors) => ({
  parts: { gap: 8 },
  hour: { ...ACROSS, borderTopWidth: 1, borderColor: colors.border },
  now: ACROSS,
  lanes: { ...ACROSS, top: 0, bottom: 0 },
  besideLabels: { left: scaled(LABEL_WIDTH) },
  place: { position: 'absolute', padding: GAP / 2 },
  onTop: { paddingLeft: 10 },
  whole: { ...BLOCK_SHAPE, position: 'absolute', inset: GAP / 2, backgroundColor: colors.fill },
}));
