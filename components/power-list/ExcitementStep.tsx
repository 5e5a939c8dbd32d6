import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useSession } from '@/context/session';
import { useSuggestions } from '@/context/suggestions';
import { isBlank } from '@/planner/text/text';
import { Chip } from '@/ui/Button';
import { Cluster } from '@/ui/Stack';
import { focusAtEnd } from '@/ui/TextField/caret';

import { FlowPage } from '../layout/FlowPage';
import { Question } from '../layout/Question';
import { SyncNotice } from '../sources/SyncNotice';
import { DayNote } from './DayNote';
import { LineInput } from './LineInput';
import { NoteATask } from './NoteATask';
import { useStepFocus } from './step-focus';
import { StepFooter } from './StepFooter';

function Suggestions({ onChoose }: { onChoose(text: string): void }): ReactNode {
  const suggestions = useSuggestions();
  // A chip never replaces the user's own words.
  const filled = useSession((state) => !isBlank(state.draft.excitement));
  return (
    <Cluster>
      {suggestions.map(({ text, kind }) => (
        <Chip
          key={text}
          text={text}
          icon={kind === 'event' ? 'calendar' : 'sparkle'}
          disabled={filled}
          onPress={() => onChoose(text)}
        />
      ))}
    </Cluster>
  );
}

export function ExcitementStep({ onLeave }: { onLeave(byReturn: boolean): void }): ReactNode {
  const { act } = useCheckIn();
  const field = useRef<TextInput>(null);
  useStepFocus(() => focusAtEnd(field.current));
  const next = (byReturn: boolean): void => {
    onLeave(byReturn);
    act({ kind: 'next', from: 2 });
  };
  return (
    <FlowPage footer={<StepFooter step={2} onPress={() => next(false)} />}>
      <DayNote />
      <Question
        title="What are you looking forward to?"
        subtitle="One thing in the day ahead, however small."
      />
      <LineInput ref={field} field="excitement" onReturn={() => next(true)} />
      <Suggestions
        onChoose={(text) => {
          act({ kind: 'type', field: 'excitement', text });
          field.current?.focus();
        }}
      />
      <NoteATask onDone={() => focusAtEnd(field.current)} />
      <SyncNotice of="calendars" />
    </FlowPage>
  );
}
