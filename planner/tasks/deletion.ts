import { counted, formatCount } from '../text/format';
import { quoted, SOURCE_NAMES, type Task } from './task';

const NAMED_SUBTASKS = 10;

/** What the user is asked to agree to. A source deletes a task's subtasks along with it. */
export function deletionText(task: Task, subtasks: readonly Task[]): string {
  const place = task.source === 'local' ? '' : ` here and in ${SOURCE_NAMES[task.source]}`;
  const sentence = `${quoted(task)} will be deleted${place}`;
  if (subtasks.length === 0) return `${sentence}.`;
  const names = subtasks
    .slice(0, NAMED_SUBTASKS)
    .map((subtask) => `${quoted(subtask)}${subtask.done ? ' (done)' : ''}`);
  const others = subtasks.length - names.length;
  const rest = others > 0 ? ` and ${formatCount(others)} more` : '';
  return `${sentence}, along with its ${counted(subtasks.length, 'subtask')}: ${names.join(', ')}${rest}.`;
}
