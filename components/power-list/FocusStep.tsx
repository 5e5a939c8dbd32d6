import { type ReactNode, useRef } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';

import { useCheckIn, useOpenPicksOnly } from '@/context/check-in';
import { useTasks } from '@/context/queries';
import { useShownCalendars } from '@/context/schedule';
import { tooFewTasksHint } from '@/planner/check-in/check-in';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { AddTaskField } from './AddTaskField';
import { DayNote } from './DayNote';
import { Slots } from './Slots';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';
import { Timeline } from '../calendar/Timeline';
import { Question } from '../layout/Question';
import { GUTTER } from '../layout/Screen';
import { ScreenToasts } from '../layout/ScreenToasts';
import { TaskPicker } from '../picker/TaskPicker';

/** `typing` starts in the search field. Without it, no keyboard rises over the list. */
export function FocusStep({ typing }: { typing: boolean }): ReactNode {
  const styles = useStyles();
  const { act, pick, addTasks, finish } = useCheckIn();
  const { wide, short } = useBreakpoints();
  const tasks = useTasks();
  const hasCalendar = useShownCalendars().length > 0;
  const search = useRef<TextInput>(null);
  useOpenPicksOnly(tasks);
  useStepFocus(() => typing && search.current?.focus());

  const twoColumns = wide && !short;
  const hint = tasks && tooFewTasksHint(tasks.length);
  const question = (
    <Question
      title="Choose your Focus 4"
      subtitle={twoColumns ? 'The four tasks that would make this a good day.' : undefined}
      compact={!twoColumns}
      takesFocus={!typing}
    />
  );
  return (
    <View style={twoColumns ? styles.columns : styles.column}>
      <View style={styles.picker}>
        <DayNote />
        {!short && question}
        <TaskPicker
          searchRef={search}
          tasks={tasks}
          onPick={pick}
          onUnpick={({ id }) => act({ kind: 'unpick', id })}
          onAdd={addTasks}
          onReturnWithoutQuery={finish}
          header={
            <>
              {short && question}
              <AddTaskField />
            </>
          }
          footer={
            <EmptyState
              icon="list"
              title="Your master list is empty"
              text="Add four tasks above, then pick them."
            />
          }
        />
        <ScreenToasts />
      </View>
      <View style={twoColumns ? styles.side : [styles.foot, short && styles.shortFoot]}>
        {twoColumns && (
          <ScrollView
            contentContainerStyle={styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            <Section title="Focus 4">
              <Slots />
            </Section>
            {hasCalendar && (
              <Section title="Schedule">
                <Timeline />
              </Section>
            )}
          </ScrollView>
        )}
        <StepFooter step={3} hint={hint} onPress={finish}>
          {!twoColumns && <Slots compact />}
        </StepFooter>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { ...COLUMN, flex: 1 },
  columns: { ...COLUMN, maxWidth: 1120, flex: 1, flexDirection: 'row', gap: 8 },
  picker: { flex: 3, gap: 12, paddingHorizontal: GUTTER },
  side: { flex: 2, maxWidth: 400, gap: 8, paddingRight: GUTTER, paddingBottom: 24 },
  sideContent: { gap: 24, padding: 3 },
  foot: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 16,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  shortFoot: { gap: 4, paddingTop: 2, paddingBottom: 6 },
}));
