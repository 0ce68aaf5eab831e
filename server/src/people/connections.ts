import type { ExpressionBuilder } from 'kysely';
import type { ConnectionState } from '@congress/core/contract/people';
import type { Transaction } from '../context';
import type { Db, Tables } from '../database/connection';
import { found } from '../refusal';
import {
  lockPeople,
  otherThan,
  PERSON_COLUMNS,
  reach,
  type Pair,
} from './contact';

type Connection = Tables['connections'];

function stateFor(
  userId: string,
  connection: Pick<Connection, 'fromId' | 'status'> | undefined,
): ConnectionState {
  if (connection?.status === 'accepted') {
    return 'connected';
  }
  if (connection?.fromId === userId) {
    return 'sent';
  }
  return connection?.status === 'pending' ? 'received' : 'none';
}

export const connectionsBetween =
  (userId: string, personId: string) =>
  (where: ExpressionBuilder<Tables, 'connections'>) =>
    where.or([
      where.and({ fromId: userId, toId: personId }),
      where.and({ fromId: personId, toId: userId }),
    ]);

const findConnection = (db: Db, { congressId, userId, personId }: Pair) =>
  db
    .selectFrom('connections')
    .selectAll()
    .where('congressId', '=', congressId)
    .where(connectionsBetween(userId, personId))
    .executeTakeFirst();

export const connectionState = async (db: Db, pair: Pair) =>
  stateFor(pair.userId, await findConnection(db, pair));

export function tellContactsChanged(
  { emit }: Transaction,
  userIds: Iterable<string>,
) {
  for (const userId of userIds) {
    emit({ userId }, { type: 'contacts.changed' });
  }
}

export async function listConnections(
  db: Db,
  congressId: string,
  userId: string,
) {
  const rows = await db
    .selectFrom('connections')
    .innerJoin('users', join =>
      join.on('users.id', '=', otherThan(userId, 'fromId', 'toId')),
    )
    .select([...PERSON_COLUMNS, 'fromId', 'connections.status'])
    .where('connections.congressId', '=', congressId)
    .where(where => where.or({ fromId: userId, toId: userId }))
    // With a join, SQLite would begin with every ticket of the congress.
    .where(
      ({ selectFrom }) =>
        selectFrom('tickets')
          .select('tickets.status')
          .whereRef('tickets.userId', '=', 'users.id')
          .where('tickets.congressId', '=', congressId),
      '!=',
      'revoked',
    )
    .orderBy('searchText')
    .execute();
  return rows
    .map(row => ({ person: row, state: stateFor(userId, row) }))
    .filter(({ state }) => state !== 'none');
}

export async function answerConnection(
  transaction: Transaction,
  { congressId, userId, personId }: Pair,
  status: 'accepted' | 'declined',
) {
  const answered = await transaction.db
    .updateTable('connections')
    .set({ status })
    .where(where => where.and({ congressId, fromId: personId, toId: userId }))
    .where('status', 'in', ['pending', 'declined', status])
    .returning('status')
    .executeTakeFirst();
  found(answered, 'request to connect');
  tellContactsChanged(
    transaction,
    status === 'accepted' ? [userId, personId] : [userId],
  );
}

export async function requestConnection(transaction: Transaction, pair: Pair) {
  const { db } = transaction;
  const { congressId, userId, personId } = pair;
  await lockPeople(db, userId, personId);
  const existing = await findConnection(db, pair);
  await reach(db, pair, { ongoing: existing !== undefined });
  if (!existing) {
    await db
      .insertInto('connections')
      .values({ congressId, fromId: userId, toId: personId, status: 'pending' })
      .execute();
    tellContactsChanged(transaction, [userId, personId]);
  } else if (existing.fromId === personId) {
    await answerConnection(transaction, pair, 'accepted');
  }
}
