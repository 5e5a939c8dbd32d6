import type { RefObject } from 'react';
import type { TextStyle, View } from 'react-native';

/** A multiline field grows by itself on a device. */
export const GROWING: TextStyle = {};

export function useGrowing(_box: RefObject<View | null>, _value: string, _prompt?: string): void {}
