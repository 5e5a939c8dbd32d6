import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { useSession } from '@/context/session';
import { displayTitle } from '@/planner/tasks/task';
import { formatCount } from '@/planner/text/format';
import { announce, moveFocusTo } from '@/ui/announce';
import { Button, TextButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL, RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';
import { Tile, Tiles } from '@/ui/Tile';

import { PutOffTiles } from '../tasks/PutOffTiles';
import type { Review } from './review';
import { TaskFacts } from './TaskFacts';
import { TaskTiles } from './TaskTiles';

function PutRestOff({ review }: { review: Review }): ReactNode {
  const { close } = useSheets();
  return (
    <Sheet title="Put the rest off">
      <Tiles>
        <PutOffTiles
          onChoose={(until) => {
            close();
            review.putRestOff(until);
          }}
        />
      </Tiles>
    </Sheet>
  );
}

/** The task that is being gone through. `children` scroll with it, where they have no room of their own. */
export function ReviewCard({
  review,
  children,
}: {
  review: Review;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const { narrow } = useBreakpoints();
  const { title, task, place, total } = review;
  const name = displayTitle(task);
  // The focus stays on the tile, so the next card has to be said.
  useEffect(() => announce(name), [name]);
  return (
    <View style={FILL}>
      <View style={styles.bar}>
        <Text
          kind="label"
          tone="accent"
          style={styles.place}
        >{`${title} · ${formatCount(place)}\u00A0of\u00A0${formatCount(total)}`}</Text>
        <TextButton
          text="Put all off"
          onPress={() => sheets.open(<PutRestOff review={review} />)}
        />
      </View>
      <ScrollView contentContainerStyle={styles.stage} tabIndex={0}>
        <View style={styles.card}>
          <Text ref={moveFocusTo} kind={narrow ? 'heading' : 'title'} level={2}>
            {name}
          </Text>
          <TaskFacts task={task} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

/** They stand still from card to card, so that one finger can rest on its tile. */
export function ReviewActions({ review }: { review: Review }): ReactNode {
  const full = useSession(({ draft }) => draft.picks.every(Boolean));
  return (
    <Stack gap={6}>
      <TaskTiles task={review.task} onCommand={review.run}>
        <Tile text="Leave it" icon="forward" onPress={review.leave} />
      </TaskTiles>
      <Button
        text={full ? 'You have your four' : 'Pick it'}
        icon="plus"
        size="flowShort"
        surface="primary"
        disabled={full}
        onPress={review.pick}
      />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { ...ROW, flexWrap: 'wrap' },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(150) },
  stage: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 8 },
  card: {
    gap: 8,
    padding: 22,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.backdrop,
  },
}));
