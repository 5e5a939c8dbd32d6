import { type ReactNode, type RefObject, useState } from 'react';
import type { TextInput } from 'react-native';

import { useCheckInAdder } from '@/context/adding';
import { useOpenLists } from '@/context/queries';
import { useShownCalendars } from '@/context/schedule';
import { useSession, useToday } from '@/context/session';
import { SLOTS } from '@/planner/check-in/focus';
import { countOffered } from '@/planner/check-in/offers';
import { MY_LIST } from '@/planner/tasks/lists';
import type { Task, TaskList } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { ScheduleLine } from '../calendar/ScheduleLine';
import { TaskPicker } from '../picker/TaskPicker';
import { SyncNotice } from '../sources/SyncNotice';
import { AddTaskField } from '../tasks/AddTaskField';
import { ListChips } from '../tasks/ListChips';
import { useFocusLayout } from './focus-layout';
import { usePicking } from './picks';
import { TaskIdeas } from './TaskIdeas';
import { TaskOptions } from './TaskOptions';

type Props = {
  tasks: readonly Task[] | undefined;
  chosen: TaskList | undefined;
  onChoose(listId: string | null): void;
  covered: boolean;
  searchRef: RefObject<TextInput | null>;
  onReview(section: Section): void;
  onFinish(): void;
};

/** Step 3's picker, with the chips and "Add task" as its first rows. */
export function FocusList({
  tasks,
  chosen,
  onChoose,
  covered,
  searchRef,
  onReview,
  onFinish,
}: Props): ReactNode {
  const sheets = useSheets();
  const adder = useCheckInAdder();
  const { pick, unpick, pickTop } = usePicking();
  const { layout } = useFocusLayout();
  const { narrow } = useBreakpoints();
  const today = useToday();
  const hasCalendar = useShownCalendars().length > 0;

  // An idea's task joins below the chips, which would otherwise move. Any other goes on top.
  const [ideasTaken, setIdeasTaken] = useState(0);
  const revision = useSession(({ draft }) => draft.added.length) - ideasTaken;
  const tooFew = tasks !== undefined && countOffered(tasks, today, SLOTS.length) < SLOTS.length;
  const visit = `${covered} ${revision}`;
  const [ideasFor, setIdeasFor] = useState<string | null>(null);
  if (tooFew && ideasFor !== visit) setIdeasFor(visit);

  const hasChips = useOpenLists().length > 1;
  const schedule = hasCalendar && <ScheduleLine />;
  const pickThese = { text: 'Pick these', onPress: pickTop };
  const goThrough = { text: 'Go through them', onPress: onReview };
  const small = layout !== 'columns' && layout !== 'stacked';
  return (
    <TaskPicker
      searchRef={searchRef}
      tasks={tasks}
      chosen={chosen}
      revision={revision}
      covered={covered}
      oneLine={layout === 'columns'}
      packed={small}
      actions={{
        added: [pickThese],
        unfinished: [{ ...goThrough, icon: narrow || small ? 'cards' : undefined }, pickThese],
        forToday: [pickThese],
        overdue: [goThrough],
      }}
      onPick={pick}
      onUnpick={unpick}
      onOptions={(task) => sheets.open(<TaskOptions task={task} />)}
      onAdd={(title, list, notes) => {
        adder.addAndPick(title, list, notes);
        return true;
      }}
      onReturnWithoutQuery={onFinish}
      besideSearch={
        layout === 'lower' &&
        (hasChips || hasCalendar) && (
          <ListChips chosen={chosen} onChoose={onChoose} after={schedule} />
        )
      }
      header={
        <>
          <SyncNotice of="tasks" />
          {layout === 'stacked' && <ScheduleLine />}
          {layout !== 'lower' && (layout !== 'lowest' || chosen) && (
            <ListChips chosen={chosen} onChoose={onChoose} before={small && schedule} />
          )}
          <AddTaskField adder={adder} list={chosen} roomy={!narrow && !small} />
        </>
      }
      footer={
        tasks &&
        ideasFor === visit && (
          <TaskIdeas
            key={visit}
            tasks={tasks}
            onTake={(title) => {
              setIdeasTaken((count) => count + 1);
              adder.addAndPick(title, chosen ?? MY_LIST);
            }}
          />
        )
      }
    />
  );
}
