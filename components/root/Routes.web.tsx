// With no headers, gestures or animation, the stack's cards would draw just this, and slow a
// browser's launch to do it. The routes and their order are still its router's.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import type { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteParams } from '../layout/navigation';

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

export const Routes = createNavigatorFactory(Navigator)() as ReturnType<
  typeof createStackNavigator<RouteParams>
>;

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
