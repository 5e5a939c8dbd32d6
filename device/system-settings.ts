import { Linking, Platform } from 'react-native';

/** Only reached from a refused permission, which the browser build never asks for. */
export function openSystemSettings(): void {
  void Linking.openSettings();
}

/** From Android 12, a reminder is only on time if it is allowed in "Alarms & reminders". */
export function hasAlarmSettings(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 31;
}

export function openAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
