import { z } from 'zod';
import { congressParams, day, id, role } from './fields';
import type { Routes } from './route';

export const ticket = z.object({
  id,
  congressId: id,
  type: z.string(),
  role,
  code: z.string(),
  status: z.enum(['valid', 'revoked', 'used']),
});
export type Ticket = z.infer<typeof ticket>;

/** A congress as one of its ticket holders sees it. */
export const myCongress = z.object({
  id,
  name: z.string(),
  startDate: day,
  endDate: day,
  timezone: z.string(),
  programmeVersion: z.number(),
  ticket,
  /** The faculty entries linked to the user's account. */
  speakerIds: z.array(id),
});
export type MyCongress = z.infer<typeof myCongress>;

export const congressRoutes = {
  listCongresses: {
    method: 'GET',
    path: '/congresses',
    access: 'user',
    summary:
      'The congresses for which the user holds a ticket, revoked ones included.',
    response: z.object({ congresses: z.array(myCongress) }),
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/:ticketId',
    access: 'user',
    summary: "One of the user's own tickets.",
    params: z.object({ ticketId: id }),
    response: ticket.extend({ holderName: z.string() }),
  },
  getBundle: {
    method: 'GET',
    path: '/congresses/:congressId/bundle',
    access: 'member',
    summary:
      "The manifest of the programme's parts, unless the version is still `since`.",
    params: congressParams,
    query: z.object({ since: z.coerce.number<number>().int().optional() }),
    response: z.discriminatedUnion('unchanged', [
      z.object({ unchanged: z.literal(true), version: z.number() }),
      z.object({
        unchanged: z.literal(false),
        version: z.number(),
        parts: z.array(
          z.object({ name: z.string(), length: z.number(), hash: z.string() }),
        ),
      }),
    ]),
  },
  getPart: {
    method: 'GET',
    path: '/congresses/:congressId/parts/:hash',
    access: 'member',
    summary: 'One immutable part of the programme.',
    params: congressParams.extend({ hash: z.string().regex(/^[\w-]{1,64}$/) }),
    download: 'application/json',
  },
  getFile: {
    method: 'GET',
    path: '/congresses/:congressId/files/:fileId',
    access: 'member',
    summary: "An attachment, a floor image or a speaker's photo.",
    params: congressParams.extend({ fileId: id }),
    download: 'application/octet-stream',
  },
} as const satisfies Routes;
