// With no headers, gestures or animation, the stack's cards would draw just this, and take a
// fifth of a browser's launch to do it. The routes and their order are still its router's.
import { StackRouter, useNavigationBuilder, useTheme } from '@react-navigation/native';
import { withLayoutContext } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export { DefaultTheme, ThemeProvider as RouteTheme } from '@react-navigation/native';

function Navigator(props: Parameters<typeof useNavigationBuilder>[1]): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const backgroundColor = useTheme().colors.background;
  return (
    <NavigationContent>
      <View style={styles.stack}>
        {state.routes.map(({ key }, index) => (
          <View
            key={key}
            aria-hidden={index !== state.index}
            style={[StyleSheet.absoluteFill, { backgroundColor }]}
          >
            {descriptors[key]?.render()}
          </View>
        ))}
      </View>
    </NavigationContent>
  );
}

export const Routes = withLayoutContext(Navigator);

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
