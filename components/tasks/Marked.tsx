import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { markMatches } from '@/planner/search/marks';
import { themedStyles } from '@/ui/theme/ThemeProvider';

/** The search whose matches are marked. Only the words that it marks are drawn again for a letter. */
export const QueryContext = createContext('');

/** For the inside of a `Text`. With no `query` of its own, it marks the context's. */
export function Marked({ text, query: own }: { text: string; query?: string }): ReactNode {
  const shared = useContext(QueryContext);
  const query = own ?? shared;
  const styles = useStyles();
  if (!query) return text;
  return markMatches(text, query).map((part, index) =>
    part.matched ? (
      <NativeText key={index} style={styles.mark}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { backgroundColor: colors.borderStrong, color: colors.text },
}));
