import type { KeyboardEvent } from 'react';
import type { TextInputProps } from 'react-native';

import type { FieldKeys } from './field-keys';

// Safari ends a composition before its Return arrives, and only this key code gives it away.
const INPUT_METHOD_KEY = 229;

/** react-native-web ignores `submitBehavior` in a multiline field. */
export function fieldKeyProps({ onReturn, onArrowDown }: FieldKeys): TextInputProps {
  return {
    onKeyPress(press) {
      const event = press as unknown as KeyboardEvent;
      if (event.nativeEvent.isComposing || event.keyCode === INPUT_METHOD_KEY) return;
      const handler = event.key === 'Enter' ? onReturn : event.key === 'ArrowDown' && onArrowDown;
      if (!handler) return;
      event.preventDefault();
      if (!event.repeat) handler();
    },
  };
}
