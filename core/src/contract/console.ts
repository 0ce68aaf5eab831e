import { z } from 'zod';
import {
  accountLink,
  congressFields,
  levelFields,
  name,
  pinFields,
  roomFields,
  sessionFields,
  speakerFields,
  talkFields,
  ticketOrder,
} from '../console/fields';
import { ATTACHMENT_KINDS } from '../programme/model';
import { ticket } from './congresses';
import { congressParams, day, id, text } from './fields';
import type { Refusals, Routes } from './route';

const saved = z.object({ id });

const listedTicket = ticket.omit({ congressId: true }).extend({
  email: z.string(),
  /** Null until the holder has signed in. */
  holderName: z.string().nullable(),
});
export type ListedTicket = z.infer<typeof listedTicket>;

const onCongress = { access: 'organizer', params: congressParams } as const;
const onItem = {
  access: 'organizer',
  params: congressParams.extend({ id }),
} as const;

export const consoleRoutes = {
  createCongress: {
    method: 'POST',
    path: '/congresses',
    access: 'user',
    summary: 'Creates a congress. Only for an address in ORGANIZER_EMAILS.',
    body: congressFields,
    response: saved,
  },
  updateCongress: {
    ...onCongress,
    method: 'PUT',
    path: '/congresses/:congressId',
    summary: "Changes a congress's name, dates or zone.",
    body: congressFields,
  },
  getSessionFields: {
    ...onItem,
    method: 'GET',
    path: '/congresses/:congressId/sessions/:id',
    summary: 'A session, to edit.',
    response: sessionFields,
  },
  saveSession: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/sessions',
    summary: 'Adds a session or, given its id and revision, changes it.',
    body: sessionFields,
    response: saved,
  },
  getTalkFields: {
    ...onItem,
    method: 'GET',
    path: '/congresses/:congressId/talks/:id',
    summary: 'A talk, to edit.',
    response: talkFields,
  },
  saveTalk: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/talks',
    summary: 'Adds a talk or, given its id and revision, changes it.',
    body: talkFields,
    response: saved,
  },
  moveTalk: {
    ...onItem,
    method: 'POST',
    path: '/congresses/:congressId/talks/:id/move',
    summary: 'Swaps a talk with the one before or after it in its session.',
    body: z.object({ direction: z.enum(['up', 'down']) }),
  },
  setCancelled: {
    ...onItem,
    method: 'PUT',
    path: '/congresses/:congressId/entries/:id/cancelled',
    summary: 'Cancels or restores a session or a talk.',
    body: z.object({ cancelled: z.boolean() }),
  },
  saveRoom: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/rooms',
    summary: 'Adds a room or, given its id, renames it.',
    body: roomFields,
    response: saved,
  },
  deleteRoom: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/rooms/:id',
    summary: 'Deletes a room that no session uses, with its pin.',
  },
  getSpeakerFields: {
    ...onItem,
    method: 'GET',
    path: '/congresses/:congressId/speakers/:id',
    summary: 'A speaker, to edit.',
    response: speakerFields,
  },
  saveSpeaker: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/speakers',
    summary: 'Adds a speaker or, given the id, changes one.',
    body: speakerFields,
    response: saved,
  },
  linkSpeaker: {
    ...onItem,
    method: 'PUT',
    path: '/congresses/:congressId/speakers/:id/link',
    summary: 'Links a speaker to the account with an address.',
    body: z.object({ email: accountLink }),
  },
  setSpeakerPhoto: {
    ...onItem,
    method: 'PUT',
    path: '/congresses/:congressId/speakers/:id/photo',
    summary: "Sets a speaker's photo, a PNG or JPEG.",
    upload: true,
  },
  removeSpeakerPhoto: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/speakers/:id/photo',
    summary: "Removes a speaker's photo.",
  },
  deleteSpeaker: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/speakers/:id',
    summary: 'Deletes a speaker whom no session or talk names.',
  },
  addAttachment: {
    ...onItem,
    method: 'POST',
    path: '/congresses/:congressId/entries/:id/attachments',
    summary: 'Attaches a PDF or an image to a session or a talk.',
    query: z.object({ name, kind: z.enum(ATTACHMENT_KINDS) }),
    upload: true,
    response: saved,
  },
  deleteAttachment: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/attachments/:id',
    summary: 'Deletes an attachment and its file.',
  },
  addLevel: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/levels',
    summary: 'Adds a floor level with its plan.',
    query: z.object({ name }),
    upload: true,
    response: saved,
  },
  renameLevel: {
    ...onItem,
    method: 'PUT',
    path: '/congresses/:congressId/levels/:id',
    summary: 'Renames a floor level.',
    body: levelFields,
  },
  replaceLevelPlan: {
    ...onItem,
    method: 'PUT',
    path: '/congresses/:congressId/levels/:id/plan',
    summary: "Replaces a floor level's plan, keeping its pins.",
    upload: true,
  },
  deleteLevel: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/levels/:id',
    summary: 'Deletes a floor level with its pins.',
  },
  savePin: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/pins',
    summary:
      "Adds a pin or, given its id, changes it. It replaces the room's earlier pin.",
    body: pinFields,
    response: saved,
  },
  deletePin: {
    ...onItem,
    method: 'DELETE',
    path: '/congresses/:congressId/pins/:id',
    summary: 'Deletes a pin.',
  },
  listTickets: {
    ...onCongress,
    method: 'GET',
    path: '/congresses/:congressId/tickets',
    summary:
      'A page of tickets in order of address, searched by address or name.',
    query: z.object({ q: text(200).optional(), after: text(254).optional() }),
    response: z.object({
      tickets: z.array(listedTicket),
      next: z.string().nullable(),
    }),
  },
  issueTickets: {
    ...onCongress,
    method: 'POST',
    path: '/congresses/:congressId/tickets',
    summary: 'Gives each address a valid ticket, and mails the new holders.',
    body: ticketOrder,
    response: z.object({ issued: z.number(), updated: z.number() }),
  },
  revokeTicket: {
    ...onItem,
    method: 'POST',
    path: '/congresses/:congressId/tickets/:id/revoke',
    summary: 'Revokes a ticket.',
  },
  matchFaculty: {
    ...onItem,
    method: 'GET',
    path: '/congresses/:congressId/tickets/:id/faculty',
    summary:
      "The faculty entries linked to a ticket's holder, and unlinked ones with a like name.",
    response: z.object({
      speakers: z.array(
        z.object({
          id,
          name: z.string(),
          affiliation: z.string().nullable(),
          linked: z.boolean(),
        }),
      ),
    }),
  },
  getQrCodes: {
    ...onCongress,
    method: 'GET',
    path: '/congresses/:congressId/qr-codes',
    summary: 'A page to print for each session, with its QR code.',
    query: z.object({ day: day.optional(), roomId: id.optional() }),
    download: 'application/pdf',
  },
  exportProgramme: {
    ...onCongress,
    method: 'GET',
    path: '/congresses/:congressId/export',
    summary: 'The programme as a sheet that imports back.',
    download: 'text/csv',
  },
} as const satisfies Routes;

export const consoleRefusals = {
  unknown_zone: 400,
  end_before_start: 400,
  talk_outside_session: 400,
  far_date: 400,
  no_sessions: 404,
  edit_conflict: 409,
  in_use: 409,
  room_exists: 409,
  sessions_outside_dates: 409,
} as const satisfies Refusals;
