import { addDays } from '@/planner/day/day';

/** The same seed gives the same numbers, from 0 up to 1. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

const CHORES = [
  [
    'Call|Email|Message|Thank|Reply to',
    'the dentist|the landlord|the plumber|the school office|the bank|Grandma|the vet|the accountant',
  ],
  [
    'Book|Cancel|Confirm|Reschedule',
    'the eye test|train tickets|a table at the café|the boiler service|a haircut|the hire car|swimming lessons',
  ],
  [
    'Draft|Review|Send|Proofread|Outline',
    'the Q3 budget|the launch notes|my résumé|the grant application|slides for Thursday|the supplier contract|meeting minutes',
  ],
  [
    'Buy|Order|Return|Pick up',
    'printer ink|bike lights|a birthday present|oat milk & jalapeños|new running shoes|library books|compost',
  ],
  [
    'Fix|Clean|Sort out|Repaint',
    'the garden gate|the spare room|the kitchen shelf|the shed|the bathroom window',
  ],
  [
    'Renew|Pay|Check',
    'the car insurance|my passport|the parking permit|the water bill|invoice #2041',
  ],
].map((pair) => pair.map((words) => words.split('|')));

const ENDINGS =
  '||||| before the weekend| this week| (10 min)| for the spring| first thing| after lunch| if there is time| and note what it cost 💸| before the Zürich trip| for the 東京 office| and write down what was agreed, so that nobody has to ask a second time'.split(
    '|',
  );

const NOTES = [
  'Reference is in the blue folder',
  'Open 9–5, closed Mondays',
  'Ask about the discount\nTake the receipt',
];

export const SAMPLE_LISTS = [
  { id: 'work', source: 'google', name: 'Work' },
  { id: 'home', source: 'apple', name: 'Home' },
];

/** Varied open tasks across three lists, some with notes and due dates around `today`. */
export function sampleTasks(count, today, seed = 1) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  return Array.from({ length: count }, (_, index) => {
    const [verbs, things] = oneOf(CHORES);
    return {
      id: `task-${index}`,
      title: `${oneOf(verbs)} ${oneOf(things)}${oneOf(ENDINGS)}`,
      notes: random() < 0.2 ? oneOf(NOTES) : null,
      due: random() < 0.25 ? addDays(today, Math.floor(random() * 40) - 4) : null,
      listId: oneOf(['local', 'work', 'home']),
    };
  });
}

/** Finished check-ins on the `count` days up to `last`, with the first four sample tasks. */
export function sampleDays(count, last) {
  const focus = [0, 1, 2, 3].map((index) => `task-${index}`);
  return Array.from({ length: count }, (_, index) => ({
    date: addDays(last, -index),
    focus,
    done: index === 0 ? [] : focus.slice(0, index % 5),
  }));
}

export function sampleEvents(today) {
  const at = (title, days, start, end, location) => ({
    title,
    location,
    start: `${addDays(today, days)}T${start}:00Z`,
    end: `${addDays(today, days)}T${end}:00Z`,
  });
  return [
    { title: 'Recycling day', first: today },
    at('Team stand-up', 0, '09:30', '09:45'),
    at('Design review', 0, '11:00', '12:30', 'Room 4'),
    at('Lunch at the market', 0, '12:00', '13:00', 'Old Town square'),
    at('Choir rehearsal', 1, '19:00', '21:00'),
    at('Dentist', 2, '08:15', '09:00'),
  ];
}

const MORE_LISTS = ['Garden', 'Errands', 'Choir'].map((name) => ({
  id: name,
  source: 'google',
  name,
}));

/** `count` tasks in six lists, after a day that left its four unfinished. */
export function busyLife(count, today) {
  const lists = [...SAMPLE_LISTS, ...MORE_LISTS];
  const listIds = ['local', ...lists.map(({ id }) => id)];
  return {
    lists,
    tasks: sampleTasks(count, today).map((task, index) => ({
      ...task,
      listId: listIds[index % 6],
    })),
    days: sampleDays(8, addDays(today, -1)),
    events: sampleEvents(today),
  };
}
