import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { dayCommands, useCommands } from '@/context/commands';
import { useLocale, useToday } from '@/context/session';
import { useSubmission } from '@/context/submission';
import { type LinesForm, useKeptForm } from '@/context/unsaved-forms';
import { LINE_FIELDS, LINE_RULES, lineProblem, linesProblem } from '@/planner/check-in/check-in';
import { formatDate } from '@/planner/text/format';
import { Button } from '@/ui/Button';
import { Failure, Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { ConfirmDiscard } from '../layout/Confirm';
import { DayLines } from '../today/DayLines';
import { LimitedField } from './LimitedField';

/** Corrects the morning's lines, under the check-in's own rules, for as long as their day lasts. */
export function LinesSheet({ form }: { form: LinesForm }): ReactNode {
  const commands = useCommands();
  const locale = useLocale();
  const today = useToday();
  const [leaving, setLeaving] = useState(false);
  const { control, setValue, getValues } = useForm({ defaultValues: form.values });
  const values = { ...form.values, ...useWatch({ control }) };
  const { edited, warning, finish } = useKeptForm({ ...form, values });
  const { failure, submit } = useSubmission(finish);
  const blocked = linesProblem(values, LINE_FIELDS) !== null;
  const save = (): void =>
    void (blocked || submit(() => commands.submit(dayCommands.correct(form.date, getValues()))));

  const ended = today !== form.date;
  const title = ended ? formatDate(locale, form.date, 'long', today) : 'Your lines';
  return (
    <Sheet
      title={leaving ? 'Discard changes?' : title}
      holdsText={edited}
      onClose={edited ? () => setLeaving(!leaving) : undefined}
    >
      {leaving ? (
        <ConfirmDiscard
          cancel={ended ? 'Keep reading' : undefined}
          onConfirm={finish}
          onCancel={() => setLeaving(false)}
        />
      ) : ended ? (
        <>
          <Notice text="This day has ended, so these changes cannot be saved. Copy any words that you want to keep." />
          <DayLines lines={values} />
        </>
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
              onChangeText={(text) => setValue(field, text)}
              onReturn={save}
            />
          ))}
          {failure ? (
            <Failure text={failure.text} onRetry={failure.onRetry && save} />
          ) : (
            warning && <Failure text={warning} />
          )}
          <Button text="Save" surface="primary" disabled={blocked} onPress={save} />
        </>
      )}
    </Sheet>
  );
}
