import { useStore } from 'zustand';

import type { Settings } from '@/storage/settings';

import { attempt } from './failure';
import { useRuntime } from './runtime';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settings, (settings) => settings[name]);
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  return (changes) => void attempt(() => settings.change(changes));
}
