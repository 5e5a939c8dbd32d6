import { useState } from 'react';

import { type Command, taskCommands, useCommands } from '@/context/commands';
import { useToday } from '@/context/session';
import { stillOffered } from '@/planner/check-in/offers';
import type { Until } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';

import { usePicking } from './picks';

export type Review = {
  title: string;
  task: Task;
  /** Where the card stands among the section's, from 1. */
  place: number;
  total: number;
  /** Each moves on to the next card, and its Undo comes back to this one. */
  run(command: Command): void;
  pick(): void;
  leave(): void;
  putRestOff(until: Until): void;
};

/** Goes through a section one card at a time. Null without a section, and after its last card. */
export function useReview(
  section: Section | null,
  tasks: readonly Task[] | undefined,
): Review | null {
  const { perform, offerUndo } = useCommands();
  const { pick, unpick } = usePicking();
  const today = useToday();
  const [progress, setProgress] = useState<{ of: Section | null; passed: string[] }>({
    of: null,
    passed: [],
  });
  if (!section || !tasks) return null;

  const passed = progress.of === section ? progress.passed : [];
  const ahead = section.tasks.filter(({ id }) => !passed.includes(id));
  const [task] = stillOffered(ahead, tasks, today, 1);
  if (!task) return null;

  const moveOn = (): void => setProgress({ of: section, passed: [...passed, task.id] });
  const comeBack = (): void =>
    setProgress((now) => ({ ...now, passed: now.passed.filter((id) => id !== task.id) }));

  return {
    title: section.title,
    task,
    place: section.tasks.findIndex(({ id }) => id === task.id) + 1,
    total: section.tasks.length,
    run(command) {
      moveOn();
      void perform(command, comeBack).then((worked) => worked || comeBack());
    },
    pick() {
      if (!pick(task)) return;
      moveOn();
      offerUndo({
        report: { kind: 'picked', task },
        undo() {
          unpick(task);
          comeBack();
        },
      });
    },
    leave() {
      moveOn();
      offerUndo({ report: { kind: 'left', task }, undo: comeBack });
    },
    putRestOff: (until) =>
      perform(
        taskCommands.putOff(
          stillOffered(ahead, tasks, today).map(({ id }) => id),
          until,
        ),
      ),
  };
}
