import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLostText } from '@/context/lost-text';
import { useOrphans } from '@/context/orphans';
import { useIntegrations } from '@/context/queries';
import { syncNotice } from '@/planner/sources/notice';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FIT, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { openProfile } from '../layout/navigation';

/** A source that is not syncing must not look healthy from here. Profile has the cause and cure. */
export function SyncNotice({ of }: { of: 'tasks' | 'calendars' | 'anything' }): ReactNode {
  const text = syncNotice(of, Object.values(useIntegrations() ?? {}), useLostText(), useOrphans());
  return (
    text !== null && (
      <Tappable style={styles.line} onPress={openProfile}>
        <Icon name="sync" size={16} tone="danger" />
        <Text kind="caption" tone="danger" numberOfLines={2} style={styles.text}>
          {text}
        </Text>
        <Icon name="forward" size={16} tone="danger" />
      </Tappable>
    )
  );
}

const styles = StyleSheet.create({
  line: {
    ...ROW,
    ...FIT,
    gap: 6,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1 },
});
