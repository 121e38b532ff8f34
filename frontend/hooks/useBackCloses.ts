/** Makes Back close something that covers the screen. A phone's own sheets do that by themselves. */
export function useBackCloses(_open: boolean, _close: () => void) {}

/** Resolves once a screen can be opened after something has closed. */
export const whenHistorySettles = () => Promise.resolve();

export function useKeptThroughBack() {}
