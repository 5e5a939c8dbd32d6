import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { beginLaunch } from '@/context/launch';
import { isSignInWindow } from '@/device/oauth-redirect';

import { Launcher } from './Launcher';

if (!isSignInWindow()) beginLaunch();

/** The window that Google's answer lands in stands outside the gate, and opens no database. */
export function Root(): ReactNode {
  return isSignInWindow() ? <Slot /> : <Launcher />;
}
