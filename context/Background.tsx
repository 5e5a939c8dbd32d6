import { useEffect } from 'react';

import { onForeground } from '@/device/foreground';
import { watchNetwork } from '@/device/network';
import { forgetUnusedTokens } from '@/sync/linking';

import { useToday } from './day';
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
import { useServices } from './services';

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
  const services = useServices();
  useReadAhead();
  useEffect(() => {
    const { sync, database, settings } = services;
    const catchUp = (): void => {
      void sync.sync();
      // Android fixes the next alarm as an instant, which a change of zone leaves wrong.
      if (settings.getState().reminderTime) applyReminder(services, false).catch(() => {});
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
  }, [services]);
  return null;
}
