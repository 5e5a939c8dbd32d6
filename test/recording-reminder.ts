const AT_FIRST = { time: null, except: null, allowed: true, failure: null };

/** The `Reminder` that tests get: it records the time and the silent weekday, and shows nothing. */
export const reminder = {
  ...AT_FIRST,
  isAllowed: async () => reminder.allowed,
  async schedule(time, except) {
    Object.assign(reminder, { time, except });
    if (reminder.failure) throw new Error(reminder.failure);
  },
  cancel: async () => void Object.assign(reminder, { time: null, except: null }),
  reset: () => Object.assign(reminder, AT_FIRST),
};
