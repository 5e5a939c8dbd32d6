import * as v from 'valibot';

import { LOCAL_LIST_ID } from '@/planner/tasks/task';

import type { KeyValues } from './key-values';

const KEY = 'settings';

/** What each setting may be, here and in a backup. */
export const CHOICES = {
  theme: v.picklist(['system', 'light', 'dark']),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  dayStartHour: v.picklist([0, 1, 2, 3, 4]),
};

const FIELDS = v.object({
  theme: v.fallback(CHOICES.theme, 'system'),
  reminderTime: v.fallback(CHOICES.reminderTime, null),
  onboarded: v.fallback(v.boolean(), false),
  dayStartHour: v.fallback(CHOICES.dayStartHour, 0),
  showPastGratitude: v.fallback(v.boolean(), true),
  lastBackupAt: v.fallback(v.nullable(v.number()), null),
  lastListId: v.fallback(v.string(), LOCAL_LIST_ID),
  googleClientId: v.fallback(v.string(), ''),
});

export type Settings = v.InferOutput<typeof FIELDS>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(FIELDS);

export function loadSettings(values: KeyValues): Promise<Settings> {
  return values.load(KEY, v.fallback(FIELDS, DEFAULT_SETTINGS));
}

export function saveSettings(values: KeyValues, settings: Settings): Promise<void> {
  return values.save(KEY, settings);
}
