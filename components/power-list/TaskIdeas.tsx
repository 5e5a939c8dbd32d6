import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFinishedTasks } from '@/context/tasks';
import { type Idea, taskIdeas } from '@/planner/check-in/ideas';
import type { Task } from '@/planner/tasks/task';
import { Chip } from '@/ui/Button';
import { Cluster, Section, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

type Props = { tasks: readonly Task[]; onTake(title: string): void };

/** Nobody should have to invent tasks to get in. A tap adds one and picks it, and its chip stays where it is. */
export function TaskIdeas({ tasks, onTake }: Props): ReactNode {
  const [open] = useState(() => tasks.filter(({ done }) => !done));
  const finished = useFinishedTasks(true, 20);
  const [ideas, setIdeas] = useState<Idea[] | null>(null);
  if (finished && !ideas) setIdeas(taskIdeas(open, finished));
  if (!ideas) return null;

  const chips = (title: string, again: boolean): ReactNode => {
    const offered = ideas.filter((idea) => idea.again === again);
    return (
      offered.length > 0 && (
        <Section title={title}>
          <Cluster>
            {offered.map((idea) => {
              const taken = tasks.some((task) => !task.done && task.title === idea.title);
              return (
                <Chip
                  key={idea.title}
                  text={idea.title}
                  icon={taken ? 'check' : 'plus'}
                  disabled={taken}
                  onPress={() => onTake(idea.title)}
                />
              );
            })}
          </Cluster>
        </Section>
      )
    );
  };

  return (
    <Stack gap={20} style={styles.ideas}>
      {open.length === 0 && (
        <Text tone="quiet">Add your own above, paste a list, or start with one of these.</Text>
      )}
      {chips('Do again', true)}
      {chips('Small good things', false)}
    </Stack>
  );
}

const styles = StyleSheet.create({ ideas: { paddingVertical: 14, paddingHorizontal: 12 } });
