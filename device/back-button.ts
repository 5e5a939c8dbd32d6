import { BackHandler } from 'react-native';

/** Android's back button. The listener returns whether it dealt with the press. */
export function onBackButton(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
