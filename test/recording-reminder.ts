/** The `Reminder` that tests get: it records the time, and shows nothing. */
export const reminder = {
  time: null,
  allowed: true,
  isAllowed: async () => reminder.allowed,
  schedule: async (time) => void (reminder.time = time),
  cancel: async () => void (reminder.time = null),
  reset: () => Object.assign(reminder, { time: null, allowed: true }),
};
