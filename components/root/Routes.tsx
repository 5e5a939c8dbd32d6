// The only import of the stack. From SDK 56, expo-router has its own copy and refuses this one.
import type { ParamListBase, StackNavigationState } from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationEventMap,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { withLayoutContext } from 'expo-router';

export { DefaultTheme, ThemeProvider as RouteTheme } from '@react-navigation/native';

const { Navigator } = createStackNavigator();

export const Routes = withLayoutContext<
  StackNavigationOptions,
  typeof Navigator,
  StackNavigationState<ParamListBase>,
  StackNavigationEventMap
>(Navigator);
