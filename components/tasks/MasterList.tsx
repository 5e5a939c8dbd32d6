import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cleanLine } from '@/planner/text/text';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { AboveKeyboard } from '@/ui/Keyboard';
import { Cluster } from '@/ui/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';

import { type Filter, MasterRows } from './MasterRows';
import { SearchField } from './SearchField';
import { useOpenTaskForm } from '../forms/open-task-form';
import { GUTTER, Screen } from '../layout/Screen';

const FILTERS = [
  { value: 'open', text: 'Open' },
  { value: 'done', text: 'Done' },
] as const;

function SearchedRows(): ReactNode {
  const [filter, setFilter] = useState<Filter>('open');
  const [typed, setTyped] = useState('');
  // A letter shows at once, and its results follow.
  const query = useDeferredValue(cleanLine(typed));
  const { narrow } = useBreakpoints();
  const choice = <Choice label="Show" options={FILTERS} value={filter} onChange={setFilter} />;
  return (
    <>
      <Cluster gap={10} style={styles.controls}>
        <View style={styles.search}>
          <SearchField value={typed} onChange={setTyped} />
        </View>
        {!narrow && choice}
      </Cluster>
      <MasterRows filter={filter} query={query} above={narrow && choice} />
    </>
  );
}

export function MasterList(): ReactNode {
  const openForm = useOpenTaskForm();
  const add = { icon: 'plus', surface: 'primary', onPress: () => openForm() } as const;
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
        <SearchedRows />
      </Screen>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  controls: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 8 },
  search: { flexGrow: 1, flexBasis: 260 },
});
