import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/session';
import { type Step, whatIsMissing } from '@/planner/check-in/check-in';
import { Button } from '@/ui/Button';
import { Failure, Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { ROW } from '@/ui/theme/shapes';

type Props = {
  step: Step;
  onPress(): void;
  /** Says more exactly what is missing, where the step knows. */
  hint?: string | null;
  /** Stands above the button, or beside it where height is scarce. */
  children?: ReactNode;
};

/** The step's one button, and why it is disabled if it is. */
export function StepFooter({ step, onPress, hint, children }: Props): ReactNode {
  const missing = useSession((state) => whatIsMissing(state.draft, step));
  const message = useSession((state) => state.message);
  const failure = useSession((state) => state.failure);
  const { short, narrow } = useBreakpoints();
  const sideways = short && !narrow;

  const note = (
    <View style={sideways && !children && styles.fill}>
      {message ? (
        <Notice text={message} centered />
      ) : (
        <Text kind="caption" tone="accent" aria-live="polite" style={styles.hint}>
          {/* The space holds the line's height, so that the button stays where it is. */}
          {missing ? (hint ?? missing) : '\u00A0'}
        </Text>
      )}
    </View>
  );
  const button = (
    <Button
      text={step === 3 ? 'Finish' : 'Next'}
      icon={step === 3 ? 'check' : 'forward'}
      size={short ? 'flowShort' : 'flow'}
      surface="primary"
      disabled={missing !== null}
      onPress={onPress}
    />
  );
  return (
    <>
      {failure && <Failure text={failure.text} onRetry={failure.retry} />}
      {(!sideways || children) && note}
      {sideways ? (
        <View style={styles.row}>
          {children ? <View style={styles.fill}>{children}</View> : note}
          {button}
        </View>
      ) : (
        <>
          {children}
          {button}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  row: { ...ROW, gap: 12 },
  fill: { flex: 1 },
});
