import type { ReactNode } from 'react';

import { useDateContext } from '@/context/session';
import { SOMEDAY } from '@/planner/tasks/fields';
import { isPutOff, returnDay, type Until } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import { dayName } from '@/planner/tasks/wording';
import { Chip, TextButton } from '@/ui/Button';
import { Cluster, Section } from '@/ui/Stack';

import { usePutOffChoices } from '../tasks/PutOffTiles';

type Props = {
  task: Task;
  onChoose(until: Until): void;
  onAnotherDay(): void;
  onBringBack(): void;
};

/** Each of these saves the form and acts at once. */
export function PutOffField({ task, onChoose, onAnotherDay, onBringBack }: Props): ReactNode {
  const dates = useDateContext();
  const choices = usePutOffChoices(onChoose, onAnotherDay);
  const until = isPutOff(task, dates.today) && returnDay(task);
  return (
    <Section
      title={
        until
          ? `Put off until ${until === SOMEDAY ? 'someday' : dayName(until, dates)}`
          : 'Put off until'
      }
      action={until && <TextButton text="Bring back" icon="undo" onPress={onBringBack} />}
    >
      <Cluster gap={6}>
        {choices.map(({ text, onPress }) => (
          <Chip small key={text} text={text} onPress={onPress} />
        ))}
      </Cluster>
    </Section>
  );
}
