import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { applicationId } from 'expo-application';
import { getLinkingURL } from 'expo-linking';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';
import { onHistoryMove } from '@/device/back-button';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { useColors } from '@/ui/theme/ThemeProvider';

import { navigationRef, ROUTE_NAMES, type RouteName, type RouteParams } from '../layout/navigation';
import { Shell } from '../layout/Shell';
import { Sidebar } from '../layout/Sidebar';
import { Coverable } from './Coverable';
import { Routes } from './Routes';

const LINKING: LinkingOptions<RouteParams> = {
  prefixes: ['mindful-daily-planner://', `${applicationId}://`],
  // On a device expo-auth-session takes Google's answer itself, and the screen must stay.
  filter: (url) => !url.includes(':/oauthredirect'),
  config: { screens: Object.fromEntries(ROUTE_NAMES.map((name) => [name, name])) },
  // The default draws nothing until the link has come, and drops one that takes over 150 ms.
  getInitialURL: () => getLinkingURL(),
  // A link to a screen that is already open returns to it. The default would open a second one.
  getActionFromState({ routes: [route] }) {
    const allowed = navigationRef.getRootState()?.routeNames ?? [];
    const name = allowed.find((one) => one === route?.name) ?? allowed[0];
    return name ? { type: 'NAVIGATE', payload: { name, pop: true } } : undefined;
  },
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  detachPreviousScreen: false,
  // An animation would show a guarded screen on its way out.
  animation: 'none',
  gestureEnabled: false,
  cardStyle: { flex: 1 },
};

// After "Delete all data" the address is still Profile's.
const AT_WELCOME = { routes: [{ name: 'welcome' }] };

/** Details of one screen do not stay open over the next, or over the gate. */
function SheetCloser({ route }: { route: RouteName }): null {
  const { closeViews } = useSheets();
  const gate = useSession((state) => state.gate);
  useLayoutEffect(closeViews, [closeViews, route, gate]);
  return null;
}

/** The navigator ignores Back or Forward into a route that the gate has closed, address and all. */
function correctAddress(path: string): void {
  const state = navigationRef.getRootState();
  // Any new state makes it write the address of the screen that shows.
  if (state && !state.routeNames.includes(path.slice(1))) navigationRef.resetRoot({ ...state });
}

type Props = { withSidebar: boolean; children: ReactNode };

/** Draws the screens that are its children in the shell, and keeps the address in step with them. */
export function Router({ withSidebar, children }: Props): ReactNode {
  const { wiped } = useRuntime();
  const { page } = useColors();
  useEffect(() => onHistoryMove(correctAddress), []);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      initialState={wiped ? AT_WELCOME : undefined}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Routes.Navigator
        layout={({ state, children: screens }) => {
          const route = state.routes[state.index]?.name as RouteName;
          return (
            <Shell sidebar={withSidebar && <Sidebar route={route} />}>
              <SheetCloser route={route} />
              {screens}
            </Shell>
          );
        }}
        screenLayout={({ children: screen }) => <Coverable>{screen}</Coverable>}
        screenOptions={SCREEN_OPTIONS}
      >
        {children}
      </Routes.Navigator>
    </NavigationContainer>
  );
}
