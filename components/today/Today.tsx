import { type ReactNode, type Ref, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFocus, useIntegrations } from '@/context/queries';
import { useLocale, useSession, useToday } from '@/context/session';
import { useSyncNow } from '@/context/sync-now';
import type { PlannerDay } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { IconButton } from '@/ui/Button';
import { AboveKeyboard } from '@/ui/Keyboard';
import { Slide } from '@/ui/Slide';
import { Text } from '@/ui/Text';
import { FILL } from '@/ui/theme/shapes';

import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER, Screen } from '../layout/Screen';
import { useColumns } from './columns';
import { DragLayer } from './DragLayer';
import { Morning } from './Morning';
import { SideList, type SideListHandle } from './SideList';

function SyncButton(): ReactNode {
  const { syncing, syncNow } = useSyncNow();
  const linked = Object.values(useIntegrations() ?? {}).some(({ status }) => status !== 'off');
  return (
    linked && (
      <>
        {syncing && (
          <Text kind="caption" tone="quiet">
            Syncing…
          </Text>
        )}
        <IconButton icon="sync" label="Sync now" surface="filled" onPress={syncNow} />
      </>
    )
  );
}

function Day({ date, listRef }: { date: PlannerDay; listRef: Ref<SideListHandle> }): ReactNode {
  const pullToSync = usePullToSync();
  const { split, broadCards } = useColumns();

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
          <SideList ref={listRef} date={date} above={!split && morning} />
        </View>
      </View>
    </DragLayer>
  );
}

export function Today(): ReactNode {
  const date = useToday();
  const loaded = useFocus(date) !== undefined;
  const { split } = useColumns();
  const list = useRef<SideListHandle>(null);
  const justFinished = useSession((state) => state.justFinished);
  return (
    <Slide from={justFinished ? 'below' : null} style={FILL}>
      <AboveKeyboard>
        <Screen
          title="Today"
          takesFocus={justFinished}
          subtitle={formatDate(useLocale(), date, 'long', date)}
          action={
            <>
              <SyncButton />
              {!split && (
                <IconButton
                  icon="plus"
                  label="Add a task"
                  surface="filled"
                  onPress={() => list.current?.startAdding()}
                />
              )}
            </>
          }
        >
          {loaded && <Day key={date} date={date} listRef={list} />}
        </Screen>
      </AboveKeyboard>
    </Slide>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  broad: { flexGrow: 1.3 },
  morning: { paddingLeft: GUTTER, paddingRight: 14, paddingTop: 14, paddingBottom: 24 },
});
