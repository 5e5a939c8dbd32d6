import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { beginLaunch } from '@/context/launch';
import { isSignInWindow } from '@/device/oauth-redirect';

import { beginFonts } from './fonts';
import { Launcher } from './Launcher';

if (!isSignInWindow()) beginLaunch();
beginFonts();

/** The window that Google's answer lands in stands outside the gate, and opens no database. */
export function Root(): ReactNode {
  return isSignInWindow() ? <Slot /> : <Launcher />;
}
