import { randomUUID } from 'expo-crypto';

import { listCommands, useCommands } from '@/context/commands';
import { useLists } from '@/context/queries';
import { localListNamed } from '@/planner/tasks/lists';

/** Resolves to the id of the local list with this name, which is made if there is none. */
export function useListNamed(): (name: string) => Promise<string> {
  const lists = useLists();
  const { submit } = useCommands();
  return async (name) => {
    const known = localListNamed(lists ?? [], name);
    const id = known?.id ?? randomUUID();
    if (!known) await submit(listCommands.makeList(id, name));
    return id;
  };
}
