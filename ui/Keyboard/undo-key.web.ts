import { useEffect } from 'react';

function isUndo({ key, code, ctrlKey, metaKey, shiftKey, altKey }: KeyboardEvent): boolean {
  if (!(ctrlKey || metaKey) || shiftKey || altKey) return false;
  // A layout in another script has its shortcuts where the US one has them.
  return /^[ -~]$/.test(key) ? key.toLowerCase() === 'z' : code === 'KeyZ';
}

function holdsText(target: EventTarget | null): boolean {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return isField && target.value !== '';
}

/** Ctrl or Cmd+Z. A field with text in it keeps that key for its own undo. */
export function useUndoKey(onUndo: () => void): void {
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (!isUndo(event) || holdsText(event.target)) return;
      event.preventDefault();
      if (!event.repeat) onUndo();
    };
    // A field's keys do not bubble.
    addEventListener('keydown', listener, true);
    return () => removeEventListener('keydown', listener, true);
  }, [onUndo]);
}
