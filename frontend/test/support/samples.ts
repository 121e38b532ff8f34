import { randomUUID } from 'node:crypto';

const CREATED = '2026-03-14T09:00:00.000Z';

export const aUser = (changes = {}) => ({
  id: randomUUID(),
  email: 'asha@example.com',
  displayName: '',
  plan: 'free',
  proExpiresAt: null,
  theme: 'system',
  locale: 'en',
  createdAt: CREATED,
  ...changes,
});

export const aPodcast = (changes = {}) => ({
  id: randomUUID(),
  ownerId: randomUUID(),
  title: 'Night Tales',
  description: '',
  category: 'Fiction',
  language: 'en',
  coverUrl: 'https://mynah.test/covers/night-tales.jpg',
  explicit: false,
  visibility: 'public',
  websiteUrl: null,
  trackingPrefix: null,
  rssUrl: 'https://mynah.test/feeds/night-tales.xml',
  micrositeEnabled: true,
  status: 'active',
  createdAt: CREATED,
  themePiece: null,
  publishedCount: 0,
  scheduledCount: 0,
  failedCount: 0,
  coverId: null,
  emailInFeedUntil: null,
  role: 'owner',
  plan: 'free',
  draftCount: 0,
  ...changes,
});

export const anEpisode = (changes = {}) => ({
  id: randomUUID(),
  podcastId: randomUUID(),
  title: 'The last lighthouse',
  description: '',
  showNotes: '',
  audioUrl: null,
  chapters: [],
  hasNewerMerge: false,
  durationSec: 0,
  status: 'draft',
  scheduledAt: null,
  publishedAt: null,
  transcriptId: null,
  loveCount: 0,
  commentCount: 0,
  updatedAt: CREATED,
  merge: { status: 'none', progress: 0, reason: null, reasonCode: null, url: null, durationMs: null },
  ...changes,
});

export const aShow = (changes = {}) => ({
  ...aPodcast({ role: 'listener' }),
  author: 'Asha Rao',
  summary: '',
  episodeCount: 1,
  lastPublishedAt: CREATED,
  subscription: null,
  ...changes,
});

/** As listeners get it, in a list or by itself. */
export const aPlayableEpisode = (changes = {}) => ({
  ...anEpisode({ audioUrl: 'https://mynah.test/enclosures/lighthouse.mp3', durationSec: 600, publishedAt: CREATED }),
  summary: '',
  audioBytes: 9_600_000,
  showTitle: 'Night Tales',
  coverUrl: aPodcast().coverUrl,
  explicit: false,
  ownerId: randomUUID(),
  role: 'listener',
  ...changes,
});

export const aPage = (items, nextPage = null) => ({ items, nextPage });
