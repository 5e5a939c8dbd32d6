import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useRef, useState } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';

import { useCheckIn, useOpenPicksOnly } from '@/context/check-in';
import { useRuntime } from '@/context/runtime';
import { useShownCalendars } from '@/context/schedule';
import { useSession } from '@/context/session';
import { tooFewTasksHint } from '@/planner/check-in/check-in';
import type { Section as TaskSection } from '@/planner/tasks/task-rows';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Section } from '@/ui/Stack';
import { COLUMN } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';
import { usePainted } from '@/ui/timing/painted';

import { ScheduleLine } from '../calendar/ScheduleLine';
import { Timeline } from '../calendar/Timeline';
import { Question } from '../layout/Question';
import { GUTTER } from '../layout/Screen';
import { ScreenToasts } from '../layout/ScreenToasts';
import { TaskPicker } from '../picker/TaskPicker';
import { SyncNotice } from '../sources/SyncNotice';
import { AddTaskField } from './AddTaskField';
import { ArrangeButton } from './ArrangeButton';
import { DayNote } from './DayNote';
import { FOCUS_HEADING, useFocusLayout } from './focus-layout';
import { useOfferedTasks } from './offered-tasks';
import { Slots } from './Slots';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';
import { TaskIdeas } from './TaskIdeas';
import { TaskOptions } from './TaskOptions';

/** Under the slots, and a frame after the rows, which should not wait for it. */
const Schedule = memo(function Schedule(): ReactNode {
  const hasCalendar = useShownCalendars().length > 0;
  return (
    usePainted() &&
    hasCalendar && (
      <Section title="Schedule">
        <Timeline />
      </Section>
    )
  );
});

type Props = {
  /** Starts in the search field. Without it, no keyboard rises over the list. */
  typing: boolean;
  /** False while it is only laid out ahead, when it must not speak or take the focus. */
  shown: boolean;
};

export function FocusStep({ typing, shown }: Props): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const { act, pick, addAndPick, finish } = useCheckIn();
  const { layout, headingInBar } = useFocusLayout();
  const { open, offered } = useOfferedTasks();
  const adding = useSession(({ draft }) => draft.newTask !== '');
  const hasCalendar = useShownCalendars().length > 0;
  const search = useRef<TextInput>(null);
  const onTop = useIsFocused();
  useOpenPicksOnly(shown ? open : undefined);
  useStepFocus(() => typing && search.current?.focus(), shown);

  const [putOff] = useState(() => new Set<string>());
  const { session } = useRuntime();
  // A section's rows stay put, so it may still name tasks that have since closed.
  const pickAll = ({ kind, tasks }: TaskSection): void => {
    const current = new Map(open?.map((task) => [task.id, task]));
    // Added tasks are listed newest first, and picked as they were typed.
    const ids =
      kind === 'added' ? [...session.state.getState().justAdded] : tasks.map(({ id }) => id);
    const wanted = ids.filter((id) => !putOff.has(id));
    act({ kind: 'pickAll', tasks: wanted.flatMap((id) => current.get(id) ?? []) });
  };

  const columns = layout === 'columns';
  const room = layout === 'low' || layout === 'lowest' ? layout : undefined;
  const hint = open && tooFewTasksHint(open.length);
  const question = !headingInBar && (
    <Question
      title={FOCUS_HEADING}
      subtitle={columns ? 'The four tasks that would make this a good day.' : undefined}
      compact={!columns}
      takesFocus={shown && !typing}
    />
  );
  return (
    <View style={columns ? styles.columns : styles.column}>
      <View style={styles.main}>
        <View style={[styles.picker, room && styles.lowPicker]}>
          {shown && <DayNote />}
          {!room && question}
          <TaskPicker
            searchRef={search}
            tasks={offered}
            covered={!onTop || !shown}
            room={room}
            onPick={pick}
            onUnpick={({ id }) => act({ kind: 'unpick', id })}
            onPickAll={pickAll}
            onOptions={(task) => sheets.open(<TaskOptions task={task} putOff={putOff} />)}
            onAdd={(title) => {
              void addAndPick(title);
              return true;
            }}
            onReturnWithoutQuery={finish}
            beside={<AddTaskField />}
            besideInUse={adding}
            header={
              <>
                {room && question}
                <SyncNotice of="tasks" />
                {layout === 'stacked' && <ScheduleLine />}
              </>
            }
            beforeChips={room && hasCalendar && <ScheduleLine />}
            footer={open && <TaskIdeas open={open} />}
          />
        </View>
        {shown && <ScreenToasts />}
      </View>
      <View style={columns ? styles.side : [styles.foot, room && styles.lowFoot]}>
        {columns && (
          <ScrollView
            contentContainerStyle={styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            <Section title="Focus 4">
              <Slots shape="column" tasks={open} />
            </Section>
            {shown && <Schedule />}
          </ScrollView>
        )}
        <StepFooter step={3} hint={hint} onPress={finish} beside={room && <ArrangeButton />}>
          {!columns && <Slots shape={room ? 'row' : 'grid'} tasks={open} />}
        </StepFooter>
      </View>
    </View>
  );
}

const LOW_GUTTER = 10;

const useStyles = themedStyles((colors) => ({
  column: { ...COLUMN, maxWidth: scaled(COLUMN.maxWidth), flex: 1 },
  columns: { ...COLUMN, maxWidth: 1120, flex: 1, flexDirection: 'row', gap: 8 },
  main: { flex: 3 },
  picker: { flex: 1, gap: 12, paddingHorizontal: GUTTER },
  lowPicker: { gap: 0, paddingHorizontal: LOW_GUTTER },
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
  lowFoot: { gap: 4, paddingHorizontal: LOW_GUTTER, paddingTop: 4, paddingBottom: 6 },
}));
