import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

export const ShownContext = createContext(true);

// Android makes a Modal's window focusable only after showing it, and a field that took the focus
// before then gets no keyboard.
export const WAITS_FOR_WINDOW = Platform.OS === 'android';
const WINDOW_FOCUS_TIME = 100;

type AutoFocus = { ref: RefObject<TextInput | null>; autoFocus: boolean };

/** The props for a field that takes the focus as its overlay opens. */
export function useAutoFocus(wanted: boolean): AutoFocus {
  const ref = useRef<TextInput>(null);
  const due = useContext(ShownContext) && wanted && WAITS_FOR_WINDOW;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_FOCUS_TIME);
    return () => clearTimeout(timer);
  }, [due]);
  return { ref, autoFocus: wanted && !WAITS_FOR_WINDOW };
}
