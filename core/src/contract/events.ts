import { z } from 'zod';
import { id } from './fields';
import { socialClientEvents, socialServerEvents } from './socialEvents';

/** What the server sends over the socket, one JSON object a frame. */
export const serverEvent = z.discriminatedUnion('type', [
  /** The handshake was accepted, and every later event will arrive. Time to catch up. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  /** A client event was refused. `clientId` is that event's, if it had one. */
  z.object({
    type: z.literal('refused'),
    code: z.string(),
    message: z.string(),
    clientId: z.string().optional(),
  }),
  z.object({
    type: z.literal('programme.changed'),
    congressId: id,
    version: z.number(),
  }),
  z.object({ type: z.literal('stars.changed'), congressId: id }),
  /** The user's tickets, sign-ins or account changed. */
  z.object({ type: z.literal('access.changed') }),
  ...socialServerEvents,
]);
export type ServerEvent = z.infer<typeof serverEvent>;

export const clientEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  ...socialClientEvents,
]);
export type ClientEvent = z.infer<typeof clientEvent>;
