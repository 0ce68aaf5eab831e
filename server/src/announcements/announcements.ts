import type {
  Announcement,
  AnnouncementChanges,
  AnnouncementFields,
} from '@congress/core/contract/announcements';
import { inReadingOrder } from '@congress/core/social/announcements';
import { toIso } from '@congress/core/time/zone';
import type { Transaction } from '../context';
import { flag } from '../database/columns';
import type { Db, Tables } from '../database/connection';
import { idForRequest } from '../derivedId';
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
  request: AnnouncementFields,
) {
  const { title, body, pinned = false, push = false } = request;
  const row = {
    id: idForRequest(congressId, request),
    congressId,
    title,
    body,
    pinned: flag(pinned),
    push: flag(push),
    publishedAt: now,
  };
  const inserted = await db
    .insertInto('announcements')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const announcement = announcementOf(
    await db
      .selectFrom('announcements')
      .selectAll()
      .where('id', '=', row.id)
      .executeTakeFirstOrThrow(),
  );
  if (inserted) {
    emit(
      { congressId },
      { type: 'announcement.new', congressId, announcement },
    );
  }
  return announcement;
}

export async function updateAnnouncement(
  { db, emit }: Transaction,
  { congressId, announcementId }: Address,
  { title, body, pinned }: AnnouncementChanges,
) {
  const row = await db
    .updateTable('announcements')
    .set(stored => ({
      title,
      body,
      pinned: pinned === undefined ? stored.ref('pinned') : flag(pinned),
    }))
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
