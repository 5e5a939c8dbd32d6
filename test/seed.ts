import { BLANK_DRAFT } from '@/planner/check-in/check-in';
import { addDays } from '@/planner/day/day';
import { MIGRATIONS } from '@/storage/migrations';

function literal(value) {
  if (value === null || value === undefined) return 'NULL';
  if (typeof value === 'object') return literal(JSON.stringify(value));
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(Number(value));
}

export function insertSql(table, rows) {
  if (rows.length === 0) return '';
  // A column that no row has is left out, since an earlier format may lack it.
  const names = Object.keys(rows[0]).filter((name) => rows.some((row) => row[name] !== undefined));
  const values = rows.map((row) => `(${names.map((name) => literal(row[name])).join()})`);
  return `INSERT INTO ${table} (${names.join()}) VALUES ${values.join()};`;
}

export const TODAY = '2027-03-10';
export const MORNING = Date.parse(`${TODAY}T07:30:00Z`);
export const FOUR = ['Water the ferns', 'Send the invoice', 'Call the bank', 'Plan the trip'];
export const SIX = [...FOUR, 'Mend the gate', 'Order ink'];
export const FINISHED_DAY = { tasks: SIX, days: [{ date: TODAY, focus: FOUR }] };

export const LINES = {
  grateful1: 'A slow breakfast',
  grateful2: 'Rain on the skylight',
  grateful3: 'The bus that waited',
  excitement: 'Swimming after work',
};

/**
 * SQL that fills a migrated database. Tasks are given top first, as titles or as objects, and a
 * task's id is its title unless it has one. A day's `focus` names task ids.
 */
export function seedSql({ lists = [], tasks = [], days = [], events = [], today = TODAY }) {
  const sourceOf = (listId) => lists.find(({ id }) => id === listId)?.source ?? 'local';
  const rows = tasks
    .map((task) => (typeof task === 'string' ? { title: task } : task))
    .map(
      ({
        title,
        id = title,
        listId = 'local',
        notes,
        due,
        done = false,
        putOff,
        repeat,
        addedAt,
      }) => ({
        id,
        putOff,
        repeat,
        addedAt,
        title,
        notes,
        due,
        done,
        doneAt: done ? 1 : null,
        source: sourceOf(listId),
        externalId: sourceOf(listId) === 'local' ? null : id,
        listId,
        localUpdatedAt: 1,
      }),
    );
  const titles = new Map(rows.map(({ id, title }) => [id, title]));
  const calendar = events.length > 0 && {
    id: 'calendar',
    source: 'google',
    externalId: 'calendar',
    name: 'Personal',
    color: '#3E63DD',
    fetched: JSON.stringify({
      first: addDays(today, -7),
      last: addDays(today, 35),
      at: Date.parse(`${today}T05:00:00Z`),
    }),
  };
  return [
    insertSql(
      'task_lists',
      lists.map(({ id, source, name = id, enabled = true }) => ({
        id,
        source,
        externalId: source === 'local' ? null : id,
        name,
        enabled,
      })),
    ),
    insertSql('tasks', rows.reverse()),
    insertSql(
      'day_entries',
      days.map(({ date, lines = LINES }) => ({ date, ...lines })),
    ),
    insertSql(
      'focus_snapshots',
      days.flatMap(({ date, focus = [], done = [] }) =>
        focus.map((taskId, index) => ({
          date,
          slot: index + 1,
          taskId,
          titleAtSelection: titles.get(taskId),
          doneAtEndOfDay: done.includes(taskId),
        })),
      ),
    ),
    `UPDATE day_entries SET status = 'complete', completedAt = 1
     WHERE date IN (SELECT date FROM focus_snapshots);`,
    insertSql('calendar_sources', calendar ? [calendar] : []),
    insertSql(
      'event_cache',
      events.map(({ title, location, start, end, first, last = first }, index) => ({
        calendarSourceId: 'calendar',
        id: String(index),
        title,
        location,
        allDay: Boolean(first),
        startsAt: start && Date.parse(start),
        endsAt: end && Date.parse(end),
        firstDate: first,
        lastDate: last,
        fetchedAt: 1,
      })),
    ),
  ].join('\n');
}

/** SQL that makes a whole database, as if the app had been used before. */
export function plannerSql({ format = MIGRATIONS.length, ...data }) {
  return `BEGIN; ${MIGRATIONS.slice(0, format).join('')} ${seedSql(data)}
    PRAGMA user_version = ${format}; COMMIT;`;
}

/** The stored settings and drafts. `draft` puts today's check-in part of the way through. */
export function storedValues({ settings, draft }) {
  return {
    settings: JSON.stringify({ onboarded: true, ...settings }),
    drafts: JSON.stringify(draft ? { [TODAY]: { ...BLANK_DRAFT, ...LINES, ...draft } } : {}),
  };
}
