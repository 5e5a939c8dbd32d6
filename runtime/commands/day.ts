// Changes to a finished check-in. Each names the day that the user saw, which may have ended since.
import { randomUUID } from 'expo-crypto';

import type { Lines } from '@/planner/check-in/check-in';
import {
  cardTitle,
  type FocusCard,
  focusIdsOf,
  isTicked,
  newCard,
  reordered,
  type Slot,
  slotRefusal,
  SLOTS,
} from '@/planner/check-in/focus';
import type { DayMoment, PlannerDay } from '@/planner/day/day';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import { isPutOff } from '@/planner/tasks/putting-off';
import type { TaskChanges } from '@/planner/tasks/task-form';
import type { Reader, Writer } from '@/storage/database';
import { followTasks } from '@/storage/day-record';
import { correctLines, readEntries, requireLive } from '@/storage/entries';
import {
  forgetSwappedOut,
  keepSwappedOut,
  readFocus,
  readSwappedOutRows,
  saveFocus,
} from '@/storage/focus';
import { readTasks } from '@/storage/tasks';

import { type Command, silently, together, withoutUndo } from './command';
import { recordAgain } from './inverses';
import * as tasks from './tasks';
import { tick } from './tick';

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

async function replaceCard(
  writer: Writer,
  date: PlannerDay,
  outgoing: FocusCard,
  incoming: FocusCard,
): Promise<void> {
  await saveFocus(writer, date, [{ ...incoming, slot: outgoing.slot }]);
  if (isTicked(outgoing))
    await keepSwappedOut(writer, date, [{ ...outgoing, taskId: outgoing.task.id }]);
}

/** Gives a card its place back from the task `incomingId`, in whichever slot that has by now. */
function unswap(date: PlannerDay, incomingId: string, card: FocusCard): Command {
  return silently(async (writer, moment) => {
    const cards = await readLiveFocus(writer, date, moment);
    const incoming = cards.find(({ task }) => task.id === incomingId);
    if (!incoming || focusIdsOf(cards).includes(card.task.id))
      throw new Refusal('That slot has changed since.');
    await replaceCard(writer, date, incoming, card);
    await forgetSwappedOut(writer, date, card.task.id);
    await followTasks(writer, date, [card.task.id]);
  });
}

export function swap({ date, slot }: SlotOfDay, taskId: string): Command {
  return {
    async run(writer, moment) {
      const [cards, [task], record] = await Promise.all([
        readLiveFocus(writer, date, moment),
        readTasks(writer, [taskId]),
        readSwappedOutRows(writer, date),
      ]);
      const outgoing = cards[slot - 1];
      if (!task || !outgoing) throw new Refusal(TASK_REMOVED);
      const refusal = slotRefusal(task, focusIdsOf(cards));
      if (refusal) throw new Refusal(refusal);
      // An open task that was finished here earlier today is one that its source has repeated.
      const repeated = record.some((row) => row.taskId === taskId);
      if (repeated) await forgetSwappedOut(writer, date, taskId);
      await replaceCard(writer, date, outgoing, {
        ...newCard(slot, task),
        repeated,
        doneAtEndOfDay: repeated,
      });
      const inverses = [unswap(date, taskId, outgoing)];
      if (repeated) inverses.push(recordAgain(date, record));
      const back = isPutOff(task, date) ? await tasks.bringBack(taskId).run(writer, moment) : {};
      if (back.inverse) inverses.push(back.inverse);
      return { report: { kind: 'slotted', task, slot }, inverse: together(...inverses) };
    },
  };
}

export function createInSlot(target: SlotOfDay, changes: TaskChanges): Command {
  const id = randomUUID();
  return together(withoutUndo(tasks.create(changes, id)), swap(target, id));
}

export function reorder(date: PlannerDay, from: Slot, to: Slot): Command {
  return {
    quiet: true,
    async run(writer, moment) {
      const cards = reordered(await readLiveFocus(writer, date, moment), from, to);
      const numbered = cards.map((card, index) => ({ ...card, slot: SLOTS[index] ?? card.slot }));
      await saveFocus(writer, date, numbered);
      const moved = cards[to - 1];
      return {
        report: moved && { kind: 'slotted', task: { title: cardTitle(moved) }, slot: to },
        inverse: reorder(date, to, from),
      };
    },
  };
}

/** A task that its source has repeated now stands for its next date, so only the card is ticked. */
function tickRepeated(date: PlannerDay, card: FocusCard, done: boolean): Command {
  return {
    async run(writer) {
      await saveFocus(writer, date, [{ ...card, doneAtEndOfDay: done }]);
      return {
        report: { kind: done ? 'done' : 'reopened', task: card.task },
        inverse: tickCard(date, card.task.id, !done),
      };
    },
  };
}

export function tickCard(date: PlannerDay, id: string, done: boolean): Command {
  return {
    tick: { id, done },
    quiet: true,
    async run(writer, moment) {
      const cards = await readLiveFocus(writer, date, moment);
      const repeated = cards.find((card) => card.task.id === id && card.repeated);
      if (!repeated) return tick(id, done).run(writer, moment);
      const card = tickRepeated(date, repeated, done);
      return (done ? card : together(card, tick(id, false))).run(writer, moment);
    },
  };
}

export function correct(date: PlannerDay, lines: Lines): Command {
  return {
    quiet: true,
    async run(writer, moment) {
      await readLiveFocus(writer, date, moment);
      const [entry] = await readEntries(writer, [date]);
      await correctLines(writer, date, lines);
      return { report: { kind: 'linesCorrected' }, inverse: entry && correct(date, entry.draft) };
    },
  };
}
