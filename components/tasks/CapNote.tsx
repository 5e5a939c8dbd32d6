import type { ReactNode } from 'react';

import { capNote } from '@/planner/tasks/task-rows';
import { Text } from '@/ui/Text';

export function CapNote({ total }: { total: number }): ReactNode {
  const note = capNote(total);
  return (
    note && (
      <Text kind="caption" tone="accent" style={{ paddingTop: 8, textAlign: 'center' }}>
        {note}
      </Text>
    )
  );
}
