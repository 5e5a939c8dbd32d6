import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 18,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.backdrop,
  },
}));
