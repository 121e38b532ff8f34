/** Fetches what a file still lacks of an address, and adds it to the file. What arrived before a failure stays. */
export type Transfer = (
  path: string,
  url: string,
  watch: { signal: AbortSignal; onProgress?: (bytesInAll: number) => void },
) => Promise<void>;
