import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context, Transaction } from '../context';
import type { Connection } from '../database/connection';
import { deleteUpload } from '../files/uploads';
import { found } from '../refusal';
import { revokeTicket } from '../tickets/tickets';
import { eraseSocialData } from './eraseSocialData';

const CHECKPOINT_TRIES = 20;

/** SQLite's log keeps old pages until it is emptied, which a reader in another process can hold up. */
async function emptyWriteAheadLog({ writer }: Connection) {
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries++) {
    const { rows } = await sql<{
      busy: number;
    }>`pragma wal_checkpoint(truncate)`.execute(writer);
    if (rows[0]?.busy === 0) {
      return;
    }
    await sleep(100);
  }
}

async function deleteRows(transaction: Transaction, userId: string) {
  const { db, emit } = transaction;
  const tickets = await db
    .selectFrom('tickets')
    .select(['id', 'congressId'])
    .where('userId', '=', userId)
    .where('role', '=', 'organizer')
    .orderBy('congressId')
    .execute();
  for (const { id, congressId } of tickets) {
    // Refuses a congress's last organizer.
    await revokeTicket(transaction, congressId, id);
  }
  await eraseSocialData(transaction, userId);
  // Tickets, stars, sign-ins, passkeys and the assistant's history go with the row.
  const { email, photoId } = found(
    await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning(['email', 'photoId'])
      .executeTakeFirst(),
    'account',
  );
  await db
    .updateTable('speakers')
    .set({ email: null })
    .where('email', '=', email)
    .execute();
  // An event that carries someone's name or words always carries their id.
  await db
    .deleteFrom('events')
    .where(where =>
      where('userId', '=', userId).or('payload', 'like', `%${userId}%`),
    )
    .execute();
  emit({ userId }, { type: 'access.changed' });
  return photoId;
}

/** A faculty entry stays, without its link to the address. */
export async function deleteAccount(context: Context, userId: string) {
  const photoId = await context.write(transaction =>
    deleteRows(transaction, userId),
  );
  if (photoId) {
    await deleteUpload(context, photoId);
  }
  if (context.connection.engine === 'sqlite') {
    await emptyWriteAheadLog(context.connection);
  }
}
