import type { ReactNode } from 'react';

import { beginLaunch } from '@/context/launch';
import { isSignInWindow } from '@/device/oauth-redirect';

import { Launcher } from './Launcher';

if (!isSignInWindow()) beginLaunch();

type Props = { planner: ReactNode; signInPage: ReactNode };

/** The window that Google's answer lands in stands outside the gate, and opens no database. */
export function Root({ planner, signInPage }: Props): ReactNode {
  return isSignInWindow() ? signInPage : <Launcher>{planner}</Launcher>;
}
