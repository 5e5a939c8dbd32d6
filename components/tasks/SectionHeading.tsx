import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Section, SectionKind } from '@/planner/tasks/task-rows';
import { counted, formatCount } from '@/planner/text/format';
import { IconButton, TextButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import { SOURCE_ICONS } from './row-look';

export type SectionAction = {
  text: string;
  /** Takes the words' place, where a line has no room for them. */
  icon?: IconName;
  onPress(section: Section): void;
};
export type SectionActions = Partial<Record<SectionKind, readonly SectionAction[]>>;

type Props = {
  section: Section;
  actions?: readonly SectionAction[];
  unfolded: boolean;
  onFold(section: Section): void;
};

export const SectionHeading = memo(function SectionHeading({
  section,
  actions,
  unfolded,
  onFold,
}: Props): ReactNode {
  const { tight } = useBreakpoints();
  const { title, tasks, foldsTo, source } = section;
  if (source) {
    return (
      <View style={styles.list}>
        <Icon name={SOURCE_ICONS[source]} size={15} tone="quiet" />
        <Text kind="captionStrong" tone="quiet" style={FILL}>
          {title}
        </Text>
      </View>
    );
  }
  const text = (
    <Text
      kind={tight ? 'captionStrong' : 'label'}
      tone="accent"
      style={[styles.title, tight && actions && styles.wholeLine]}
    >
      {tasks.length > (foldsTo ?? Infinity) ? `${title} · ${formatCount(tasks.length)}` : title}
    </Text>
  );
  if (foldsTo === 0) {
    return (
      <Tappable
        label={`${title}, ${counted(tasks.length, 'task')}`}
        expanded={unfolded}
        subject={section.key}
        wide
        onPress={() => onFold(section)}
        style={[styles.heading, styles.folding]}
      >
        {text}
        <Icon name={unfolded ? 'up' : 'down'} size={18} />
      </Tappable>
    );
  }
  return (
    <View style={styles.heading}>
      {text}
      {actions?.map(({ text: words, icon, onPress }) => {
        const action = { label: `${words}: ${title}`, onPress: () => onPress(section) };
        return icon ? (
          <IconButton key={words} icon={icon} {...action} />
        ) : (
          <TextButton key={words} text={words} {...action} />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { ...ROW, gap: 6, paddingTop: 16, paddingBottom: 4, paddingHorizontal: 12 },
  heading: { ...ROW, flexWrap: 'wrap', alignContent: 'center', minHeight: TARGET, paddingLeft: 12 },
  wholeLine: { flexBasis: '100%' },
  folding: { paddingRight: 13, borderRadius: RADIUS.card },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(85) },
});
