import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { type CalendarDate, calendarDate, type Moment, type PlannerDay } from '@/planner/day/day';
import type { Locale } from '@/planner/text/format';
import type { SessionState } from '@/runtime/check-in/session';
import { afterFrame } from '@/ui/timing/after-frame';

import { useRuntime } from './runtime';

/** Draws again only when the chosen part changes, so that a keystroke touches one field. */
export function useSession<Part>(choose: (state: SessionState) => Part): Part {
  return useStore(useRuntime().session.state, choose);
}

/** For what can follow the frame that answers an input, such as a hint or a summary. */
export function useSessionAfterFrame<Part>(choose: (state: SessionState) => Part): Part {
  const { state } = useRuntime().session;
  const subscribe = useCallback(
    (onChange: () => void) => state.subscribe(() => afterFrame(onChange)),
    [state],
  );
  return useSyncExternalStore(subscribe, () => choose(state.getState()));
}

export function useToday(): PlannerDay {
  return useSession((state) => state.date);
}

export function useZone(): string {
  return useSession((state) => state.moment.zone);
}

export function useLocale(): Locale {
  return useStore(useRuntime().locale);
}

const dates = new WeakMap<Moment, CalendarDate>();

// Every row asks at every keystroke, and the moment only changes once a minute.
function dateAt(moment: Moment): CalendarDate {
  const date = dates.get(moment) ?? calendarDate(moment);
  dates.set(moment, date);
  return date;
}

/** The date that events and due dates go by. Late at night it is ahead of the planner's day. */
export function useCalendarDate(): CalendarDate {
  return useSession((state) => dateAt(state.moment));
}
