import type { ReactNode } from 'react';

import { useShownCalendars } from '@/context/schedule';
import { updatedAt } from '@/planner/calendar/calendar';
import { Text } from '@/ui/Text';

import { useEventWords } from './event-words';

/** How old the cached events are, or how to get some. */
export function UpdatedNote(): ReactNode {
  const calendars = useShownCalendars();
  const { stamp } = useEventWords();
  const at = updatedAt(calendars);
  if (at === null && calendars.length > 0) return null;
  return (
    <Text kind="caption" tone="accent">
      {at === null ? 'Link a calendar in Profile to see your events here.' : `Updated ${stamp(at)}`}
    </Text>
  );
}
