import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { FONTS } from '../theme/fonts';
import { MAX_TEXT_SCALE } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import { typeface } from '../theme/type-size';

export const TYPE = StyleSheet.create({
  display: typeface(FONTS.heading, 35, 42),
  title: typeface(FONTS.heading, 26, 32),
  heading: typeface(FONTS.heading, 20, 26),
  lead: typeface(FONTS.body, 20, 28),
  action: typeface(FONTS.strong, 20, 26),
  body: typeface(FONTS.body, 17, 24),
  strong: typeface(FONTS.strong, 17, 24),
  caption: typeface(FONTS.body, 14, 20),
  captionStrong: typeface(FONTS.strong, 14, 20),
  label: { ...typeface(FONTS.strong, 13, 18), textTransform: 'uppercase', letterSpacing: 0.8 },
});

// Without this, a browser lets one long word push its row off the screen.
const { SHRINKABLE } = StyleSheet.create({ SHRINKABLE: { minWidth: 0 } });

export type TextTone = 'text' | 'accent' | 'quiet' | 'danger' | 'onPrimary';

type Props = TextProps & {
  kind?: keyof typeof TYPE;
  tone?: TextTone;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
  ref?: Ref<NativeText>;
};

export function Text({ kind = 'body', tone = 'text', level, style, ...rest }: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[SHRINKABLE, TYPE[kind], tones[tone], style]}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text kind="label" tone="accent" level={2}>
      {children}
    </Text>
  );
}

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  accent: { color: colors.accent },
  quiet: { color: colors.quiet },
  danger: { color: colors.danger },
  onPrimary: { color: colors.onPrimary },
}));
