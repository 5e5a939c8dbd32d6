// The page's viewport setting makes a browser shrink the window for its keyboard.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { FormPageProps } from './index';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const AboveKeyboard = KeyboardRoot;

export function useKeyboardShown(): boolean {
  return false;
}

export function FormPage({ footer, ...scroll }: FormPageProps): ReactNode {
  return (
    <>
      <ScrollView {...scroll} />
      {footer}
    </>
  );
}
