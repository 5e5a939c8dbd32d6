import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import type { IconName } from '../Icon/paths';
import { Tappable } from '../Tappable';
import type { Surface, TappableProps } from '../Tappable/surfaces';
import { Text, type TextTone } from '../Text';
import { CENTERED, RADIUS, TARGET } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

type Common = Pick<TappableProps, 'onPress' | 'disabled' | 'surface' | 'style' | 'ref' | 'pages'>;

type Props = Common & {
  text: string;
  label?: string;
  icon?: IconName;
  /** `flow` is the one large button of a guided screen, with its icon last. */
  size?: 'regular' | 'flow' | 'flowShort';
};

const TONES: Partial<Record<Surface, TextTone>> = { primary: 'onPrimary', danger: 'danger' };

export function Button({ text, icon, size = 'regular', style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const surface = rest.disabled ? 'plain' : (rest.surface ?? 'filled');
  const tone = rest.disabled ? 'quiet' : (TONES[surface] ?? 'accent');
  const flow = size !== 'regular';
  return (
    <Tappable
      {...rest}
      surface={surface}
      style={[styles.pill, styles[size], rest.disabled && styles.disabled, style]}
    >
      {icon && !flow && <Icon name={icon} size={20} tone={tone} />}
      <Text kind={flow ? 'action' : 'strong'} tone={tone} style={styles.text}>
        {text}
      </Text>
      {icon && flow && !rest.disabled && <Icon name={icon} tone={tone} weight={2.4} />}
    </Tappable>
  );
}

/** An action in words alone, beside a heading or under a field. */
export function TextButton({ text, icon, style, ...rest }: Omit<Props, 'size'>): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...rest} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} />}
      <Text kind="captionStrong" tone="accent" style={styles.text}>
        {text}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Common & { icon: IconName; label: string };

export function IconButton({ icon, style, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...rest} style={[styles.round, style]}>
      <Icon name={icon} tone={rest.surface === 'primary' ? 'onPrimary' : 'accent'} />
    </Tappable>
  );
}

type ChipProps = Common &
  Pick<TappableProps, 'label' | 'role' | 'checked' | 'href'> & {
    text: string;
    icon?: IconName;
    small?: boolean;
  };

export function Chip({ text, icon, small, style, ...rest }: ChipProps): ReactNode {
  const tone = rest.disabled ? 'quiet' : 'accent';
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      surface={rest.disabled ? 'plain' : (rest.surface ?? 'filled')}
      style={[styles.chip, rest.surface === 'selected' && styles.chosen, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text kind={small ? 'caption' : 'body'} tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: { ...CENTERED, flexDirection: 'row', gap: 8, borderRadius: RADIUS.pill, maxWidth: '100%' },
  regular: { minHeight: TARGET, paddingHorizontal: 18, paddingVertical: 6 },
  flow: { minHeight: 70, paddingHorizontal: 24 },
  flowShort: { minHeight: 45, paddingHorizontal: 20 },
  disabled: { borderWidth: 1.5, borderColor: colors.quietBorder },
  link: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 6,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1, textAlign: 'center' },
  round: { ...CENTERED, width: 45, height: 45, borderRadius: RADIUS.pill },
  chip: {
    ...CENTERED,
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
}));
