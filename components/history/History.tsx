import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { wordsOf } from '@/planner/search/search';
import { IconButton, TextButton } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';

import { GUTTER, Screen } from '../layout/Screen';
import { SearchField } from '../tasks/SearchField';
import { DayList } from './DayList';
import { FoundDays } from './FoundDays';
import { MonthSheet } from './MonthSheet';

function MonthButton({ onChoose }: { onChoose(until: PlannerDay): void }): ReactNode {
  const sheets = useSheets();
  const open = (): void => sheets.open(<MonthSheet onChoose={onChoose} />);
  return useBreakpoints().textWidth < 360 ? (
    <IconButton icon="calendar" label="Go to month" surface="filled" onPress={open} />
  ) : (
    <TextButton icon="calendar" text="Go to month" onPress={open} />
  );
}

export function History(): ReactNode {
  const today = useToday();
  const [query, setQuery] = useState('');
  const searching = wordsOf(query).length > 0;
  const [fieldTouched, setFieldTouched] = useState(false);
  // A null `until` follows today. Each visit to a month starts its list afresh.
  const [{ until, visit }, setPlace] = useState({ until: null as PlannerDay | null, visit: 0 });
  const goTo = (date: PlannerDay): void => {
    setQuery('');
    setPlace({ until: date === today ? null : date, visit: visit + 1 });
  };
  return (
    <Screen title="History" column action={<MonthButton onChoose={goTo} />}>
      <View style={styles.search} onFocus={() => setFieldTouched(true)}>
        <SearchField label="Search your days" value={query} onChange={setQuery} />
      </View>
      {/* Mounted as soon as the field has the focus, so the days load before the first letter. */}
      {(fieldTouched || searching) && <FoundDays query={searching ? query : null} />}
      {!searching && <DayList key={visit} until={until ?? today} onToday={() => goTo(today)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
