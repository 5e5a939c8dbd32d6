import { addDays } from '@/planner/day/day';

/** What Apple or Google holds for one person. Each stand-in is a different door to one of these. */
export class RemoteAccount {
  lists = new Map();
  tasks = new Map();
  calendars = new Map();
  events = [];
  now = () => Date.now();
  private serial = 0;
  private lastStamp = 0;

  /** No two changes share a time, as at the real providers. */
  stamp() {
    return (this.lastStamp = Math.max(this.lastStamp + 1, this.now()));
  }

  newId(kind) {
    return `${kind}-${++this.serial}`;
  }

  addList(name) {
    const id = this.newId('list');
    this.lists.set(id, { id, name });
    return id;
  }

  removeList(id) {
    this.lists.delete(id);
    for (const task of this.tasks.values()) if (task.listId === id) this.tasks.delete(task.id);
  }

  addTask(listId, fields) {
    const at = this.stamp();
    const task = {
      id: this.newId('task'),
      listId,
      notes: null,
      due: null,
      done: false,
      doneAt: fields.done ? at : null,
      createdAt: at,
      updatedAt: at,
      repeats: false,
      deleted: false,
      completions: 0,
      // Lower is nearer the top, among the tasks that have the same parent.
      rank: this.serial,
      ...fields,
    };
    this.tasks.set(task.id, task);
    return task;
  }

  edit(id, changes) {
    const task = this.tasks.get(id);
    const completing = changes.done && !task.done;
    Object.assign(task, { updatedAt: this.stamp() }, changes);
    if (completing) task.completions++;
    if (completing && task.repeats) Object.assign(task, { done: false, due: addDays(task.due, 1) });
    if (changes.deleted) for (const subtask of this.subtasksOf(id)) this.remove(subtask.id);
    task.doneAt = task.done ? (task.doneAt ?? task.updatedAt) : null;
    return task;
  }

  remove(id) {
    this.edit(id, { deleted: true });
  }

  moveToTop(id) {
    return this.edit(id, { rank: -++this.serial });
  }

  subtasksOf(id) {
    return this.live().filter(({ parentId }) => parentId === id);
  }

  live() {
    return [...this.tasks.values()].filter((task) => !task.deleted);
  }

  titled(title) {
    return this.live().find((task) => task.title === title);
  }

  /** A full iCloud resync: every list and task gets a new id. */
  reissueIds() {
    const lists = [...this.lists.values()];
    const tasks = this.live();
    this.lists.clear();
    this.tasks.clear();
    for (const list of lists) {
      const listId = this.addList(list.name);
      for (const task of tasks.filter((candidate) => candidate.listId === list.id)) {
        const id = this.newId('task');
        this.tasks.set(id, { ...task, id, listId });
      }
    }
  }

  addCalendar(name, color = '#3E63DD') {
    const id = `${this.newId('calendar')}#@group`;
    this.calendars.set(id, { id, name, color });
    return id;
  }

  addEvent(calendarId, title, time, location = null) {
    const event = { id: this.newId('event'), calendarId, title, location, time };
    this.events.push(event);
    return event;
  }

  eventsBetween(calendarId, from, to) {
    return this.events.filter(({ calendarId: id, time }) => {
      const start = time.allDay ? Date.parse(time.first) : time.start;
      const end = time.allDay ? Date.parse(addDays(time.last, 1)) : time.end;
      return id === calendarId && end >= from && start < to;
    });
  }
}
