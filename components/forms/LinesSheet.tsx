import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { dayCommands, useCommands } from '@/context/commands';
import { useSubmission } from '@/context/submission';
import {
  LINE_FIELDS,
  LINE_RULES,
  lineProblem,
  type Lines,
  linesProblem,
} from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { LimitedField } from './LimitedField';
import { ConfirmDiscard } from '../layout/Confirm';

/** Corrects the morning's lines, under the check-in's own rules. */
export function LinesSheet({ date, lines }: { date: PlannerDay; lines: Lines }): ReactNode {
  const { close } = useSheets();
  const commands = useCommands();
  const { failure, submit } = useSubmission(close);
  const [leaving, setLeaving] = useState(false);
  const { control, setValue, getValues, formState } = useForm({ defaultValues: lines });
  const values = { ...lines, ...useWatch({ control }) };
  const blocked = linesProblem(values, LINE_FIELDS) !== null;
  const save = (): void =>
    void (blocked || submit(() => commands.submit(dayCommands.correct(date, getValues()))));

  return (
    <Sheet
      title={leaving ? 'Discard changes?' : 'Your lines'}
      onClose={formState.isDirty ? () => setLeaving(!leaving) : undefined}
    >
      {failure && <Failure {...failure} />}
      {leaving ? (
        <ConfirmDiscard onConfirm={close} onCancel={() => setLeaving(false)} />
      ) : (
        <>
          {LINE_FIELDS.map((field) => (
            <LimitedField
              key={field}
              showLabel
              label={LINE_RULES[field].name}
              limit={LINE_RULES[field].limit}
              enterKeyHint="done"
              value={values[field]}
              problem={lineProblem(field, values[field])}
              onChangeText={(text) => setValue(field, text, { shouldDirty: true })}
              onReturn={save}
            />
          ))}
          <Button text="Save" surface="primary" disabled={blocked} onPress={save} />
        </>
      )}
    </Sheet>
  );
}
