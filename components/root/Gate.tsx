import { usePathname } from 'expo-router';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';
import { useSetting } from '@/context/settings';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { useColors } from '@/ui/theme/ThemeProvider';

import { Coverable } from './Coverable';
import { DefaultTheme, Routes, RouteTheme } from './Routes';
import { Shell } from '../layout/Shell';

/** Details of one screen do not stay open over the next, or over the gate. */
function SheetCloser(): null {
  const { closeViews } = useSheets();
  const path = usePathname();
  const gate = useSession((state) => state.gate);
  useLayoutEffect(closeViews, [closeViews, path, gate]);
  return null;
}

/** A route that is guarded does not exist, and a link to it shows the first route that does. */
export function Gate(): ReactNode {
  const open = useSession((state) => state.gate === 'open');
  const onboarded = useSetting('onboarded');
  // After "Delete all data" the address is still Profile's, and the app must begin at Welcome.
  const [leavingProfile, setLeavingProfile] = useState(useRuntime().wiped);
  const onProfile = usePathname() === '/profile';
  if (leavingProfile && !onProfile) setLeavingProfile(false);
  const { page } = useColors();
  return (
    <Shell withSidebar={open}>
      <SheetCloser />
      <RouteTheme value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}>
        <Routes
          screenLayout={({ children }) => <Coverable>{children}</Coverable>}
          screenOptions={{
            headerShown: false,
            detachPreviousScreen: false,
            // An animation would show a guarded screen on its way out.
            animation: 'none',
            gestureEnabled: false,
            cardStyle: { flex: 1 },
          }}
        >
          <Routes.Protected guard={!open && !onboarded}>
            <Routes.Screen name="welcome" />
          </Routes.Protected>
          <Routes.Protected guard={!open && onboarded}>
            <Routes.Screen name="power-list" />
          </Routes.Protected>
          <Routes.Protected guard={open}>
            <Routes.Screen name="today" />
            <Routes.Screen name="tasks" />
            <Routes.Screen name="calendar" />
            <Routes.Screen name="history" />
          </Routes.Protected>
          <Routes.Protected guard={!leavingProfile}>
            <Routes.Screen name="profile" />
          </Routes.Protected>
          {/* So "/" and unknown paths open on the right screen, with no redirect to wait for. */}
          <Routes.Protected guard={false}>
            <Routes.Screen name="index" />
            <Routes.Screen name="+not-found" />
            <Routes.Screen name="oauthredirect" />
          </Routes.Protected>
        </Routes>
      </RouteTheme>
    </Shell>
  );
}
