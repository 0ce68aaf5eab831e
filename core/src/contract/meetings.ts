import { z } from 'zod';
import { SOCIAL_LIMITS } from '../social/limits';
import { MEETING_DURATIONS, MEETING_STATUSES } from '../social/meetings';
import { clientId } from './chat';
import { congressParams, id, instant, requiredText, text } from './fields';
import { person } from './people';
import type { Refusals, Routes } from './route';

/** A meeting as one of its two sides sees it. */
export const meeting = z.object({
  id,
  congressId: id,
  /** The other side. Null once their account is deleted. */
  person: person.nullable(),
  /** The user is the guest. */
  incoming: z.boolean(),
  startsAt: instant,
  durationMin: z.number(),
  location: z.string(),
  note: z.string(),
  status: z.enum(MEETING_STATUSES),
  /** The user brought the status about, so it is no news to them. */
  changedByMe: z.boolean(),
});
export type Meeting = z.infer<typeof meeting>;

export const meetingRequest = congressParams.extend({
  guestId: id,
  startsAt: instant,
  durationMin: z.literal(MEETING_DURATIONS),
  location: requiredText(SOCIAL_LIMITS.locationLength),
  note: text(SOCIAL_LIMITS.noteLength).optional(),
  clientId: clientId.optional(),
});
export type MeetingRequest = z.infer<typeof meetingRequest>;

const meetingParams = z.object({ meetingId: id });

export const meetingRoutes = {
  listMeetings: {
    method: 'GET',
    path: '/meetings',
    access: 'member',
    summary: "The user's meetings in a congress, whatever their status.",
    query: congressParams,
    response: z.object({ meetings: z.array(meeting) }),
  },
  requestMeeting: {
    method: 'POST',
    path: '/meetings',
    access: 'member',
    summary:
      'Invites a member to a meeting. Repeating a request with the same `clientId` and values answers the first meeting.',
    body: meetingRequest,
    response: meeting,
  },
  acceptMeeting: {
    method: 'POST',
    path: '/meetings/:meetingId/accept',
    access: 'user',
    summary:
      'The guest accepts. A meeting that overlaps an accepted one needs `overlap=confirmed`.',
    params: meetingParams,
    query: z.object({ overlap: z.literal('confirmed').optional() }),
    response: meeting,
  },
  declineMeeting: {
    method: 'POST',
    path: '/meetings/:meetingId/decline',
    access: 'user',
    summary: 'The guest declines.',
    params: meetingParams,
    response: meeting,
  },
  cancelMeeting: {
    method: 'POST',
    path: '/meetings/:meetingId/cancel',
    access: 'user',
    summary: 'Either side cancels a pending or accepted meeting.',
    params: meetingParams,
    response: meeting,
  },
} as const satisfies Routes;

export const meetingRefusals = {
  meeting_outside_congress: 400,
  meeting_in_past: 400,
  meeting_closed: 409,
  meeting_overlaps: 409,
  too_many_meetings: 429,
} as const satisfies Refusals;
