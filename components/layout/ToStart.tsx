import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function ToStart(): ReactNode {
  return <Redirect href="/" />;
}
