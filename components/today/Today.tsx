import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFocus, useIntegrations } from '@/context/queries';
import { useSession, useLocale, useToday } from '@/context/session';
import { useSyncNow } from '@/context/sync-now';
import type { PlannerDay } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { IconButton } from '@/ui/Button';
import { Slide } from '@/ui/Slide';
import { Text } from '@/ui/Text';
import { FILL } from '@/ui/theme/shapes';
import { usePainted } from '@/ui/timing/painted';
import { useSecondRender } from '@/ui/timing/second-render';

import { useColumns } from './columns';
import { DragLayer } from './DragLayer';
import { Morning } from './Morning';
import { SideList } from './SideList';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER, Screen } from '../layout/Screen';

function SyncButton(): ReactNode {
  const { syncing, syncNow } = useSyncNow();
  const linked = Object.values(useIntegrations() ?? {}).some(({ status }) => status !== 'off');
  return (
    linked && (
      <>
        {syncing && (
          <Text kind="caption" tone="accent">
            Syncing…
          </Text>
        )}
        <IconButton icon="sync" label="Sync now" surface="filled" onPress={syncNow} />
      </>
    )
  );
}

function Day({ date }: { date: PlannerDay }): ReactNode {
  const pullToSync = usePullToSync();
  const { split, broadCards } = useColumns();
  const listDue = useSecondRender();
  // The rows bring the gesture libraries with them, and nothing else should wait for those.
  const rowsDue = useDeferredValue(usePainted());
  const morning = <Morning date={date} />;
  return (
    <DragLayer date={date} withTray={!split}>
      <View style={styles.columns}>
        {split && (
          <ScrollView
            refreshControl={pullToSync}
            style={[styles.column, broadCards && styles.broad]}
            contentContainerStyle={styles.morning}
          >
            {morning}
          </ScrollView>
        )}
        <View style={styles.column}>
          {(listDue || !split) && (
            <SideList date={date} above={!split && morning} rowsDue={rowsDue} />
          )}
        </View>
      </View>
    </DragLayer>
  );
}

export function Today(): ReactNode {
  const date = useToday();
  const loaded = useFocus(date) !== undefined;
  const justFinished = useSession((state) => state.justFinished);
  return (
    <Slide from={justFinished ? 'below' : null} style={FILL}>
      <Screen
        title="Today"
        takesFocus={justFinished}
        subtitle={formatDate(useLocale(), date, 'long', date)}
        action={<SyncButton />}
      >
        {loaded && <Day key={date} date={date} />}
      </Screen>
    </Slide>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  broad: { flexGrow: 1.3 },
  morning: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8, paddingBottom: 24 },
});
