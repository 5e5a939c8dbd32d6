import * as Notifications from 'expo-notifications';

export type Reminder = {
  /** Whether notifications may show, asking the user first if `ask` is set. */
  isAllowed(ask: boolean): Promise<boolean>;
  /** Replaces the reminder: at HH:mm on the wall clock, on every weekday but `except` (0 is Sunday). */
  schedule(time: string, except: number | null): Promise<void>;
  cancel(): Promise<void>;
};

const ID = 'morning-reminder';

/** iOS ignores this. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ID, {
    name: 'Morning reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Null where the platform cannot schedule one. */
export const reminder: Reminder | null = {
  async isAllowed(ask) {
    if (!ask) return (await Notifications.getPermissionsAsync()).granted;
    // Android 13 does not prompt until a channel exists.
    await createChannel();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },

  // A daily trigger cannot skip a day, so each weekday has its own. Fixed ids replace earlier ones.
  async schedule(time, except) {
    await createChannel();
    // Release 1.0's daily notification.
    await Notifications.cancelScheduledNotificationAsync(ID);
    for (let weekday = 0; weekday < 7; weekday++) {
      const identifier = `${ID}-${weekday}`;
      if (weekday === except) await Notifications.cancelScheduledNotificationAsync(identifier);
      else {
        await Notifications.scheduleNotificationAsync({
          identifier,
          content: {
            title: 'Your Power List',
            body: 'Take a minute to begin the day.',
            sound: true,
          },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
            weekday: weekday + 1,
            hour: Number(time.slice(0, 2)),
            minute: Number(time.slice(3)),
            channelId: ID,
          },
        });
      }
    }
  },

  async cancel() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
