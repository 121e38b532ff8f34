import type { Routes } from '../http/app';
import { healthRoutes } from './health';

/** Served under /api/v1. */
export const API_ROUTES: Routes[] = [healthRoutes];

/** Served from the root: what podcast apps and browsers open, such as feeds, covers and audio. */
export const PAGE_ROUTES: Routes[] = [];
