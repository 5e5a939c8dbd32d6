import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useRecentlyDone } from '@/context/recently-done';
import { type Idea, taskIdeas } from '@/planner/check-in/offers';
import type { Task } from '@/planner/tasks/task';
import { Chip } from '@/ui/Button';
import { Cluster, Section, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function Ideas({ title, ideas }: { title: string; ideas: readonly Idea[] }): ReactNode {
  const { addAndPick } = useCheckIn();
  return (
    ideas.length > 0 && (
      <Section title={title}>
        <Cluster>
          {ideas.map((idea) => (
            <Chip
              key={idea.title}
              text={idea.title}
              icon="plus"
              onPress={() => addAndPick(idea.title)}
            />
          ))}
        </Cluster>
      </Section>
    )
  );
}

/** Nobody should have to invent tasks to get in. A tap adds one and picks it. */
export function TaskIdeas({ open }: { open: readonly Task[] }): ReactNode {
  const ideas = taskIdeas(open, useRecentlyDone().all);
  return (
    ideas.length > 0 && (
      <Stack gap={20} style={styles.ideas}>
        {open.length === 0 && (
          <Stack gap={0}>
            <Text kind="strong" tone="accent">
              Your master list is empty
            </Text>
            <Text tone="accent">Add your own above, paste a list, or start with one of these.</Text>
          </Stack>
        )}
        <Ideas title="Do again" ideas={ideas.filter(({ again }) => again)} />
        <Ideas title="Small good things" ideas={ideas.filter(({ again }) => !again)} />
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ ideas: { paddingTop: 14, paddingHorizontal: 12 } });
