/** Indian scripts stack marks above and below their letters, and join them, so they need taller lines and no tracking. */
export const hasIndianScript = (text: string) => /[\u0900-\u0DFF]/.test(text);

/** What each of Inter's two web files holds, as CSS ranges. */
export const LATIN_RANGES = {
  basic: 'U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212',
  extended: 'U+0100-02FF, U+1E00-1E9F, U+1EF2-1EFF, U+20A0-20C0',
};
