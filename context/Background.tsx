import { useEffect } from 'react';

import { onForeground } from '@/device/foreground';
import { watchNetwork } from '@/device/network';
import { forgetUnusedTokens } from '@/sync/linking';

import {
  useCalendars,
  useEvents,
  useFocus,
  useIntegrations,
  useLeftUnfinished,
  useLines,
  useLists,
  useTasks,
} from './queries';
import { applyReminder } from './reminder';
import { useRuntime } from './runtime';
import { useToday } from './session';

/** Reads ahead what step 3 and Today will need, and keeps it fresh. */
function useReadAhead(): void {
  const today = useToday();
  useLists();
  useCalendars();
  useEvents();
  useIntegrations();
  useLeftUnfinished();
  useFocus(today);
  useLines(today);
  useTasks();
}

/** Work that no first screen waits for. Mount it once that screen has shown. */
export function Background(): null {
  const runtime = useRuntime();
  useReadAhead();
  useEffect(() => {
    const { sync, database, settings } = runtime;
    const catchUp = (): void => {
      void sync.sync();
      // Android fixes the next alarm as an instant, which a change of zone leaves wrong.
      if (settings.getState().reminderTime) applyReminder(runtime, false).catch(() => {});
    };
    // Both are tried again at the next launch, and the user can do nothing about either.
    forgetUnusedTokens(database).catch(() => {});
    catchUp();
    const stops = [
      onForeground(catchUp),
      watchNetwork((online) => {
        const reconnected = online && !sync.state.getState().online;
        sync.state.setState({ online });
        if (reconnected) void sync.sync();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [runtime]);
  return null;
}
