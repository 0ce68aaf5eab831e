import { z } from 'zod';
import { LIMITS } from '../limits';
import { SOCIAL_LIMITS } from '../social/limits';
import { profile } from './accounts';
import {
  congressParams,
  id,
  language,
  requiredText,
  role,
  text,
} from './fields';
import type { Refusals, Routes } from './route';

export const person = z.object({
  id,
  name: z.string(),
  affiliation: z.string(),
  photoId: id.nullable(),
});
export type Person = z.infer<typeof person>;

/** As the signed-in user sees it. A request that the other side declined still reads `sent`. */
const connectionState = z.enum(['none', 'sent', 'received', 'connected']);
export type ConnectionState = z.infer<typeof connectionState>;

const personProfile = person.extend({
  /** The ticket's. */
  role,
  /** What the person picked in their profile. */
  describedRole: role,
  bio: z.string(),
  booth: z.object({ id, label: z.string() }).nullable(),
  connection: connectionState,
  /** By the signed-in user. */
  blocked: z.boolean(),
  canMessage: z.boolean(),
  /** A meeting or a connection. */
  canRequest: z.boolean(),
});
export type PersonProfile = z.infer<typeof personProfile>;

export const facultyFields = z.object({
  name: requiredText(LIMITS.nameLength),
  affiliation: text(LIMITS.nameLength),
  bio: text(LIMITS.bioLength),
});

const personParams = congressParams.extend({ personId: id });
const speakerParams = congressParams.extend({ speakerId: id });

export const peopleRoutes = {
  searchPeople: {
    method: 'GET',
    path: '/people',
    access: 'member',
    summary:
      'A page of the visible members whose name or affiliation holds every word of `q`. Pass `next` as `after` for more.',
    query: congressParams.extend({
      q: text(SOCIAL_LIMITS.searchLength).optional(),
      role: role.optional(),
      after: text(1000).optional(),
    }),
    response: z.object({
      people: z.array(person.extend({ role })),
      next: z.string().nullable(),
    }),
  },
  getPerson: {
    method: 'GET',
    path: '/congresses/:congressId/people/:personId',
    access: 'member',
    summary:
      "A member's profile. A hidden one shows only to those already in touch with them.",
    params: personParams,
    response: personProfile,
  },
  getPhoto: {
    method: 'GET',
    path: '/congresses/:congressId/photos/:fileId',
    access: 'member',
    summary: 'The photo of a member whose profile the user may see.',
    params: congressParams.extend({ fileId: id }),
    download: 'application/octet-stream',
  },
  setPhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: 'user',
    summary: "Sets the user's photo, a PNG or JPEG.",
    upload: true,
    response: profile,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    access: 'user',
    summary: "Removes the user's photo.",
    response: profile,
  },
  setBooth: {
    method: 'PUT',
    path: '/congresses/:congressId/booth',
    access: 'member',
    summary: "Sets or clears an exhibitor's own booth.",
    params: congressParams,
    body: z.object({ pinId: id.nullable() }),
  },
  getFacultyAccount: {
    method: 'GET',
    path: '/congresses/:congressId/faculty/:speakerId/account',
    access: 'member',
    summary: 'The member behind a faculty entry, if they are in the directory.',
    params: speakerParams,
    response: z.object({ personId: id.nullable() }),
  },
  updateOwnFaculty: {
    method: 'PATCH',
    path: '/congresses/:congressId/faculty/:speakerId',
    access: 'member',
    summary: "Changes the given fields of the user's own faculty entry.",
    params: speakerParams,
    body: facultyFields.partial(),
  },
  setOwnFacultyPhoto: {
    method: 'PUT',
    path: '/congresses/:congressId/faculty/:speakerId/photo',
    access: 'member',
    summary: "Sets the photo of the user's own faculty entry.",
    params: speakerParams,
    upload: true,
  },
  removeOwnFacultyPhoto: {
    method: 'DELETE',
    path: '/congresses/:congressId/faculty/:speakerId/photo',
    access: 'member',
    summary: "Removes the photo of the user's own faculty entry.",
    params: speakerParams,
  },
  listConnections: {
    method: 'GET',
    path: '/congresses/:congressId/connections',
    access: 'member',
    summary: "The user's connections and open requests, by name.",
    params: congressParams,
    response: z.object({
      connections: z.array(z.object({ person, state: connectionState })),
    }),
  },
  requestConnection: {
    method: 'POST',
    path: '/congresses/:congressId/connections/:personId',
    access: 'member',
    summary:
      'Asks to connect. If the person has asked too, both are connected.',
    params: personParams,
  },
  acceptConnection: {
    method: 'POST',
    path: '/congresses/:congressId/connections/:personId/accept',
    access: 'member',
    summary: "Accepts the person's request to connect.",
    params: personParams,
  },
  declineConnection: {
    method: 'POST',
    path: '/congresses/:congressId/connections/:personId/decline',
    access: 'member',
    summary: "Declines the person's request to connect. They aren't told.",
    params: personParams,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'user',
    summary: 'The people whom the user has blocked.',
    response: z.object({ people: z.array(person) }),
  },
  blockPerson: {
    method: 'POST',
    path: '/blocks',
    access: 'member',
    summary:
      'Blocks a member in every congress, ends connections with them and cancels open meeting requests.',
    body: personParams,
  },
  unblockPerson: {
    method: 'DELETE',
    path: '/blocks/:personId',
    access: 'user',
    summary: 'Lifts a block.',
    params: z.object({ personId: id }),
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'user',
    summary: "Stores an installation's push registration.",
    body: z.object({
      installationId: requiredText(200),
      platform: z.enum(['ios', 'android', 'web']),
      language,
    }),
  },
} as const satisfies Routes;

export const peopleRefusals = {
  /** Hidden, gone or blocking the user. One answer for all, so that a block doesn't show. */
  person_unreachable: 403,
  person_blocked: 409,
} as const satisfies Refusals;
