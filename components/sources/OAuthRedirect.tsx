import { type ReactNode, useEffect } from 'react';

import { handBackAnswer } from '@/device/oauth-redirect';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { Interruption } from '../layout/Interruption';

/** Hands Google's answer to the tab that asked. It opens no database, which that tab holds. */
export function OAuthRedirect(): ReactNode {
  useEffect(() => handBackAnswer(), []);
  return (
    <ThemeProvider>
      <Interruption title="Back to your planner" text="You can close this window." />
    </ThemeProvider>
  );
}
