export const FULL_COVER_SIZE = 1400;

/** The sides, in pixels, at which a cover is served. */
export const COVER_SIZES = [160, 320, 640, FULL_COVER_SIZE] as const;
export type CoverSize = (typeof COVER_SIZES)[number];

/** The address of the smallest copy of a cover that is sharp at this many device pixels. */
export function coverAt(coverUrl: string, pixels: number): string {
  const size = COVER_SIZES.find((side) => side >= pixels) ?? FULL_COVER_SIZE;
  return `${coverUrl}${coverUrl.includes('?') ? '&' : '?'}size=${size}`;
}
