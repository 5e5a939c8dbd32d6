import type { ReactNode } from 'react';

import { useLocale, useToday } from '@/context/session';
import type { LostText } from '@/planner/sources/lost-text';
import type { SyncedField } from '@/planner/tasks/fields';
import { formatDate } from '@/planner/text/format';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** One field of an edit that was set aside. */
export function LostField({ lost, field }: { lost: LostText; field: SyncedField }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const [label, value] = {
    title: ['Your title', lost.title],
    notes: ['Your notes', lost.notes],
    due: ['Your due date', lost.due && formatDate(locale, lost.due, 'long', today)],
    done: ['You marked it', lost.done ? 'Done' : 'Not done'],
  }[field];
  return (
    <Stack gap={2}>
      <Text kind="label" tone="quiet">
        {label}
      </Text>
      <Text selectable>{value || 'None'}</Text>
    </Stack>
  );
}
