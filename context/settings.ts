import { useStore } from 'zustand';

import { saveSettings, type Settings } from '@/storage/settings';

import { attempt } from './failure';
import { type Services, useServices } from './services';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings, (settings) => settings[name]);
}

/** The change applies at once, and is stored behind it. */
export function changeSettings({ settings, values }: Services, changes: Partial<Settings>): void {
  settings.setState(changes);
  void attempt(() => saveSettings(values, settings.getState()));
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const services = useServices();
  return (changes) => changeSettings(services, changes);
}
