import { useStore } from 'zustand';

import { type Runtime } from '@/runtime/runtime';
import { saveSettings, type Settings } from '@/storage/settings';

import { attempt } from './failure';
import { useRuntime } from './runtime';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name]);
}

/** The change applies at once, and is stored behind it. */
export function changeSettings({ settings, values }: Runtime, changes: Partial<Settings>): void {
  settings.setState(changes);
  void attempt(() => saveSettings(values, settings.getState()));
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const runtime = useRuntime();
  return (changes) => changeSettings(runtime, changes);
}
