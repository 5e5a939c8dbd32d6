import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useRuntime } from '@/context/runtime';
import { useLocale, useSession, useToday } from '@/context/session';
import { GRATEFUL_FIELDS, lineProblem } from '@/planner/check-in/check-in';
import { greetingAt } from '@/planner/check-in/prompts';
import { wallClock } from '@/planner/day/day';
import { isLateNight } from '@/planner/day/new-day';
import { formatDate } from '@/planner/text/format';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { focusAtEnd } from '@/ui/TextField/caret';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { FlowPage } from '../layout/FlowPage';
import { Question } from '../layout/Question';
import { DayNote } from './DayNote';
import { LineInput } from './LineInput';
import { NoteATask } from './NoteATask';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';

function GratefulQuestion(): ReactNode {
  const today = useToday();
  const greeting = greetingAt(wallClock(useSession((state) => state.moment)).minutes);
  // Where there is room, the last word is not left alone on its line.
  const space = useBreakpoints().narrow ? ' ' : '\u00A0';
  return (
    <Question
      label={[greeting, formatDate(useLocale(), today, 'long', today)]}
      title={`What are three things you are grateful${space}for?`}
    />
  );
}

function LateNightHint(): ReactNode {
  const today = useToday();
  const moment = useSession((state) => state.moment);
  const afterFinishedDay = useSession((state) => state.afterFinishedDay);
  return (
    afterFinishedDay &&
    isLateNight(today, wallClock(moment)) && (
      <Text kind="caption" tone="accent">
        Still up? Choose a later hour under “New day starts” in Profile.
      </Text>
    )
  );
}

export function GratefulStep(): ReactNode {
  const { act } = useCheckIn();
  const fields = useRef<(TextInput | null)[]>([]);
  const { session } = useRuntime();
  const focusUnfinished = (): void => {
    const { draft } = session.state.getState();
    const unfinished = GRATEFUL_FIELDS.findIndex((field) => lineProblem(field, draft[field]));
    // With all three filled, -1 is the last field, where Return goes on.
    focusAtEnd(fields.current.at(unfinished));
  };
  useStepFocus(focusUnfinished);

  const next = (): void => act({ kind: 'next', from: 1 });
  const leave = (index: number): void => {
    const following = fields.current[index + 1];
    if (following) return focusAtEnd(following);
    focusUnfinished();
    next();
  };

  return (
    <FlowPage footer={<StepFooter step={1} onPress={next} />}>
      <DayNote />
      <GratefulQuestion />
      <Stack>
        {GRATEFUL_FIELDS.map((field, index) => (
          <LineInput
            key={field}
            field={field}

            ref={(input) => void (fields.current[index] = input)}
            onReturn={() => leave(index)}
          />
        ))}
        <NoteATask onDone={focusUnfinished} />
      </Stack>
      <LateNightHint />
    </FlowPage>
  );
}
