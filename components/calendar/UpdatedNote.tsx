import type { ReactNode } from 'react';

import { useNoCalendar, useShownCalendars } from '@/context/schedule';
import { updatedAt } from '@/planner/calendar/calendar';
import { Text } from '@/ui/Text';

import { useEventWords } from './event-words';

export const NO_CALENDAR = {
  'none-linked': {
    title: 'No calendar yet',
    text: 'Link a calendar in Profile to see your events here.',
  },
  'not-read': {
    title: 'Your calendar has not loaded',
    text: 'Your events will show here after a sync. If they don’t, Profile says why.',
  },
  'all-off': {
    title: 'Every calendar is switched off',
    text: 'Switch a calendar on in Profile to see your events here.',
  },
};

/** How old the cached events are, or how to get some. */
export function UpdatedNote(): ReactNode {
  const missing = useNoCalendar();
  const { stamp } = useEventWords();
  const at = updatedAt(useShownCalendars());
  const text = missing ? NO_CALENDAR[missing].text : at !== null && `Updated ${stamp(at)}`;
  if (!text) return null;
  return (
    <Text kind="caption" tone="quiet">
      {text}
    </Text>
  );
}
