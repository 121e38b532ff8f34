/** The part of a merge's address that stays the same for as long as the audio does. */
export const audioNameOf = (url: string | null) => url?.replace(/\?.*/, '').split('/').at(-1);
