import { BackHandler } from 'react-native';

/** Android's back button. The listener returns whether it dealt with the press. */
export function onBackButton(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}

/** A browser's Back or Forward, with the path that it led to. A device has neither. */
export function onHistoryMove(_listener: (path: string) => void): () => void {
  return () => {};
}
