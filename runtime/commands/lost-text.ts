import type { LostText } from '@/planner/sources/lost-text';
import { restoreTask } from '@/planner/tasks/task-edits';
import { forgetLostText, keepLostText } from '@/storage/lost-text';
import { changeTask } from '@/storage/tasks';

import { type Command, silently, together, withoutUndo } from './command';
import { edit } from './tasks';

export function discard(lost: LostText): Command {
  return {
    async run(writer) {
      await forgetLostText(writer, lost.id);
      return {
        report: { kind: 'discarded', task: lost },
        inverse: silently((later) => keepLostText(later, [lost])),
      };
    },
  };
}

/** A task that has been deleted comes back, and goes to its source as a new one. */
function revive({ taskId, title, notes }: LostText): Command {
  return {
    async run(writer, moment) {
      await changeTask(writer, taskId, moment, (task) =>
        restoreTask(task, { ...task, title, notes, deleted: false }, moment.now),
      );
      return {};
    },
  };
}

export function putBack(lost: LostText): Command {
  const text = Object.fromEntries(lost.fields.map((field) => [field, lost[field]]));
  const change = together(discard(lost), revive(lost), edit(lost.taskId, text));
  // Undo could only offer the same choice again for a task that had been deleted.
  return lost.cause === 'deleted' ? withoutUndo(change) : change;
}
