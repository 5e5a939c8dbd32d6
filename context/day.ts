import { useStore } from 'zustand';

import type { LocalDate } from '@/planner/day';
import type { Locale } from '@/planner/format';

import type { DayState } from './check-in-session';
import { useServices } from './services';

/** Draws again only when the chosen part changes, so that a keystroke touches one field. */
export function useDay<Part>(choose: (state: DayState) => Part): Part {
  return useStore(useServices().session.state, choose);
}

export function useToday(): LocalDate {
  return useDay((state) => state.date);
}

export function useZone(): string {
  return useDay((state) => state.moment.zone);
}

export function useLocale(): Locale {
  return useServices().locale;
}
