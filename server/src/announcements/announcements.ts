import { randomUUID } from 'node:crypto';
import type {
  Announcement,
  AnnouncementFields,
} from '@congress/core/contract/announcements';
import { inReadingOrder } from '@congress/core/social/announcements';
import { toIso } from '@congress/core/time/zone';
import type { Transaction } from '../context';
import { flag } from '../database/columns';
import type { Db, Tables } from '../database/connection';
import { found } from '../refusal';

interface Address {
  congressId: string;
  announcementId: string;
}

const announcementOf = (row: Tables['announcements']): Announcement => ({
  ...row,
  pinned: row.pinned === 1,
  push: row.push === 1,
  publishedAt: toIso(row.publishedAt),
});

export async function listAnnouncements(db: Db, congressId: string) {
  const rows = await db
    .selectFrom('announcements')
    .selectAll()
    .where('congressId', '=', congressId)
    .execute();
  return inReadingOrder(rows.map(announcementOf));
}

export async function postAnnouncement(
  { db, now, emit }: Transaction,
  congressId: string,
  { title, body, pinned = false, push = false }: AnnouncementFields,
) {
  const row = {
    id: randomUUID(),
    congressId,
    title,
    body,
    pinned: flag(pinned),
    push: flag(push),
    publishedAt: now,
  };
  await db.insertInto('announcements').values(row).execute();
  const announcement = announcementOf(row);
  emit({ congressId }, { type: 'announcement.new', congressId, announcement });
  return announcement;
}

export async function updateAnnouncement(
  { db, emit }: Transaction,
  { congressId, announcementId }: Address,
  { title, body, pinned = false }: AnnouncementFields,
) {
  const row = await db
    .updateTable('announcements')
    .set({ title, body, pinned: flag(pinned) })
    .where('id', '=', announcementId)
    .where('congressId', '=', congressId)
    .returningAll()
    .executeTakeFirst();
  const announcement = announcementOf(found(row, 'announcement'));
  emit(
    { congressId },
    { type: 'announcement.changed', congressId, announcement },
  );
  return announcement;
}

export async function deleteAnnouncement(
  { db, emit }: Transaction,
  { congressId, announcementId }: Address,
) {
  const row = await db
    .deleteFrom('announcements')
    .where('id', '=', announcementId)
    .where('congressId', '=', congressId)
    .returning('id')
    .executeTakeFirst();
  const { id } = found(row, 'announcement');
  emit({ congressId }, { type: 'announcement.removed', congressId, id });
}
