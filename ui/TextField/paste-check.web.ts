import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';

import type { PasteTarget } from './paste-check';

/** Up to here a paste lays out within a frame, and keeps its place in the browser's own undo. */
const SMALL_PASTE = 2000;

// Looking for a place to wrap takes seconds in a very long run of letters.
const LONG_RUN = /(?:^|\s)\S{500}/;
const WRAP_ANYWHERE = { style: { wordBreak: 'break-all' } as unknown as TextStyle };

/** Hands a large paste to the field's owner, who may refuse it, before the browser lays it out. */
export function usePasteCheck(
  box: RefObject<HTMLElement | null>,
  { value, change }: PasteTarget,
): TextInputProps {
  const check = useEffectEvent((event: InputEvent) => {
    if (!event.data || event.data.length <= SMALL_PASTE || !event.cancelable) return;
    event.preventDefault();
    const field = event.target as HTMLTextAreaElement;
    const upToCaret =
      field.value.slice(0, field.selectionStart) + event.data.replace(/\r\n?/g, '\n');
    const text = upToCaret + field.value.slice(field.selectionEnd);
    change(text);
    requestAnimationFrame(() => {
      if (field.value === text) field.setSelectionRange(upToCaret.length, upToCaret.length);
    });
  });
  useEffect(() => {
    const frame = box.current;
    frame?.addEventListener('beforeinput', check);
    return () => frame?.removeEventListener('beforeinput', check);
  }, [box]);
  return LONG_RUN.test(value) ? WRAP_ANYWHERE : {};
}
