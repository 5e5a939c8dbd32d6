import { cleanLine, isBlank, lengthProblem, TEXT_LIMITS } from '../text/text';
import { LOCAL_LIST_ID, SOURCE_NAMES, type TaskList } from './task';

export const MY_LIST: TaskList = {
  id: LOCAL_LIST_ID,
  source: 'local',
  externalId: null,
  name: 'My list',
  enabled: true,
};

/** A list's name with its source, since Apple and Google may both have one called "Work". */
export function listLabel({ name, source }: TaskList): string {
  return source === 'local' ? name : `${name} · ${SOURCE_NAMES[source]}`;
}

export function listNameProblem(name: string): string | null {
  return isBlank(name)
    ? 'Give the list a name.'
    : lengthProblem('The name', name, TEXT_LIMITS.listName);
}

export function localListNamed(lists: readonly TaskList[], typed: string): TaskList | undefined {
  const name = cleanLine(typed).toLowerCase();
  return lists.find((list) => list.source === 'local' && list.name.toLowerCase() === name);
}
