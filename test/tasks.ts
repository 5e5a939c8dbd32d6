let position = 0;

/** A task as screens see it. Its id is its title. */
export function task(title, fields) {
  return {
    id: title,
    title,
    notes: null,
    due: null,
    done: false,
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
