import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Section } from '@/planner/tasks/task-rows';
import { formatCount } from '@/planner/text/format';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import type { PickerControls } from './PickerRow';

type Action = { text: string; label: string; onPress(): void };

function actionFor(section: Section, { pickAll, showAllOverdue }: PickerControls): Action | null {
  const { kind, title, tasks, folded } = section;
  if (folded) {
    const text = `Show all ${formatCount(tasks.length + folded)}`;
    return { text, label: `${text} overdue`, onPress: showAllOverdue };
  }
  return pickAll && (kind === 'added' || kind === 'unfinished')
    ? { text: 'Pick these', label: `Pick these: ${title}`, onPress: () => pickAll(section) }
    : null;
}

export function SectionHeading({
  section,
  controls,
}: {
  section: Section;
  controls: PickerControls;
}): ReactNode {
  const styles = useStyles();
  const action = actionFor(section, controls);
  return (
    <View style={styles.heading}>
      <Text kind="label" tone="accent" style={styles.title}>
        {section.title}
      </Text>
      {action && (
        <Tappable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text kind="captionStrong" style={styles.pill}>
            {action.text}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: TARGET,
    alignContent: 'center',
    paddingLeft: 12,
  },
  title: { flexShrink: 1 },
  action: { ...CENTERED, minHeight: TARGET, paddingHorizontal: 4, borderRadius: RADIUS.pill },
  // Smaller than its target, so that it stays quieter than the rows.
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
}));
