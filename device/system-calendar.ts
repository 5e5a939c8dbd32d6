import { getCalendars } from 'expo-localization';

/** False where the device counts years another way, as the Buddhist and Japanese calendars do. */
export function hasGregorianCalendar(): boolean {
  return ['gregory', 'iso8601'].includes(getCalendars()[0].calendar ?? 'gregory');
}
