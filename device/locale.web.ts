import type { DeviceLocale } from './locale';

type WithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization does not report a browser's first weekday. */
export function readLocale(): DeviceLocale {
  // Intl's own default, since `navigator.language` can be a tag that Intl refuses.
  const tag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const locale: WithWeek = new Intl.Locale(tag);
  return { tag, uses24Hours: null, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7 };
}
