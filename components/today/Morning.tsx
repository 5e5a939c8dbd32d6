import type { ReactNode } from 'react';

import { useLines } from '@/context/queries';
import { useSetting } from '@/context/settings';
import type { PlannerDay } from '@/planner/day/day';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';

import { useOpenLinesForm } from '../forms/open-lines-form';
import { DayNote } from '../power-list/DayNote';
import { SyncNotice } from '../sources/SyncNotice';
import { DayLines } from './DayLines';
import { FocusCards } from './FocusCards';
import { PastGratitude } from './PastGratitude';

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

/** What the check-in left for the day.  */
export function Morning({ date }: { date: PlannerDay }): ReactNode {
  return (
    <Stack gap={24}>
      <DayNote />
      <SyncNotice of="anything" />
      <FocusCards date={date} />
      <Lines date={date} />
    </Stack>
  );
}
