import type { ReactNode } from 'react';

import { useLines } from '@/context/queries';
import { useSetting } from '@/context/settings';
import type { PlannerDay } from '@/planner/day/day';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { useSecondRender } from '@/ui/timing/second-render';

import { DayLines } from './DayLines';
import { FocusCards } from './FocusCards';
import { PastGratitude } from './PastGratitude';
import { useOpenLinesForm } from '../forms/open-lines-form';
import { DayNote } from '../power-list/DayNote';
import { SyncNotice } from '../sources/SyncNotice';

function Lines({ date }: { date: PlannerDay }): ReactNode {
  const lines = useLines(date);
  const openForm = useOpenLinesForm();
  const showPast = useSetting('showPastGratitude');
  if (!lines) return null;
  return (
    <>
      <DayLines
        lines={lines}
        action={
          <IconButton icon="pencil" label="Edit your lines" onPress={() => openForm(date, lines)} />
        }
      />
      {showPast && <PastGratitude today={date} />}
    </>
  );
}

/** What the check-in left for the day. The cards are drawn first. */
export function Morning({ date }: { date: PlannerDay }): ReactNode {
  const linesDue = useSecondRender();
  return (
    <Stack gap={20}>
      <DayNote />
      <SyncNotice of="anything" />
      <FocusCards date={date} />
      {linesDue && <Lines date={date} />}
    </Stack>
  );
}
