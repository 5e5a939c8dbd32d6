import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFocus, useIntegrations, useLines } from '@/context/queries';
import { useSession, useLocale, useToday } from '@/context/session';
import { useSyncNow } from '@/context/sync-now';
import { formatDate } from '@/planner/text/format';
import { IconButton } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Slide } from '@/ui/Slide';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL } from '@/ui/theme/shapes';

import { DayLines } from './DayLines';
import { DragLayer } from './DragLayer';
import { FocusCards, SlotTray } from './FocusCards';
import { SideList } from './SideList';
import { LinesSheet } from '../forms/LinesSheet';
import { usePullToSync } from '../layout/pull-to-sync';
import { GUTTER, Screen } from '../layout/Screen';
import { SyncNotice } from '../sources/SyncNotice';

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

export function Today(): ReactNode {
  const date = useToday();
  const cards = useFocus(date);
  const lines = useLines(date);
  const justFinished = useSession((state) => state.justFinished);
  const sheets = useSheets();
  const pullToSync = usePullToSync();
  const { wide, textWidth } = useBreakpoints();
  const split = wide && textWidth >= 700;

  const morning = cards && lines && (
    <Stack gap={24}>
      <SyncNotice of="anything" />
      <FocusCards date={date} cards={cards} acceptDrops={split} />
      <DayLines
        lines={lines}
        action={
          <IconButton
            icon="pencil"
            label="Edit your lines"
            onPress={() =>
              sheets.open(<LinesSheet date={date} lines={lines} />, { holdsText: true })
            }
          />
        }
      />
    </Stack>
  );

  return (
    <Slide from={justFinished ? 'below' : null} style={FILL}>
      <Screen
        title="Today"
        takesFocus={justFinished}
        subtitle={formatDate(useLocale(), date, 'long', date)}
        action={<SyncButton />}
      >
        {morning && (
          <DragLayer key={date} date={date} tray={!split && <SlotTray cards={cards} />}>
            <View style={styles.columns}>
              {split && (
                <ScrollView
                  refreshControl={pullToSync}
                  style={styles.half}
                  contentContainerStyle={styles.morning}
                >
                  {morning}
                </ScrollView>
              )}
              <View style={styles.half}>
                <SideList date={date} above={!split && morning} />
              </View>
            </View>
          </DragLayer>
        )}
      </Screen>
    </Slide>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  morning: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8, paddingBottom: 24 },
});
