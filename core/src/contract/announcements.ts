import { z } from 'zod';
import { SOCIAL_LIMITS } from '../social/limits';
import { clientId } from './chat';
import { congressParams, id, instant, requiredText } from './fields';
import type { Routes } from './route';

export const announcement = z.object({
  id,
  congressId: id,
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  /** Devices show a notification when they first learn of it. */
  push: z.boolean(),
  publishedAt: instant,
});
export type Announcement = z.infer<typeof announcement>;

export const announcementFields = z.object({
  title: requiredText(SOCIAL_LIMITS.announcementTitleLength),
  body: requiredText(SOCIAL_LIMITS.announcementBodyLength),
  pinned: z.boolean().optional(),
  push: z.boolean().optional(),
  clientId: clientId.optional(),
});
export type AnnouncementFields = z.infer<typeof announcementFields>;

const announcementChanges = announcementFields
  .pick({ title: true, body: true, pinned: true })
  .partial();
export type AnnouncementChanges = z.infer<typeof announcementChanges>;

const announcementParams = congressParams.extend({ announcementId: id });

export const announcementRoutes = {
  listAnnouncements: {
    method: 'GET',
    path: '/congresses/:congressId/announcements',
    access: 'member',
    summary: 'The announcements, pinned first, then the newest.',
    params: congressParams,
    response: z.object({ announcements: z.array(announcement) }),
  },
  postAnnouncement: {
    method: 'POST',
    path: '/congresses/:congressId/announcements',
    access: 'organizer',
    summary:
      'Publishes an announcement to every member. Repeating a request with the same `clientId` and values publishes nothing more.',
    params: congressParams,
    body: announcementFields,
    response: announcement,
  },
  updateAnnouncement: {
    method: 'PATCH',
    path: '/congresses/:congressId/announcements/:announcementId',
    access: 'organizer',
    summary: 'Changes the given fields of an announcement, with no new push.',
    params: announcementParams,
    body: announcementChanges,
    response: announcement,
  },
  deleteAnnouncement: {
    method: 'DELETE',
    path: '/congresses/:congressId/announcements/:announcementId',
    access: 'organizer',
    summary: 'Takes an announcement down.',
    params: announcementParams,
  },
} as const satisfies Routes;
