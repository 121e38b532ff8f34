import type { Routes } from '../http/app';
import { accountRoutes } from './accounts';
import { coverRoutes } from './covers';
import { episodeRoutes } from './episodes';
import { feedRoutes } from './feeds';
import { healthRoutes } from './health';
import { podcastRoutes } from './podcasts';

/** Served under /api/v1. */
export const API_ROUTES: Routes[] = [accountRoutes, podcastRoutes, episodeRoutes, healthRoutes];

/** Served from the root: what podcast apps and browsers open, such as feeds, covers and audio. */
export const PAGE_ROUTES: Routes[] = [feedRoutes, coverRoutes];
