import { readCurrentTasks } from '@/storage/tasks';

/** Every open task, or every done one, of the lists that are switched on, top first. */
export async function readListedTasks(reader, done) {
  return (await readCurrentTasks(reader, 0)).filter((task) => task.done === done);
}
