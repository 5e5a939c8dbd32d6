import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

/** A route's name is also its path. */
export const ROUTE_NAMES = [
  'welcome',
  'power-list',
  'today',
  'tasks',
  'calendar',
  'history',
  'profile',
] as const;
export type RouteName = (typeof ROUTE_NAMES)[number];
export type RouteParams = Record<RouteName, undefined>;

/** Sheets are drawn outside the navigator, and reach it through this. */
export const navigationRef = createNavigationContainerRef<RouteParams>();

export function openProfile(): void {
  navigationRef.navigate('profile');
}

export function returnTo(route: RouteName): void {
  navigationRef.dispatch(StackActions.popTo(route));
}

/** Today lies under the other screens, so Back leads there and the stack never grows. */
export function switchScreen(from: RouteName, to: RouteName): void {
  if (to === from) return;
  if (to === 'today') returnTo(to);
  else navigationRef.dispatch(from === 'today' ? StackActions.push(to) : StackActions.replace(to));
}
