import { type ReactNode, useState } from 'react';

import { listCommands, useCommands } from '@/context/commands';
import { useSubmission } from '@/context/submission';
import { LOCAL_LIST_ID, type TaskList } from '@/planner/tasks/task';
import { TEXT_LIMITS } from '@/planner/text/text';
import { Button, TextButton } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { useAutoFocus } from '@/ui/Overlay/auto-focus';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';

import { LimitedField } from '../forms/LimitedField';

function RenameSheet({ list }: { list: TaskList }): ReactNode {
  const commands = useCommands();
  const [name, setName] = useState(list.name);
  const { failure, submit } = useSubmission(useSheets().close);
  const focus = useAutoFocus(true);
  const save = (): void => submit(() => commands.submit(listCommands.renameList(list.id, name)));
  return (
    <Sheet title="Rename list" holdsText={name !== list.name}>
      <LimitedField
        {...focus}
        label="List name"
        showLabel
        enterKeyHint="done"
        limit={TEXT_LIMITS.listName}
        value={name}
        onChangeText={setName}
        onReturn={save}
      />
      {failure && <Failure text={failure.text} onRetry={failure.onRetry && save} />}
      <Button text="Save" surface="primary" onPress={save} />
    </Sheet>
  );
}

/** For a list that the user made. */
export function ListTools({ list }: { list: TaskList }): ReactNode {
  const sheets = useSheets();
  const { perform } = useCommands();
  if (list.source !== 'local' || list.id === LOCAL_LIST_ID) return null;
  return (
    <Cluster gap={0}>
      <TextButton
        text="Rename list"
        icon="pencil"
        onPress={() => sheets.open(<RenameSheet list={list} />)}
      />
      <TextButton
        text="Delete list"
        icon="trash"
        onPress={() => perform(listCommands.deleteList(list.id))}
      />
    </Cluster>
  );
}
