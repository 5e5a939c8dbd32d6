import { getCalendars, getLocales } from 'expo-localization';

/** `firstWeekday` runs from 0, Sunday. `uses24Hours` is null where the language decides. */
export type DeviceLocale = { tag: string; uses24Hours: boolean | null; firstWeekday: number };

export function readLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    tag: getLocales()[0].languageTag,
    uses24Hours: calendar.uses24hourClock,
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}
