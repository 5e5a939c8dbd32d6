import * as Notifications from 'expo-notifications';

export type Reminder = {
  /** Whether notifications may show, asking the user first if `ask` is set. */
  isAllowed(ask: boolean): Promise<boolean>;
  /** Replaces the one daily reminder. `time` is HH:mm on the local wall clock. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
};

// A fixed id makes each schedule replace the one before.
const ID = 'morning-reminder';

/** Null where the platform cannot schedule one. */
export const reminder: Reminder | null = {
  async isAllowed(ask) {
    if (!ask) return (await Notifications.getPermissionsAsync()).granted;
    // Android 13 does not prompt until a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Morning reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },

  async schedule(time) {
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: { title: 'Your Power List', body: 'Take a minute to begin the day.', sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: ID,
      },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(ID);
    await Notifications.dismissAllNotificationsAsync();
  },
};
