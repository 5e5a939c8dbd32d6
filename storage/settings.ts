import * as v from 'valibot';

import type { KeyValues } from './key-values';

const KEY = 'settings';

const FIELDS = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  reminderTime: v.fallback(v.nullable(v.pipe(v.string(), v.isoTime())), null),
  onboarded: v.fallback(v.boolean(), false),
  dayStartHour: v.fallback(v.picklist([0, 1, 2, 3, 4]), 0),
  showPastGratitude: v.fallback(v.boolean(), true),
  lastBackupAt: v.fallback(v.nullable(v.number()), null),
  googleClientId: v.fallback(v.string(), ''),
});

export type Settings = v.InferOutput<typeof FIELDS>;

export function loadSettings(values: KeyValues): Promise<Settings> {
  return values.load(KEY, v.fallback(FIELDS, v.getFallbacks(FIELDS)));
}

export function saveSettings(values: KeyValues, settings: Settings): Promise<void> {
  return values.save(KEY, settings);
}
