/** Ctrl or Cmd+Z, which only a browser reports. */
export function useUndoKey(_onUndo: () => void): void {}
