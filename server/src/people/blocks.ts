import type { Transaction } from '../context';
import type { Db } from '../database/connection';
import { meetingsBetween, moveMeeting } from '../meetings/meetings';
import { Refusal } from '../refusal';
import { connectionsBetween, tellContactsChanged } from './connections';
import { lockPeople, PERSON_COLUMNS, type Pair } from './contact';
import { areInTouch, seePerson } from './profiles';

export const listBlocked = (db: Db, userId: string) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.personId')
    .select(PERSON_COLUMNS)
    .where('blocks.userId', '=', userId)
    .orderBy('searchText')
    .execute();

export async function block(transaction: Transaction, pair: Pair) {
  const { db } = transaction;
  const { userId, personId } = pair;
  if (personId === userId) {
    throw new Refusal('invalid', "You can't block yourself.");
  }
  await lockPeople(db, userId, personId);
  // Someone who wrote and then blocked the user can still be blocked in return.
  if (!(await areInTouch(db, pair))) {
    await seePerson(db, pair);
  }
  await db
    .insertInto('blocks')
    .values({ userId, personId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const connections = await db
    .deleteFrom('connections')
    .where(connectionsBetween(userId, personId))
    .executeTakeFirst();
  const requests = await db
    .selectFrom('meetings')
    .selectAll()
    .where(meetingsBetween(userId, personId))
    .where('status', '=', 'pending')
    .execute();
  for (const meeting of requests) {
    await moveMeeting(transaction, meeting, userId, 'cancel');
  }
  tellContactsChanged(
    transaction,
    connections.numDeletedRows > 0 ? [userId, personId] : [userId],
  );
}

export async function unblock(
  transaction: Transaction,
  userId: string,
  personId: string,
) {
  await transaction.db
    .deleteFrom('blocks')
    .where(where => where.and({ userId, personId }))
    .execute();
  tellContactsChanged(transaction, [userId]);
}
