import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/session';
import { type Step, whatIsMissing } from '@/planner/check-in/check-in';
import { Button } from '@/ui/Button';
import { Failure, Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL, ROW } from '@/ui/theme/shapes';

type Props = {
  step: Step;
  onPress(): void;
  /** Says more exactly what is missing, where the step knows. */
  hint?: string | null;
  low?: boolean;
  /** Shares the button's line. */
  beside?: ReactNode;
  /** Stands above the button. */
  children?: ReactNode;
};

/** Why the last action was refused, or else what is still missing. */
function Note({ step, hint }: Pick<Props, 'step' | 'hint'>): ReactNode {
  const missing = useSession((state) => whatIsMissing(state.draft, step));
  const message = useSession(({ draft, message }) => (draft.step === step ? message : null));
  if (message) return <Notice text={message} centered />;
  return (
    // A device only maps this on a view.
    <View aria-live="polite">
      <Text kind="caption" tone="quiet" style={styles.hint}>
        {/* The space holds the line's height, so that the button stays where it is. */}
        {missing ? (hint ?? missing) : '\u00A0'}
      </Text>
    </View>
  );
}

/** The step's one button, and why it is disabled if it is. */
export function StepFooter({ step, onPress, hint, low, beside, children }: Props): ReactNode {
  const ready = useSession((state) => whatIsMissing(state.draft, step) === null);
  const failure = useSession(({ draft, failure }) => (draft.step === step ? failure : null));
  const { short, narrow, tight } = useBreakpoints();
  // Where height is scarce, the note shares the button's line.
  const inLine = !tight && (beside ? low : short && !narrow);
  const note = <Note step={step} hint={hint} />;
  const button = (
    <Button
      text={step === 3 ? 'Finish' : 'Next'}
      icon={step === 3 ? 'check' : 'forward'}
      size={short || low ? 'flowShort' : 'flow'}
      surface="primary"
      disabled={!ready}
      onPress={onPress}
    />
  );

  return (
    <>
      {failure && <Failure text={failure.text} onRetry={failure.retry} />}
      {children}
      {!inLine && note}
      <View style={styles.row}>
        {beside}
        {inLine && <View style={FILL}>{note}</View>}
        <View style={!inLine && FILL}>{button}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  row: { ...ROW, gap: 8 },
});
