import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CENTERED } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

type Props = { title: string; text: string; detail?: string; children?: ReactNode };

/** A whole screen that says why the planner is not showing. `detail` is an error's own words. */
export function Interruption({ title, text, detail, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <Icon name="sunrise" size={56} weight={1.4} />
      <Text kind="title" tone="accent" level={1} style={styles.text}>
        {title}
      </Text>
      <Text style={styles.text}>{text}</Text>
      {Boolean(detail) && (
        <Text kind="caption" tone="accent" selectable style={styles.text}>
          {detail}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.backdrop },
  content: { ...CENTERED, flexGrow: 1, gap: 14, padding: 24 },
  actions: { gap: 10, maxWidth: 460 },
  text: { textAlign: 'center', maxWidth: 460 },
}));
