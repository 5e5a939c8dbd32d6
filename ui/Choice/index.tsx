import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../Icon/paths';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { CENTERED, RADIUS, TARGET } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import { scaled } from '../theme/type-size';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; text: string; label?: string; icon?: IconName }[];
  /** Quiet chips in place of pills, for a choice among many. `line` never wraps. */
  chips?: 'wrapping' | 'line';
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

/** A few radios as pills. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, chips, onChange } = props;
  const styles = useStyles();
  const views = useRef<(View | null)[]>([]);
  const moveTo = (index: number): void => {
    views.current[index]?.focus();
    onChange(options[index]?.value ?? value);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, chips && styles[chips]]}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            ref={(view) => void (views.current[index] = view)}
            role="radio"
            label={option.label}
            onArrow={(direction) => moveTo((index + direction + options.length) % options.length)}
            checked={chosen}
            surface={chosen ? 'selected' : 'plain'}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              chips && styles.chip,
              chips === 'line' && styles.bare,
              chosen && styles.chosen,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={15} />}
            <Text
              kind={chips ? 'caption' : 'strong'}
              numberOfLines={chips && 1}
              style={styles.text}
              tone={chosen ? 'text' : 'accent'}
            >
              {option.text}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
  option: {
    ...CENTERED,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  wrapping: { gap: 6 },
  line: { flexWrap: 'nowrap', flexShrink: 0, gap: 2 },
  chip: {
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  bare: { maxWidth: scaled(200), borderColor: 'transparent' },
  text: { flexShrink: 1 },
  chosen: { borderColor: colors.accent },
}));
