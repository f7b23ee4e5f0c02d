import type { Routes } from './common/http';
import { accountRoutes } from './modules/accounts';
import { authRoutes } from './modules/auth';
import { guideRoutes } from './modules/guide';
import { healthRoutes } from './modules/health';
import { placeRoutes } from './modules/places';
import { syncRoutes } from './modules/sync';

/** Each gets a Fastify context of its own, so its hooks and body parsers touch no other. */
export const ROUTES: Record<string, Routes> = {
  accounts: accountRoutes,
  auth: authRoutes,
  guide: guideRoutes,
  health: healthRoutes,
  places: placeRoutes,
  sync: syncRoutes,
};
