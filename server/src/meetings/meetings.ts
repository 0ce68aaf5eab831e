import type { ExpressionBuilder } from 'kysely';
import type { Meeting } from '@congress/core/contract/meetings';
import type { Person } from '@congress/core/contract/people';
import {
  MEETING_ACTIONS,
  type MeetingAction,
} from '@congress/core/social/meetings';
import { MINUTE, toIso } from '@congress/core/time/zone';
import type { Transaction } from '../context';
import type { Db, Tables } from '../database/connection';
import { prepared } from '../database/prepared';
import {
  JOINED_PERSON_COLUMNS,
  joinedPerson,
  otherThan,
  readPerson,
} from '../people/contact';
import { queueMeetingMail } from './mail';

export type MeetingRow = Tables['meetings'];
type Where = ExpressionBuilder<Tables, 'meetings'>;

export const meetingsOf = (userId: string) => (where: Where) =>
  where.or({ hostId: userId, guestId: userId });

export const meetingsBetween =
  (userId: string, personId: string) => (where: Where) =>
    where.or([
      where.and({ hostId: userId, guestId: personId }),
      where.and({ hostId: personId, guestId: userId }),
    ]);

const sideOf = (row: MeetingRow, userId: string) =>
  row.hostId === userId ? 'host' : 'guest';

export const counterpartOf = (row: MeetingRow, userId: string) =>
  row.hostId === userId ? row.guestId : row.hostId;

const seenBy = (
  userId: string,
  row: MeetingRow,
  person: Person | null,
): Meeting => ({
  id: row.id,
  congressId: row.congressId,
  person,
  incoming: row.guestId === userId,
  startsAt: toIso(row.startsAt),
  durationMin: (row.endsAt - row.startsAt) / MINUTE,
  location: row.location,
  note: row.note,
  status: row.status,
  changedByMe: row.changedBy === sideOf(row, userId),
});

export async function readMeeting(db: Db, row: MeetingRow, userId: string) {
  const personId = counterpartOf(row, userId);
  return seenBy(userId, row, personId ? await readPerson(db, personId) : null);
}

const meetingsIn = prepared((db, congressId: string, userId: string) =>
  db
    .selectFrom('meetings')
    .leftJoin('users', join =>
      join.on('users.id', '=', otherThan(userId, 'hostId', 'guestId')),
    )
    .selectAll('meetings')
    .select(JOINED_PERSON_COLUMNS)
    .where('congressId', '=', congressId)
    .where(where => where.or({ hostId: userId, guestId: userId }))
    .orderBy('startsAt'),
);

export async function listMeetings(db: Db, congressId: string, userId: string) {
  const rows = await meetingsIn(db, congressId, userId);
  return rows.map(row => seenBy(userId, row, joinedPerson(row)));
}

/** Tells both sides' devices of the meeting's status, and mails the side that didn't cause it. */
export async function announceMeeting(
  transaction: Transaction,
  row: MeetingRow,
) {
  for (const userId of [row.hostId, row.guestId]) {
    if (userId) {
      const meeting = await readMeeting(transaction.db, row, userId);
      transaction.emit(
        { userId },
        { type: 'meeting.changed', congressId: row.congressId, meeting },
      );
      if (!meeting.changedByMe) {
        await queueMeetingMail(transaction, userId, meeting);
      }
    }
  }
}

/** One conditional statement, so of two racing actions only those that still fit take effect. */
export async function moveMeeting(
  transaction: Transaction,
  row: MeetingRow,
  userId: string,
  action: MeetingAction,
) {
  const { from, to } = MEETING_ACTIONS[action];
  const moved = await transaction.db
    .updateTable('meetings')
    .set({ status: to, changedBy: sideOf(row, userId) })
    .where('id', '=', row.id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirst();
  if (moved) {
    await announceMeeting(transaction, moved);
  }
  return moved;
}
