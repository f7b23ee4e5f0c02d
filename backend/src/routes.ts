import type { Routes } from './common/http';
import { accountDeletionRoutes } from './modules/accountDeletion';
import { accountExportRoutes } from './modules/accountExport';
import { accountRoutes } from './modules/accounts';
import { aiRoutes } from './modules/ai';
import { attachmentRoutes } from './modules/attachments';
import { authRoutes } from './modules/auth';
import { billingRoutes } from './modules/billing';
import { calendarRoutes } from './modules/calendars';
import { guideRoutes } from './modules/guide';
import { healthRoutes } from './modules/health';
import { placeRoutes } from './modules/places';
import { sharingRoutes } from './modules/sharing';
import { supportRoutes } from './modules/support';
import { syncRoutes } from './modules/sync';

/** Each gets a Fastify context of its own, so its hooks and body parsers touch no other. */
export const ROUTES: Record<string, Routes> = {
  accountDeletion: accountDeletionRoutes,
  accountExport: accountExportRoutes,
  accounts: accountRoutes,
  ai: aiRoutes,
  attachments: attachmentRoutes,
  auth: authRoutes,
  billing: billingRoutes,
  calendars: calendarRoutes,
  guide: guideRoutes,
  health: healthRoutes,
  places: placeRoutes,
  sharing: sharingRoutes,
  support: supportRoutes,
  sync: syncRoutes,
};
