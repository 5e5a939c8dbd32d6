import { type ReactNode, useState } from 'react';

import { useSession } from '@/context/session';
import { TextButton } from '@/ui/Button';
import { FIT } from '@/ui/theme/shapes';

import { lazyComponent } from '../root/lazy-screen';

const NoteField = lazyComponent((screens) => screens.NoteField);

/** A passing thought, written down without leaving the step. `onDone` takes the focus back. */
export function NoteATask({ onDone }: { onDone(): void }): ReactNode {
  const hasText = useSession(({ draft }) => draft.newTask !== '');
  // Text from before stays in sight, and leaves the focus to the step's own field.
  const [state, setState] = useState<'closed' | 'resumed' | 'asked'>(
    hasText ? 'resumed' : 'closed',
  );
  return state === 'closed' ? (
    <TextButton text="Note a task" icon="pencil" onPress={() => setState('asked')} style={FIT} />
  ) : (
    <NoteField takesFocus={state === 'asked'} onDone={onDone} />
  );
}
