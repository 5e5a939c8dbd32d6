import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenLists } from '@/context/queries';
import { useSetting } from '@/context/settings';
import { cleanLine } from '@/planner/text/text';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { AboveKeyboard } from '@/ui/Keyboard';
import { Cluster } from '@/ui/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN, FILL } from '@/ui/theme/shapes';

import { useOpenTaskForm } from '../forms/open-task-form';
import { GUTTER, Screen } from '../layout/Screen';
import { useChosenList } from './ListChips';
import { type Filter, MasterRows, type MasterRowsProps } from './MasterRows';
import { SearchField } from './SearchField';

const FILTERS = [
  { value: 'open', text: 'Open' },
  { value: 'done', text: 'Done' },
] as const;

function SearchedRows(lists: Pick<MasterRowsProps, 'chosen' | 'onChoose'>): ReactNode {
  const [filter, setFilter] = useState<Filter>('open');
  const [typed, setTyped] = useState('');
  const query = cleanLine(typed);
  const { narrow } = useBreakpoints();
  const choice = <Choice label="Show" options={FILTERS} value={filter} onChange={setFilter} />;
  return (
    <View style={[COLUMN, FILL]}>
      <Cluster gap={10} style={styles.controls}>
        <View style={styles.search}>
          <SearchField value={typed} onChange={setTyped} />
        </View>
        {!narrow && choice}
      </Cluster>
      <MasterRows {...lists} filter={filter} query={query} above={narrow && choice} />
    </View>
  );
}

export function MasterList(): ReactNode {
  const openForm = useOpenTaskForm();
  const [chosen, choose] = useChosenList();
  const lastListId = useSetting('lastListId');
  const lastUsed = useOpenLists().find(({ id }) => id === lastListId);
  const add = {
    icon: 'plus',
    surface: 'primary',
    onPress: () => openForm(undefined, (chosen ?? lastUsed)?.id),
  } as const;
  const { wide } = useBreakpoints();
  return (
    <AboveKeyboard>
      <Screen
        title="Master list"
        column
        action={
          wide ? <Button {...add} text="New task" /> : <IconButton {...add} label="New task" />
        }
      >
        <SearchedRows chosen={chosen} onChoose={choose} />
      </Screen>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  search: { flexGrow: 1, flexBasis: 260 },
});
