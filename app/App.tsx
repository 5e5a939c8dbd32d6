import type { ReactNode } from 'react';

import { Root } from '@/components/root/Root';

import { Navigator } from './Navigator';
import OAuthRedirect from './oauthredirect';

export function App(): ReactNode {
  return <Root planner={<Navigator />} signInPage={<OAuthRedirect />} />;
}
