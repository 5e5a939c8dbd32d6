import { Linking } from 'react-native';

/** Only reached from a refused permission, which the browser build never asks for. */
export function openSystemSettings(): void {
  void Linking.openSettings();
}
