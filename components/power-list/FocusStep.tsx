import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';

import { useCheckIn, useOpenPicksOnly, useWithArriving } from '@/context/check-in';
import { useRuntime } from '@/context/runtime';
import { useToday } from '@/context/session';
import { useTasks, useTasksNow } from '@/context/tasks';
import { pickedIds, tooFewTasksHint } from '@/planner/check-in/check-in';
import { SLOTS } from '@/planner/check-in/focus';
import { countOffered, stillOffered } from '@/planner/check-in/offers';
import type { Section as TaskSection } from '@/planner/tasks/task-rows';
import { Section } from '@/ui/Stack';
import { focusAtEnd } from '@/ui/TextField/caret';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';
import { ToastDock } from '@/ui/Toast';
import { showToast } from '@/ui/Toast/toast-state';

import { Schedule } from '../calendar/Schedule';
import { Question } from '../layout/Question';
import { GUTTER } from '../layout/Screen';
import { ScreenUndo } from '../layout/ScreenToasts';
import { useChosenList } from '../tasks/ListChips';
import { ArrangeButton } from './ArrangeButton';
import { DayNote } from './DayNote';
import { FOCUS_HEADING, useFocusLayout } from './focus-layout';
import { FocusList } from './FocusList';
import { useReview } from './review';
import { ReviewActions, ReviewCard } from './ReviewCard';
import { Slots } from './Slots';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';

type Props = {
  /** Starts in the search field. Without it, no keyboard rises over the list. */
  typing: boolean;
  /** False while it is only laid out ahead, when it must not speak or take the focus. */
  shown: boolean;
  /** The section whose cards stand in the list's place. */
  reviewed: TaskSection | null;
  onReview(section: TaskSection | null): void;
};

export function FocusStep({ typing, shown, reviewed, onReview }: Props): ReactNode {
  const styles = useStyles();
  const checkIn = useCheckIn();
  const { state } = useRuntime().session;
  const { layout, headingInBar } = useFocusLayout();
  const { tight } = useBreakpoints();
  const today = useToday();
  const tasks = useWithArriving(useTasks());
  const tasksNow = useTasksNow();
  const [chosen, choose] = useChosenList();
  const search = useRef<TextInput>(null);
  const onTop = useIsFocused();
  useOpenPicksOnly(shown ? tasks : undefined);
  useStepFocus(() => typing && focusAtEnd(search.current), shown);

  const review = useReview(reviewed, tasks);
  const reviewEnded = reviewed !== null && review === null;
  useEffect(() => {
    if (reviewEnded) onReview(null);
  }, [reviewEnded, onReview]);
  const startReview = (section: TaskSection): void => {
    const picked = pickedIds(state.getState().draft);
    const unpicked = stillOffered(section.tasks, tasksNow(), today).filter(
      ({ id }) => !picked.includes(id),
    );
    if (unpicked.length > 0) onReview({ ...section, tasks: unpicked });
    else showToast('You have picked all of these.');
  };

  const finish = (): void => void checkIn.finish(chosen);
  const columns = layout === 'columns';
  const sideways = layout === 'sideways';
  const gutter = headingInBar ? styles.lowGutter : styles.gutter;
  const hint = tasks && tooFewTasksHint(countOffered(tasks, today, SLOTS.length));
  const toasts = shown && onTop && <ToastDock />;
  const actions = review && <ReviewActions review={review} />;
  const actionsScroll = layout === 'lowest';

  return (
    <View style={columns || sideways ? styles.columns : styles.column}>
      {/* Apart from the dock, which moves when a phone is turned. */}
      {shown && <ScreenUndo />}
      <View style={styles.main}>
        <View style={[styles.picker, gutter]}>
          {shown && <DayNote />}
          {!headingInBar && (columns || !review) && (
            <Question title={FOCUS_HEADING} compact={!columns} takesFocus={shown && !typing} />
          )}
          {review ? (
            <ReviewCard review={review}>{actionsScroll && actions}</ReviewCard>
          ) : (
            <FocusList
              tasks={tasks}
              chosen={chosen}
              onChoose={choose}
              covered={!onTop || !shown}
              searchRef={search}
              onReview={startReview}
              onFinish={finish}
            />
          )}
        </View>
        {!sideways && toasts}
        {review && !sideways && !actionsScroll && (
          <View style={[styles.actions, gutter]}>{actions}</View>
        )}
      </View>
      {columns || sideways ? (
        <View style={[styles.side, sideways && styles.lowSide]}>
          <ScrollView
            style={columns && styles.sideScroll}
            contentContainerStyle={columns && styles.sideContent}
            keyboardShouldPersistTaps="handled"
          >
            {columns ? (
              <>
                <Section title="Focus 4" action={<ArrangeButton />}>
                  <Slots shape="column" />
                </Section>
                <Schedule booked />
              </>
            ) : (
              (actions ?? <Slots shape="grid" />)
            )}
          </ScrollView>
          {sideways && toasts}
          {(columns || !review) && (
            <StepFooter
              step={3}
              hint={hint}
              onPress={finish}
              beside={sideways && <ArrangeButton iconOnly />}
            />
          )}
        </View>
      ) : (
        !review && (
          <View style={[styles.foot, gutter, headingInBar && styles.lowFoot]}>
            <StepFooter
              step={3}
              hint={hint}
              onPress={finish}
              low
              beside={<ArrangeButton iconOnly />}
            >
              {!tight && <Slots shape={headingInBar ? 'row' : 'grid'} />}
            </StepFooter>
          </View>
        )
      )}
    </View>
  );
}

const LOW_GUTTER = 10;

const useStyles = themedStyles((colors) => ({
  column: { ...COLUMN, maxWidth: scaled(COLUMN.maxWidth), flex: 1 },
  columns: { ...COLUMN, maxWidth: 1120, flex: 1, flexDirection: 'row' },
  main: { flex: 2.3 },
  picker: { flex: 1, gap: 12 },
  gutter: { paddingHorizontal: GUTTER },
  lowGutter: { paddingHorizontal: LOW_GUTTER },
  actions: { paddingBottom: 16 },
  side: { flex: 1, minWidth: scaled(230), gap: 8, paddingRight: GUTTER, paddingBottom: 16 },
  lowSide: { gap: 4, paddingRight: LOW_GUTTER, paddingBottom: 6 },
  // Wider than the column, since Arrange overhangs it and would be clipped.
  sideScroll: { marginHorizontal: -10 },
  sideContent: { gap: 28, paddingTop: 26, paddingHorizontal: 10 },
  foot: { gap: 8, paddingTop: 8, paddingBottom: 16, borderTopWidth: 1, borderColor: colors.border },
  lowFoot: { gap: 4, paddingTop: 4, paddingBottom: 6 },
}));
