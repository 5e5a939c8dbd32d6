import { INITIAL_VALUES } from '@/planner/tasks/fields';

let position = 0;

/** A task as screens see it. Its id is its title. */
export function task(title, fields) {
  return {
    ...INITIAL_VALUES,
    id: title,
    title,
    source: 'local',
    listId: 'local',
    listName: 'My list',
    parent: null,
    doneAt: null,
    deleted: false,
    hidden: false,
    position: ++position,
    ...fields,
  };
}

export const titlesOf = (tasks) => tasks.map(({ title }) => title);
