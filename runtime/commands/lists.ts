import { Refusal } from '@/planner/refusal';
import { listNameProblem, localListNamed } from '@/planner/tasks/lists';
import { quoted, type TaskList } from '@/planner/tasks/task';
import { cleanLine } from '@/planner/text/text';
import type { Reader } from '@/storage/database';
import { readLists } from '@/storage/lists';
import { deleteLocalList, restoreLocalList, saveLocalList } from '@/storage/local-lists';

import { type Command, silently } from './command';

const GONE = 'That list is no longer here.';

/** The name as it is stored, and the list that has this id so far. */
async function checked(
  reader: Reader,
  id: string,
  typed: string,
): Promise<[string, TaskList | undefined]> {
  const problem = listNameProblem(typed);
  if (problem) throw new Refusal(problem);
  const lists = await readLists(reader);
  const twin = localListNamed(lists, typed);
  if (twin && twin.id !== id)
    throw new Refusal(`You already have a list called ${quoted({ title: twin.name })}.`);
  return [cleanLine(typed), lists.find((list) => list.id === id)];
}

export function makeList(id: string, typed: string): Command {
  return {
    quiet: true,
    async run(writer) {
      const [name] = await checked(writer, id, typed);
      await saveLocalList(writer, id, name);
      return { report: { kind: 'listMade', list: name }, inverse: deleteList(id) };
    },
  };
}

export function renameList(id: string, typed: string): Command {
  return {
    quiet: true,
    async run(writer) {
      const [name, list] = await checked(writer, id, typed);
      if (list?.source !== 'local') throw new Refusal(GONE);
      await saveLocalList(writer, id, name);
      return { report: { kind: 'listRenamed', list: name }, inverse: renameList(id, list.name) };
    },
  };
}

export function deleteList(id: string): Command {
  return {
    rearranges: true,
    async run(writer) {
      const list = await deleteLocalList(writer, id);
      if (!list) throw new Refusal(GONE);
      return {
        report: { kind: 'listDeleted', list: list.name },
        inverse: silently((later) => restoreLocalList(later, list)),
      };
    },
  };
}
