import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { type Command, taskCommands, useCommands } from '@/context/commands';
import { useLocale, useSession, useToday } from '@/context/session';
import { addDays } from '@/planner/day/day';
import { SOURCE_NAMES, type Task } from '@/planner/tasks/task';
import { formatDate } from '@/planner/text/format';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/theme/shapes';
import { Tile } from '@/ui/Tile';

import { useDeleteTask } from '../forms/delete-task';
import { useOpenTaskForm } from '../forms/open-task-form';
import { SOURCE_ICONS, useTaskWords } from '../tasks/TaskText';

type Props = {
  task: Task;
  /** The tasks that were put off this morning, which "Pick these" passes over. */
  putOff: Set<string>;
};

/** Dealing with a task on the spot, without leaving the check-in. */
export function TaskOptions({ task, putOff }: Props): ReactNode {
  const { close } = useSheets();
  const { perform } = useCommands();
  const { act } = useCheckIn();
  const openForm = useOpenTaskForm();
  const deleteTask = useDeleteTask();
  const words = useTaskWords(task);
  const today = useToday();
  const slot = useSession(({ draft }) => draft.picks.findIndex((pick) => pick?.id === task.id) + 1);
  const locale = useLocale();
  const pickAgain = (): void => void (slot > 0 && act({ kind: 'pick', task, slot }));

  /** A task that is done or put off is not one of today's four. Undo gives it its place back. */
  async function setAside(command: Command): Promise<void> {
    const takeBack = (): void => {
      putOff.delete(task.id);
      pickAgain();
    };
    close();
    if (slot > 0) act({ kind: 'unpick', id: task.id });
    if (!(await perform(command, takeBack))) takeBack();
  }

  const inDays = (days: number): { detail: string; onPress(): void } => {
    const due = addDays(today, days);
    return {
      detail: formatDate(locale, due, 'short', due),
      onPress() {
        putOff.add(task.id);
        void setAside(taskCommands.postpone(task.id, due));
      },
    };
  };

  return (
    <Sheet title={words.title}>
      <View style={styles.facts}>
        <Icon name={SOURCE_ICONS[task.source]} size={18} />
        <Text tone="accent" style={styles.text}>
          {[SOURCE_NAMES[task.source], words.list, words.parent, task.done ? 'Done' : words.due]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {task.notes !== null && (
        <Card>
          <Text selectable>{task.notes}</Text>
        </Card>
      )}
      <Cluster gap={6} style={styles.tiles}>
        {task.done ? (
          <Tile
            text="Reopen"
            icon="undo"
            onPress={() => setAside(taskCommands.tick(task.id, false))}
          />
        ) : (
          <>
            <Tile
              text="Already done"
              icon="checkCircle"
              onPress={() => setAside(taskCommands.tick(task.id, true))}
            />
            <Tile text="Tomorrow" icon="tomorrow" {...inDays(1)} />
            <Tile text="Next week" icon="calendar" {...inDays(7)} />
          </>
        )}
        <Tile text="Edit" icon="pencil" onPress={() => openForm(task)} />
        <Tile text="Delete" icon="trash" danger onPress={() => deleteTask(task, pickAgain)} />
      </Cluster>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { ...ROW, gap: 8 },
  text: { flex: 1 },
  tiles: { alignItems: 'stretch' },
});
