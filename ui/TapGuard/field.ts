import { Keyboard, TextInput, type TextInputProps } from 'react-native';

import { forgetLastTap, isStrayTap } from '.';

let restoreFocus: (() => void) | null = null;

/** Props for every text field. A device's field takes the focus by itself, so a stray tap's is given back. */
export const GUARDED_FIELD: TextInputProps = {
  onChange: forgetLastTap,
  onPressIn(event) {
    const focused = TextInput.State.currentlyFocusedInput();
    const restore = (): void => (focused ? focused.focus() : Keyboard.dismiss());
    restoreFocus = isStrayTap(event) ? restore : null;
  },
  onPress() {
    if (restoreFocus) requestAnimationFrame(restoreFocus);
  },
};
