import type { PlannerDay } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import type { IntegrationKind } from '@/planner/sources/integration';
import type { Database } from '@/storage/database';
import { readIntegrations, updateIntegration } from '@/storage/integrations';
import { deleteTokens } from '@/storage/tokens';
import { unlinkIntegration } from '@/storage/unlinking';

import { appleClient } from './apple/client';
import { type AppleKind, ENTITIES } from './apple/source';
import type { SyncEngine } from './engine';
import { type GoogleCredentials, signIn } from './google/sign-in';
import { storeGrant } from './google/tokens';

export async function linkApple(database: Database, kind: AppleKind): Promise<void> {
  const granted = await appleClient?.requestPermissions(ENTITIES[kind], true);
  await database.write((writer) =>
    updateIntegration(writer, kind, { status: granted ? 'linked' : 'needs_permission' }),
  );
}

export async function linkGoogle(
  database: Database,
  engine: SyncEngine,
  credentials: GoogleCredentials,
): Promise<void> {
  const grant = await signIn(credentials);
  if (!grant) return;
  // A run with the old tokens could fail late, and delete the new ones.
  engine.stop('google');
  // The tokens are stored in this turn of the queue, so that none arrive after a wipe.
  await database.write(async (writer) => {
    const { accountId, accountLabel } = (await readIntegrations(writer)).google;
    if (accountId !== null && accountId !== grant.accountId) {
      throw new Refusal(
        `The tasks here belong to ${accountLabel}. Sign in with that account, or sign out first.`,
      );
    }
    await storeGrant(credentials, grant);
    await updateIntegration(writer, 'google', {
      status: 'linked',
      accountId: grant.accountId,
      accountLabel: grant.email,
      lastError: null,
    });
  });
}

export async function unlink(
  database: Database,
  engine: SyncEngine,
  kind: IntegrationKind,
  keepTasks: boolean,
  today: PlannerDay,
): Promise<void> {
  engine.stop(kind);
  await database.write((writer) => unlinkIntegration(writer, kind, keepTasks, today));
  await forgetUnusedTokens(database);
}

/** Also run at launch, because the iOS keychain outlives an uninstall. */
export function forgetUnusedTokens(database: Database): Promise<void> {
  return database.exclusively(async (reader) => {
    if ((await readIntegrations(reader)).google.status === 'off') await deleteTokens();
  });
}
