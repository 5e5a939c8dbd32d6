import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLastCheckIn } from '@/context/queries';
import { useDateContext } from '@/context/session';
import { carriedSince } from '@/planner/check-in/offers';
import { SOURCE_NAMES, type Task } from '@/planner/tasks/task';
import { taskWords } from '@/planner/tasks/wording';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FILL, ROW } from '@/ui/theme/shapes';

import { NoteLinks } from '../tasks/NoteLinks';
import { SOURCE_ICONS } from '../tasks/row-look';

/** Where a task is, its dates and its notes. */
export function TaskFacts({ task }: { task: Task }): ReactNode {
  const dates = useDateContext();
  const words = taskWords(task, dates);
  const facts = [
    task.source !== 'local' && SOURCE_NAMES[task.source],
    task.listName,
    words.parent,
    task.done && 'Done',
    ...words.dates,
    carriedSince(task, useLastCheckIn(), dates),
  ];
  return (
    <Stack>
      <View style={styles.facts}>
        <Icon name={SOURCE_ICONS[task.source]} size={16} tone="quiet" />
        <Text kind="caption" tone="quiet" style={FILL}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {task.notes !== null && (
        <>
          <Text selectable>{task.notes}</Text>
          <NoteLinks notes={task.notes} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ facts: { ...ROW, gap: 6 } });
