import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { CENTERED, RADIUS, TARGET } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

/** A few radios as pills. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const views = useRef<(View | null)[]>([]);
  const moveTo = (index: number): void => {
    views.current[index]?.focus();
    onChange(options[index]?.value ?? value);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            ref={(view) => void (views.current[index] = view)}
            role="radio"
            onArrow={(direction) => moveTo((index + direction + options.length) % options.length)}
            checked={chosen}
            surface={chosen ? 'selected' : 'plain'}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text kind="strong" tone={chosen ? 'text' : 'accent'}>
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
  chosen: { borderColor: colors.accent },
}));
