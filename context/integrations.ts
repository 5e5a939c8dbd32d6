import { useStore } from 'zustand';

import type { IntegrationKind } from '@/planner/sources/integration';
import { type IntegrationActions, integrationActions } from '@/runtime/integrations';

import { useRuntime } from './runtime';

export { HAS_APPLE } from '@/runtime/integrations';

export function useIntegrationActions(): IntegrationActions {
  return integrationActions(useRuntime());
}

/** What an integration is doing now, or null when it is idle. */
export function useSyncProgress(kind: IntegrationKind): string | null {
  return useStore(useRuntime().sync.state, (state) => state[kind] ?? null);
}
