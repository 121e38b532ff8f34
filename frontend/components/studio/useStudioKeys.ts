export interface StudioKeys {
  /** How many sheets may be open while the keys still work: one where the editor covers the screen. */
  sheets: number;
  play: () => void;
  undo: () => void;
  redo: () => void;
  /** Escape, for a pane that is no sheet and so does not close by itself. */
  leave?: () => void;
}

/** Keyboard shortcuts exist only in a browser. Each has a button too. */
export function useStudioKeys(_keys: StudioKeys) {}
