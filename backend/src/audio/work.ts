/** How a caller follows and stops something that takes a while. */
export interface Work {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
}
