import { type ReactNode, useState } from 'react';

import { useDateContext } from '@/context/session';
import { addDays } from '@/planner/day/day';
import { SOMEDAY } from '@/planner/tasks/fields';
import { type Until, untilProblem } from '@/planner/tasks/putting-off';
import { formatDate } from '@/planner/text/format';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon/paths';
import { Notice } from '@/ui/Notice';
import { PickerField } from '@/ui/PickerField';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { Tile } from '@/ui/Tile';

export type PutOffChoice = { text: string; detail?: string; icon: IconName; onPress(): void };

type OnChoose = (until: Until) => void;

/** The same four ways to put a task off, wherever that is offered. */
export function usePutOffChoices(onChoose: OnChoose, onAnotherDay: () => void): PutOffChoice[] {
  const { locale, today } = useDateContext();
  const inDays = (days: number): Pick<PutOffChoice, 'detail' | 'onPress'> => {
    const until = addDays(today, days);
    return { detail: formatDate(locale, until, 'short', until), onPress: () => onChoose(until) };
  };
  return [
    { text: 'Tomorrow', icon: 'tomorrow', ...inDays(1) },
    { text: 'Next week', icon: 'nextWeek', ...inDays(7) },
    { text: 'Another day', icon: 'calendar', onPress: onAnotherDay },
    { text: 'Someday', icon: 'moon', onPress: () => onChoose(SOMEDAY) },
  ];
}

export const ANOTHER_DAY_TITLE = 'Put off until when?';

export function AnotherDay({ onChoose }: { onChoose: OnChoose }): ReactNode {
  const { locale, today } = useDateContext();
  const [until, setUntil] = useState(addDays(today, 2));
  const [tried, setTried] = useState(false);
  const problem = untilProblem(until, today);
  return (
    <>
      <Cluster>
        <PickerField
          label="Put off until"
          mode="date"
          value={until}
          text={until && formatDate(locale, until, 'long', today)}
          onChange={setUntil}
          onIncomplete={() => setUntil('')}
        />
      </Cluster>
      {tried && problem && <Notice tone="danger" text={problem} />}
      <Button
        text="Put off"
        surface="primary"
        onPress={() => (problem ? setTried(true) : onChoose(until))}
      />
    </>
  );
}

/** `onChoose` has to close the sheet, since a day may be chosen in one. */
export function PutOffTiles({ onChoose }: { onChoose: OnChoose }): ReactNode {
  const sheets = useSheets();
  const askForDay = (): void =>
    sheets.open(
      <Sheet title={ANOTHER_DAY_TITLE}>
        <AnotherDay onChoose={onChoose} />
      </Sheet>,
    );
  return usePutOffChoices(onChoose, askForDay).map((choice) => (
    <Tile key={choice.text} {...choice} />
  ));
}
