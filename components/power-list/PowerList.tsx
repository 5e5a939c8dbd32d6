import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useSession } from '@/context/session';
import { onBackButton } from '@/device/back-button';
import { hasKeysAtHand, TAB_KEY_SKIPS_HIDDEN_VIEWS } from '@/device/keyboard';
import type { Step } from '@/planner/check-in/check-in';
import type { Section } from '@/planner/tasks/task-rows';
import { moveFocusTo } from '@/ui/announce';
import { Button, IconButton } from '@/ui/Button';
import { AboveKeyboard, useKeyboardShown } from '@/ui/Keyboard';
import { Slide } from '@/ui/Slide';
import type { EntranceSide } from '@/ui/Slide/entrance';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL } from '@/ui/theme/shapes';

import { FlowBar } from '../layout/FlowBar';
import { Interruption } from '../layout/Interruption';
import { openProfile } from '../layout/navigation';
import { lazyComponent } from '../root/lazy-screen';
import { ExcitementStep } from './ExcitementStep';
import { useFirstPause } from './first-pause';
import { FOCUS_HEADING, useFocusLayout } from './focus-layout';
import { GratefulStep } from './GratefulStep';

// Steps 1 and 2 should not wait for the list and all that it opens.
const FocusStep = lazyComponent((screens) => screens.FocusStep);

// `visibility` takes it out of Tab's way in a browser, and a device goes by the other two.
const UNSEEN = { visibility: 'hidden', opacity: 0, pointerEvents: 'none' } as ViewStyle;
const CENTERED_TEXT = { textAlign: 'center' } as const;

/** The side that a step slides in from: the right going on, the left going back. */
function useEntrance(step: Step): EntranceSide | null {
  const [shown, setShown] = useState<{ step: Step; from: EntranceSide | null }>({
    step,
    from: null,
  });
  if (shown.step === step) return shown.from;
  const from = step > shown.step ? 'right' : 'left';
  setShown({ step, from });
  return from;
}

function Undecided(): ReactNode {
  const failure = useSession((state) => state.failure);
  return (
    failure && (
      <Interruption title="Nothing is lost" text={failure.text}>
        <Button text="Retry" surface="primary" onPress={failure.retry} />
      </Interruption>
    )
  );
}

export function PowerList(): ReactNode {
  const { act } = useCheckIn();
  const step = useSession((state) => state.draft.step);
  const decided = useSession((state) => state.gate === 'closed');
  const from = useEntrance(step);
  const [cameByReturn, setCameByReturn] = useState(false);
  const onTop = useIsFocused();
  const { short, tight } = useBreakpoints();
  // A phone on its side has room for the keyboard and the field, but not for the bar as well.
  const barless = useKeyboardShown() && short;

  const [reviewed, setReviewed] = useState<Section | null>(null);
  if (reviewed && step !== 3) setReviewed(null);
  const back = useCallback(
    () => (reviewed ? setReviewed(null) : act({ kind: 'back', from: step })),
    [act, reviewed, step],
  );

  useEffect(() => {
    if (!onTop || step === 1) return undefined;
    return onBackButton(() => {
      back();
      return true;
    });
  }, [back, onTop, step]);

  useEffect(() => {
    if (step === 2) void FocusStep.preload();
  }, [step]);

  // Step 3 is laid out unseen while the user thinks about step 2, so that it opens at once.
  const laidOutAhead = useFirstPause(TAB_KEY_SKIPS_HIDDEN_VIEWS && step > 1);
  const { headingInBar } = useFocusLayout();
  const typing = cameByReturn || hasKeysAtHand();

  if (!decided) return <Undecided />;
  return (
    <>
      {!barless && (
        <FlowBar
          step={step}
          heading={
            step === 3 &&
            headingInBar && (
              <Text
                ref={typing ? undefined : moveFocusTo}
                kind="strong"
                tone="accent"
                level={1}
                aria-label={FOCUS_HEADING}
                style={CENTERED_TEXT}
              >
                {tight ? 'Focus 4' : FOCUS_HEADING}
              </Text>
            )
          }
          onBack={step > 1 ? back : undefined}
          action={
            <IconButton icon="person" label="Profile" surface="filled" onPress={openProfile} />
          }
        />
      )}
      <View style={FILL}>
        {step < 3 && (
          <Slide key={step} from={from} style={FILL}>
            {step === 1 ? <GratefulStep /> : <ExcitementStep onLeave={setCameByReturn} />}
          </Slide>
        )}
        {(step === 3 || laidOutAhead) && (
          <View aria-hidden={step < 3} style={[StyleSheet.absoluteFill, step < 3 && UNSEEN]}>
            <Slide from={step === 3 ? from : null} style={FILL}>
              <AboveKeyboard>
                <FocusStep
                  typing={typing}
                  shown={step === 3}
                  reviewed={reviewed}
                  onReview={setReviewed}
                />
              </AboveKeyboard>
            </Slide>
          </View>
        )}
      </View>
    </>
  );
}
