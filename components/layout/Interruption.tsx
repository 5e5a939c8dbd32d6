import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CENTERED } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

type Props = { title: string; text: string; children?: ReactNode };

/** A whole screen that says why the planner is not showing. */
export function Interruption({ title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <Icon name="sunrise" size={56} weight={1.4} />
      <Text kind="title" tone="accent" level={1} style={styles.text}>
        {title}
      </Text>
      <Text style={styles.text}>{text}</Text>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.backdrop },
  content: { ...CENTERED, flexGrow: 1, gap: 14, padding: 24 },
  text: { textAlign: 'center', maxWidth: 460 },
}));
