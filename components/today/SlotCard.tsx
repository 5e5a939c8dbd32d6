import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayCommands, useCommands, useShownDone } from '@/context/commands';
import { useDateContext } from '@/context/session';
import { cardTitle, type FocusCard, isTicked } from '@/planner/check-in/focus';
import { isPutOff } from '@/planner/tasks/putting-off';
import { taskWords } from '@/planner/tasks/wording';
import { cleanLine } from '@/planner/text/text';
import { Button, IconButton } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { Icon } from '@/ui/Icon';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { CENTERED, FILL, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { useOpenTaskForm } from '../forms/open-task-form';
import { SwapSheet } from '../picker/SwapSheet';
import { DropTarget } from './DropTarget';

type Props = { card: FocusCard; broad: boolean; acceptsDrops: boolean };

/** One of the Focus 4: a ring that ticks it, its title, which opens it, and Swap. */
export const SlotCard = memo(function SlotCard({ card, broad, acceptsDrops }: Props): ReactNode {
  const { task, slot } = card;
  const dates = useDateContext();
  const date = dates.today;
  const sheets = useSheets();
  const { perform } = useCommands();
  const openForm = useOpenTaskForm();
  const done = useShownDone(task.id, isTicked(card));
  // A tick leaves the dates standing, or the cards below would move.
  const words = taskWords({ ...task, done: false }, dates);
  const edit = (): void => openForm(task);
  const swap = (): void => sheets.open(<SwapSheet date={date} slot={slot} />);

  if (task.deleted) {
    return (
      <DropTarget slot={slot} accepts={acceptsDrops} look="empty">
        <Cluster style={[styles.card, styles.removed]}>
          <Text tone="quiet">{cardTitle(card)}</Text>
          <Button text="Pick replacement" onPress={swap} />
        </Cluster>
      </DropTarget>
    );
  }

  const facts = [...words.dates, words.parent].filter(Boolean).join(' · ');
  const note = task.notes && cleanLine(task.notes.slice(0, NOTE_START));
  return (
    <DropTarget
      slot={slot}
      accepts={acceptsDrops}
      look={done || isPutOff(task, date) ? 'settled' : undefined}
    >
      <View style={[styles.card, broad && styles.broad]}>
        <Tappable
          role="checkbox"
          label={words.label}
          subject={task.id}
          checked={done}
          onPress={() => perform(dayCommands.tickCard(date, task.id, !done))}
          onLongPress={edit}
          style={styles.ring}
        >
          <CheckMark checked={done} number={done ? undefined : slot} large />
        </Tappable>
        <Tappable
          label={`Edit ${words.title}`}
          subject={task.id}
          wide
          onPress={edit}
          onLongPress={edit}
          style={styles.title}
        >
          <Text
            kind={broad ? 'lead' : 'body'}
            tone={done ? 'quiet' : 'text'}
            numberOfLines={4}
            style={done && styles.struck}
          >
            {words.title}
          </Text>
          {Boolean(facts || note) && (
            <View style={styles.details}>
              {facts !== '' && (
                <Text kind="caption" tone="quiet" numberOfLines={2} style={styles.facts}>
                  {facts}
                </Text>
              )}
              {note ? (
                <>
                  <Icon name="note" size={15} tone="quiet" />
                  <Text kind="caption" tone="quiet" numberOfLines={1} style={FILL}>
                    {note}
                  </Text>
                </>
              ) : null}
            </View>
          )}
        </Tappable>
        <IconButton icon="swap" label={`Swap ${words.title}`} onPress={swap} />
      </View>
    </DropTarget>
  );
  // Each write reads all four cards afresh, and most of them have not changed.
}, dequal);

const NOTE_START = 200;

const styles = StyleSheet.create({
  card: { ...ROW, minHeight: 58, paddingHorizontal: 6 },
  broad: { minHeight: 68, paddingHorizontal: 10 },
  removed: { justifyContent: 'space-between', paddingLeft: 18, paddingVertical: 6 },
  ring: { ...CENTERED, minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS.pill },
  title: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET,
    marginVertical: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
  },
  struck: { textDecorationLine: 'line-through' },
  details: { ...ROW, gap: 6 },
  facts: { flexShrink: 1 },
});
