import { type RefObject, useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { afterFrame } from '../timing/after-frame';

/** A longer text may be refused, and must then leave the field again. */
const NEVER_REFUSED = 1000;

/** Where `value` comes late, the browser keeps the text, and is given only changes from elsewhere. */
export function useShownText(
  box: RefObject<HTMLElement | null>,
  value: string,
  drawsLate?: boolean,
): TextInputProps {
  const [defaultValue] = useState(value);
  const [longEdits, setLongEdits] = useState(0);
  useLayoutEffect(() => {
    const field = drawsLate && box.current?.querySelector<HTMLTextAreaElement>('textarea, input');
    if (field && field.value !== value) field.value = value;
  }, [box, drawsLate, value, longEdits]);
  if (!drawsLate) return { value };
  return {
    defaultValue,
    onChange: ({ nativeEvent }) =>
      nativeEvent.text.length > NEVER_REFUSED && setLongEdits(longEdits + 1),
  };
}

/** Draws a `drawsLate` field's owner once the letter is on screen. */
export function afterKeystroke(text: string, draw: () => void): void {
  if (text.length > NEVER_REFUSED) draw();
  else afterFrame(draw);
}
