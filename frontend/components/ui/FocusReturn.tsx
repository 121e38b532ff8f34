/** A phone returns the focus from a closed window by itself. */
export const FocusReturn = () => null;
