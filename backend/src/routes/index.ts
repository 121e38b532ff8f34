import type { Routes } from '../http/app';
import { accountRoutes } from './accounts';
import { aiRoutes } from './ai';
import { analyticsRoutes } from './analytics';
import { appLinkRoutes } from './app-links';
import { audioRoutes } from './audio';
import { billingRoutes } from './billing';
import { catalogRoutes } from './catalog';
import { cleaningRoutes } from './cleaning';
import { coverRoutes } from './covers';
import { deviceRoutes } from './devices';
import { distributionRoutes, partnerRoutes } from './distribution';
import { embedRoutes } from './embed';
import { enclosureRoutes } from './enclosures';
import { episodeRoutes } from './episodes';
import { feedRoutes } from './feeds';
import { healthRoutes } from './health';
import { libraryRoutes } from './library';
import { listenerRoutes } from './listeners';
import { mediaRoutes } from './media';
import { mergeRoutes } from './merges';
import { micrositeRoutes } from './microsite';
import { moderationRoutes } from './moderation';
import { playlistRoutes } from './playlists';
import { podcastRoutes } from './podcasts';
import { publishingRoutes } from './publishing';
import { reactionRoutes } from './reactions';
import { savedSoundRoutes } from './saved-sounds';
import { segmentRoutes } from './segments';
import { socialSignInRoutes } from './social-sign-in';
import { subscriptionRoutes } from './subscriptions';
import { membershipRoutes, teamRoutes } from './team';
import { threadRoutes } from './threads';
import { transcriptRoutes, webVttRoutes } from './transcripts';
import { uploadRoutes } from './uploads';

/** Served under /api/v1. */
export const API_ROUTES: Routes[] = [
  accountRoutes,
  socialSignInRoutes,
  deviceRoutes,
  billingRoutes,
  podcastRoutes,
  episodeRoutes,
  publishingRoutes,
  listenerRoutes,
  distributionRoutes,
  teamRoutes,
  membershipRoutes,
  segmentRoutes,
  uploadRoutes,
  mediaRoutes,
  libraryRoutes,
  savedSoundRoutes,
  cleaningRoutes,
  mergeRoutes,
  aiRoutes,
  transcriptRoutes,
  catalogRoutes,
  subscriptionRoutes,
  playlistRoutes,
  reactionRoutes,
  threadRoutes,
  moderationRoutes,
  analyticsRoutes,
  healthRoutes,
];

/** Served from the root: what podcast apps and browsers open, such as feeds, covers and audio. */
export const PAGE_ROUTES: Routes[] = [
  feedRoutes,
  coverRoutes,
  audioRoutes,
  enclosureRoutes,
  micrositeRoutes,
  embedRoutes,
  partnerRoutes,
  webVttRoutes,
  appLinkRoutes,
];
