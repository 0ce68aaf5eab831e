import { MEETING_ACTIONS } from '@congress/core/social/meetings';
import type { Transaction } from '../context';
import { meetingQuotaPrefix } from '../meetings/actions';
import { mailIdPrefix } from '../meetings/mail';
import { announceMeeting } from '../meetings/meetings';
import { tellContactsChanged } from '../people/connections';
import { lockPeople } from '../people/contact';

/** Answers the other sides. Each keeps the meeting, with no name and none of the user's words. */
async function leaveMeetings(transaction: Transaction, userId: string) {
  const { db } = transaction;
  const others: (string | null)[] = [];
  for (const side of ['host', 'guest'] as const) {
    const theirs = db.updateTable('meetings').where(`${side}Id`, '=', userId);
    const erased =
      side === 'host'
        ? { hostId: null, note: '', location: '' }
        : { guestId: null, note: '' };
    const cancelled = await theirs
      .set({ ...erased, status: 'cancelled', changedBy: side })
      .where('status', 'in', MEETING_ACTIONS.cancel.from)
      .returningAll()
      .execute();
    for (const meeting of cancelled) {
      await announceMeeting(transaction, meeting);
    }
    const closed = await theirs.set(erased).returningAll().execute();
    others.push(...closed.map(meeting => meeting.hostId ?? meeting.guestId));
  }
  await db
    .deleteFrom('meetings')
    .where('hostId', 'is', null)
    .where('guestId', 'is', null)
    .execute();
  return others;
}

/** Answers the other members. Each keeps what they wrote themselves. */
async function leaveConversations({ db }: Transaction, userId: string) {
  const own = db.selectFrom('conversationMembers').where('userId', '=', userId);
  await db
    .deleteFrom('conversations')
    .where(
      'id',
      'in',
      own.select('conversationId').where('personId', 'is', null),
    )
    .execute();
  await db.deleteFrom('messages').where('senderId', '=', userId).execute();
  await db
    .deleteFrom('conversationMembers')
    .where('userId', '=', userId)
    .execute();
  const others = await db
    .updateTable('conversationMembers')
    .set({ personId: null })
    .where('personId', '=', userId)
    .returning('userId')
    .execute();
  return others.map(member => member.userId);
}

/**
 * Takes a user out of meetings, chats, connections, blocks and devices, and out of the
 * waiting mail that names them. Runs before their account's row is deleted.
 */
export async function eraseSocialData(
  transaction: Transaction,
  userId: string,
) {
  const { db } = transaction;
  await lockPeople(db, userId);
  const contacts = [
    ...(await leaveMeetings(transaction, userId)),
    ...(await leaveConversations(transaction, userId)),
  ];
  const connections = await db
    .deleteFrom('connections')
    .where(where => where.or({ fromId: userId, toId: userId }))
    .returningAll()
    .execute();
  contacts.push(...connections.flatMap(({ fromId, toId }) => [fromId, toId]));
  await db
    .deleteFrom('blocks')
    .where(where => where.or({ userId, personId: userId }))
    .execute();
  await db.deleteFrom('pushDevices').where('userId', '=', userId).execute();
  await db
    .deleteFrom('quotas')
    .where('key', 'like', `${meetingQuotaPrefix(userId)}%`)
    .execute();
  await db
    .deleteFrom('mailQueue')
    .where(where =>
      where('id', 'like', `${mailIdPrefix(userId)}%`).or(
        'recipient',
        'in',
        where.selectFrom('users').select('email').where('id', '=', userId),
      ),
    )
    .execute();
  tellContactsChanged(
    transaction,
    new Set(contacts.filter((id): id is string => !!id && id !== userId)),
  );
}
