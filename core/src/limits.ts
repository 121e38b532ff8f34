/** Sizes that the app and the server both enforce. */
export const LIMITS = {
  uploadBytes: 500 * 1024 * 1024,
  /** A take joined from parts: room for six hours of uncompressed stereo. */
  takeBytes: 5 * 1024 ** 3,
  partsPerTake: 100,
  episodeMs: 6 * 60 * 60 * 1000,
  shortestCropMs: 1000,
  segments: 1000,
  cutsPerSegment: 10_000,
  marksPerSegment: 1000,
  segmentName: 120,
  removedTakeDays: 30,
  savedSounds: 500,
  soundName: 100,
  coverBytes: 40 * 1024 * 1024,
  smallestCoverSide: 300,
  invitedListeners: 1000,
  emailInFeedDays: 7,
  deletedPodcastDays: 30,
  pageSize: 20,
} as const;
