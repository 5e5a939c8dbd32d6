import { useState } from 'react';

import { type Suggestion, suggestionsFor } from '@/planner/check-in/suggestions';
import type { Moment, PlannerDay } from '@/planner/day/day';

import { useEvents } from './queries';
import { useRuntime } from './runtime';
import { useToday } from './session';

/** Step 2's chips. Once shown, each keeps its place, and what a sync brings goes after them. */
export function useSuggestions(): Suggestion[] {
  const { state } = useRuntime().session;
  const today = useToday();
  const events = useEvents();
  const opening = (): { today: PlannerDay; moment: Moment; chips: Suggestion[] } => ({
    today,
    moment: state.getState().moment,
    chips: [],
  });
  const [shown, setShown] = useState(opening);
  const added = (events ? suggestionsFor(shown.today, events, shown.moment) : []).filter(
    ({ text }) => !shown.chips.some((chip) => chip.text === text),
  );
  if (shown.today !== today) setShown(opening);
  else if (added.length > 0) setShown({ ...shown, chips: [...shown.chips, ...added] });
  return shown.chips;
}
