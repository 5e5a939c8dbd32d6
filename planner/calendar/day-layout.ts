import type { CalendarEvent, TimedEvent } from './calendar';

type GridScale = { hourHeight: number; leastHeight: number; mostLanes: number };

export type PlacedEvent = {
  event: CalendarEvent;
  lane: number;
  lanes: number;
  top: number;
  bottom: number;
  /** Where a later event in its lane starts to lie over it. */
  coveredAt: number | null;
  /** It lies over an earlier event. */
  onTop: boolean;
};

type DayLayout = {
  hours: { hour: number; top: number }[];
  events: PlacedEvent[];
  /** Null when the present time is outside these hours. */
  nowTop: number | null;
  height: number;
};

/** An event's start or end, an hour's line, or now. `reach` places it at the height so far. */
type Stop = { minute: number; reach(): void };

/**
 * Lays a day's events out against its hours. An hour stretches until each event in it can be read,
 * so events overlap only if their times do. They then stand side by side, and with every lane taken
 * a later one lies over the end of the one that finishes first.
 */
export function layOutDay(
  timed: readonly TimedEvent[],
  now: number | null,
  { hourHeight, leastHeight, mostLanes }: GridScale,
): DayLayout {
  const blocks = timed.map(({ event, from, to }): PlacedEvent & TimedEvent => ({
    event,
    from,
    to: Math.max(to, from + 1),
    lane: 0,
    lanes: 1,
    top: 0,
    bottom: 0,
    coveredAt: null,
    onTop: false,
  }));
  const layout: DayLayout = { hours: [], events: blocks, nowTop: null, height: 0 };
  const keepRoomFor = ({ top }: PlacedEvent): number =>
    (layout.height = Math.max(layout.height, top + leastHeight));

  // The events since the last moment at which none was running. They share the width.
  let group: typeof blocks = [];
  const start = (block: PlacedEvent & TimedEvent): void => {
    const running = group.filter(({ to }) => to > block.from);
    group = running.length > 0 ? [...group, block] : [block];
    const freeFrom = Array.from({ length: mostLanes }, (_, lane) =>
      Math.max(0, ...running.filter((other) => other.lane === lane).map(({ to }) => to)),
    );
    block.lane = freeFrom.indexOf(Math.min(...freeFrom));
    const under = running.filter(({ lane }) => lane === block.lane).at(-1);
    if (under) under.coveredAt ??= keepRoomFor(under);
    block.onTop = under !== undefined;
    block.top = layout.height;
    const lanes = Math.max(...group.map(({ lane }) => lane + 1));
    for (const member of group) member.lanes = lanes;
  };

  const first = Math.floor(Math.min(...blocks.map(({ from }) => from)) / 60);
  const last = Math.ceil(Math.max(...blocks.map(({ to }) => to)) / 60);
  // Within one minute they keep this order: ends, the hour's line, starts, now.
  const stops: Stop[] = [
    ...blocks.map((block) => ({
      minute: block.to,
      reach: () => (block.bottom = keepRoomFor(block)),
    })),
    ...Array.from({ length: last - first + 1 }, (_, index) => ({
      minute: (first + index) * 60,
      reach: () => layout.hours.push({ hour: first + index, top: layout.height }),
    })),
    ...blocks.map((block) => ({ minute: block.from, reach: () => start(block) })),
  ];
  if (now !== null && now >= first * 60 && now <= last * 60) {
    stops.push({ minute: now, reach: () => (layout.nowTop = layout.height) });
  }

  let reached = first * 60;
  for (const { minute, reach } of stops.sort((a, b) => a.minute - b.minute)) {
    layout.height += ((minute - reached) * hourHeight) / 60;
    reached = minute;
    reach();
  }
  return layout;
}
