import type { ReactNode } from 'react';

import { useDateContext } from '@/context/session';
import type { AddedTask } from '@/planner/check-in/addition-types';
import { readDateWords } from '@/planner/tasks/date-words';
import type { NewTask } from '@/planner/tasks/pasted-list';
import { waitingUntil } from '@/planner/tasks/putting-off';
import { quoted } from '@/planner/tasks/task';
import { dayName, repeatName } from '@/planner/tasks/wording';
import { Chip } from '@/ui/Button';
import { FIT } from '@/ui/theme/shapes';

type Props = {
  task: NewTask;
  /** A linked task repeats at its source, if at all. */
  mayRepeat: boolean;
  onTake(task: AddedTask): void;
};

/** Words that name a date or a repeat are only ever offered. A tap adds the task without them. */
export function DateOffer({ task, mayRepeat, onTake }: Props): ReactNode {
  const dates = useDateContext();
  const found = readDateWords(task.title, dates.today, dates.locale);
  if (!found || (found.repeat && !mayRepeat)) return null;
  const { due, repeat } = found;
  const text = repeat
    ? repeatName(repeat, dates).replace('Every', 'Repeat every')
    : `Due ${dayName(due, dates)}`;
  return (
    <Chip
      text={text}
      label={`${text}: add ${quoted(found)}`}
      icon={repeat ? 'repeat' : 'calendar'}
      onPress={() => onTake({ ...task, ...found, putOff: repeat && waitingUntil(due) })}
      style={FIT}
    />
  );
}
