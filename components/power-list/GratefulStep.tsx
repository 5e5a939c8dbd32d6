import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useDay, useLocale, useToday } from '@/context/day';
import { GRATEFUL_FIELDS, lineProblem } from '@/planner/check-in';
import { wallClock } from '@/planner/day';
import { formatDate } from '@/planner/format';
import { greetingAt } from '@/planner/prompts';
import { focusAtEnd } from '@/ui/caret';
import { Stack } from '@/ui/Stack';

import { DayNote } from './DayNote';
import { LineInput } from './LineInput';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';
import { FlowPage } from '../layout/FlowPage';
import { Question } from '../layout/Question';

function Greeting(): ReactNode {
  const today = useToday();
  const moment = useDay((state) => state.moment);
  return (
    <Question
      label={formatDate(useLocale(), today, 'long', today)}
      title={greetingAt(wallClock(moment).minutes)}
      subtitle="What are three things you are grateful for?"
    />
  );
}

export function GratefulStep(): ReactNode {
  const { act } = useCheckIn();
  const fields = useRef<(TextInput | null)[]>([]);
  const unfinished = useDay(({ draft }) =>
    GRATEFUL_FIELDS.findIndex((field) => lineProblem(field, draft[field])),
  );
  // With all three filled, -1 is the last field, where Return goes on.
  const focusUnfinished = (): void => focusAtEnd(fields.current.at(unfinished));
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
      <Greeting />
      <Stack>
        {GRATEFUL_FIELDS.map((field, index) => (
          <LineInput
            key={field}
            field={field}
            number={index + 1}
            ref={(input) => void (fields.current[index] = input)}
            onReturn={() => leave(index)}
          />
        ))}
      </Stack>
    </FlowPage>
  );
}
