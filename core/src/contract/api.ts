import { z } from 'zod';
import { accountRefusals, accountRoutes } from './accounts';
import { congressRoutes } from './congresses';
import { starRoutes } from './stars';
import { importRefusals, importRoutes } from './imports';
import { consoleRefusals, consoleRoutes } from './console';
import { announcementRoutes } from './announcements';
import { peopleRefusals, peopleRoutes } from './people';
import { meetingRefusals, meetingRoutes } from './meetings';
import { chatRoutes } from './chat';
import { assistantRefusals, assistantRoutes } from './assistant';
import { passkeyRefusals, passkeyRoutes } from './passkeys';
import { erasureRoutes } from './erasure';

/** Every HTTP route. It types the server's handlers and the app's client. */
export const routes = {
  ...accountRoutes,
  ...congressRoutes,
  ...starRoutes,
  ...importRoutes,
  ...consoleRoutes,
  ...announcementRoutes,
  ...peopleRoutes,
  ...meetingRoutes,
  ...chatRoutes,
  ...assistantRoutes,
  ...passkeyRoutes,
  ...erasureRoutes,
};
export type Api = typeof routes;
export type RouteName = keyof Api;

export const refusalStatus = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  ticket_revoked: 403,
  not_found: 404,
  last_organizer: 409,
  too_large: 413,
  unsupported_file: 415,
  ...accountRefusals,
  ...importRefusals,
  ...consoleRefusals,
  ...peopleRefusals,
  ...meetingRefusals,
  ...assistantRefusals,
  ...passkeyRefusals,
};
export type RefusalCode = keyof typeof refusalStatus;

/** The body of every refusal. `message` is English, for scripts; `details` fill the app's translation. */
export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
