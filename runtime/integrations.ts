import { plannerDay } from '@/planner/day/day';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { RemoteSource } from '@/planner/tasks/task';
import { enableCalendar } from '@/storage/calendar';
import type { Writer } from '@/storage/database';
import { decideOrphans } from '@/storage/kept-copies';
import { enableList } from '@/storage/lists';
import { readPendingIds } from '@/storage/tasks';
import { appleClient } from '@/sync/apple/client';
import type { AppleKind } from '@/sync/apple/source';
import type { GoogleCredentials } from '@/sync/google/sign-in';
import { linkApple, linkGoogle, unlink } from '@/sync/linking';

import type { Runtime } from './runtime';

export const HAS_APPLE = appleClient !== null;

export type IntegrationActions = {
  linkApple(kind: AppleKind): Promise<void>;
  linkGoogle(credentials: GoogleCredentials): Promise<void>;
  unlink(kind: IntegrationKind, keepTasks: boolean): Promise<void>;
  decideOrphans(ids: readonly string[], keep: boolean): Promise<void>;
  countUnsent(source: RemoteSource): Promise<number>;
  sendWaiting(): Promise<void>;
  enableList(id: string, enabled: boolean): Promise<void>;
  enableCalendar(id: string, enabled: boolean): Promise<void>;
};

export function integrationActions({ database, sync, clock }: Runtime): IntegrationActions {
  const thenSync = async (change: Promise<void>): Promise<void> => {
    await change;
    void sync.sync();
  };
  const toggle =
    (enable: (writer: Writer, id: string, enabled: boolean) => Promise<void>) =>
    (id: string, enabled: boolean): Promise<void> => {
      const change = database.write((writer) => enable(writer, id, enabled));
      return enabled ? thenSync(change) : change;
    };
  return {
    linkApple: (kind) => thenSync(linkApple(database, kind)),
    linkGoogle: (credentials) => thenSync(linkGoogle(database, sync, credentials)),
    unlink: (kind, keepTasks) => unlink(database, sync, kind, keepTasks, plannerDay(clock())),
    decideOrphans: (ids, keep) =>
      database.write((writer) => decideOrphans(writer, ids, keep, clock())),
    countUnsent: async (source) =>
      (await database.read((reader) => readPendingIds(reader, source))).length,
    sendWaiting: sync.sendWaiting,
    enableList: toggle(enableList),
    enableCalendar: toggle(enableCalendar),
  };
}
