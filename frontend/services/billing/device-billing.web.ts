/** A browser has no store. */
export const billing = undefined;
