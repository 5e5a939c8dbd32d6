import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  calendarDate,
  type CalendarDate,
  MINUTE,
  type Moment,
  type PlannerDay,
  startOfDay,
} from '@/planner/day/day';
import type { DateContext } from '@/planner/tasks/wording';
import type { Locale } from '@/planner/text/format';
import type { SessionState } from '@/runtime/check-in/session';

import { useRuntime } from './runtime';

/** Draws again only when the chosen part changes, so that a keystroke touches one field. */
export function useSession<Part>(choose: (state: SessionState) => Part): Part {
  return useStore(useRuntime().session.state, choose);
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

export function useDateContext(): DateContext {
  const locale = useLocale();
  const today = useToday();
  return useMemo(() => ({ locale, today }), [locale, today]);
}

/** Gives the instant at which a planner's day begins. */
export function useDayStart(): (day: PlannerDay) => number {
  const zone = useZone();
  const hour = useSession((state) => state.moment.dayStartHour);
  return useCallback((day) => startOfDay(day, zone) + hour * 60 * MINUTE, [zone, hour]);
}

const dates = new WeakMap<Moment, CalendarDate>();

// Every row asks at every keystroke, and the moment only changes once a minute.
function dateAt(moment: Moment): CalendarDate {
  const date = dates.get(moment) ?? calendarDate(moment);
  dates.set(moment, date);
  return date;
}

/** The date that events go by. Late at night it is ahead of the planner's day. */
export function useCalendarDate(): CalendarDate {
  return useSession((state) => dateAt(state.moment));
}
