import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncNow } from '@/context/sync-now';
import { useColors } from '@/ui/theme/ThemeProvider';

export function usePullToSync(): ReactElement<RefreshControlProps> | undefined {
  const { syncing, syncNow } = useSyncNow();
  const { accent, fill } = useColors();
  return (
    <RefreshControl
      refreshing={syncing}
      onRefresh={syncNow}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={fill}
    />
  );
}
