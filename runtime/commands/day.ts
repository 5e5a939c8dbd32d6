// Changes to a finished check-in. Each names the day that the user saw, which may have ended since.
import { randomUUID } from 'expo-crypto';

import type { Lines } from '@/planner/check-in/check-in';
import {
  type FocusCard,
  focusIdsOf,
  isTicked,
  newCard,
  reordered,
  type Slot,
  slotRefusal,
  SLOTS,
} from '@/planner/check-in/focus';
import { type DayMoment, type PlannerDay } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { TaskChanges } from '@/planner/tasks/task-form';
import type { Reader } from '@/storage/database';
import { followTasks } from '@/storage/day-record';
import { correctLines, requireLive } from '@/storage/entries';
import {
  forgetSwappedOut,
  keepSwappedOut,
  readFocus,
  saveFocus,
  wasSwappedOut,
} from '@/storage/focus';
import { readTasks } from '@/storage/tasks';

import { type Command, forKeeps, together } from './command';
import * as tasks from './tasks';

export type SlotOfDay = { date: PlannerDay; slot: Slot };

async function readLiveFocus(
  reader: Reader,
  date: PlannerDay,
  moment: DayMoment,
): Promise<FocusCard[]> {
  requireLive(date, moment);
  const cards = await readFocus(reader, date);
  if (cards.length === 0) throw new Refusal('Finish today’s check-in first.');
  return cards;
}

/** Puts a card in the place of the task `outgoingId`, in whichever slot that has by now. */
function exchange(date: PlannerDay, outgoingId: string, incoming: FocusCard): Command {
  return {
    async run(writer, moment) {
      const cards = await readLiveFocus(writer, date, moment);
      const outgoing = cards.find(({ task }) => task.id === outgoingId);
      if (!outgoing) throw new Refusal('That slot has changed since.');
      const { slot } = outgoing;
      const next = cards.map((card) => (card === outgoing ? { ...incoming, slot } : card));
      await saveFocus(writer, date, next);
      await forgetSwappedOut(writer, date, incoming.task.id);
      if (isTicked(outgoing)) await keepSwappedOut(writer, date, outgoing);
      await followTasks(writer, date);
      return {
        deed: { kind: 'swapped', task: incoming.task, slot },
        inverse: exchange(date, incoming.task.id, outgoing),
      };
    },
  };
}

export function swap({ date, slot }: SlotOfDay, taskId: string): Command {
  return {
    async run(writer, moment) {
      const focusIds = focusIdsOf(await readLiveFocus(writer, date, moment));
      const [task] = await readTasks(writer, [taskId]);
      if (!task) throw new Refusal(TASK_REMOVED);
      const refusal = slotRefusal(task, focusIds);
      if (refusal) throw new Refusal(refusal);
      // An open task that was finished here earlier today is one that its source has repeated.
      const repeated = await wasSwappedOut(writer, date, taskId);
      const card = { ...newCard(slot, task), repeated, doneAtEndOfDay: repeated };
      return exchange(date, focusIds[slot - 1] ?? '', card).run(writer, moment);
    },
  };
}

export function createInSlot(target: SlotOfDay, title: string): Command {
  const id = randomUUID();
  return together(forKeeps(tasks.create({ title }, id)), swap(target, id));
}

export function editIntoSlot(target: SlotOfDay, id: string, changes: TaskChanges): Command {
  return together(forKeeps(tasks.edit(id, changes)), swap(target, id));
}

export function reorder(date: PlannerDay, from: Slot, to: Slot): Command {
  return {
    async run(writer, moment) {
      const cards = reordered(await readLiveFocus(writer, date, moment), from, to);
      const numbered = cards.map((card, index) => ({ ...card, slot: SLOTS[index] ?? card.slot }));
      await saveFocus(writer, date, numbered);
      return { inverse: reorder(date, to, from) };
    },
  };
}

/** The card stays in sight, so there is nothing to tell. */
export function tickCard(date: PlannerDay, id: string, done: boolean): Command {
  return {
    tick: { id, done },
    async run(writer, moment) {
      const cards = await readLiveFocus(writer, date, moment);
      // A repeated task now stands for its next date, which this card must not touch.
      const repeated = cards.find((card) => card.task.id === id && card.repeated);
      if (repeated) {
        const next = cards.map((card) =>
          card === repeated ? { ...card, doneAtEndOfDay: done } : card,
        );
        await saveFocus(writer, date, next);
      }
      if (!repeated || !done) await tasks.tick(id, done).run(writer, moment);
      return { inverse: tickCard(date, id, !done) };
    },
  };
}

export function correct(date: PlannerDay, lines: Lines): Command {
  return {
    async run(writer, moment) {
      await readLiveFocus(writer, date, moment);
      await correctLines(writer, date, lines);
      return {};
    },
  };
}
