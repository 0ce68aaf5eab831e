import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { Profile, profileFields } from '@congress/core/contract/accounts';
import { nameKey } from '@congress/core/text/fold';
import type { Context, Transaction } from '../context';
import { flag } from '../database/columns';
import { prepared } from '../database/prepared';
import { found } from '../refusal';
import { claimTickets, lockClaims } from '../tickets/claims';

/** Folding can make a text longer, and PostgreSQL indexes at most 2,700 bytes. */
const SEARCH_TEXT_LENGTH = 600;

export const searchTextOf = (name: string, affiliation: string) =>
  [...nameKey(`${name} ${affiliation}`)].slice(0, SEARCH_TEXT_LENGTH).join('');

async function createAccount(transaction: Transaction, email: string) {
  const { db, now } = transaction;
  await lockClaims(transaction);
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      name: '',
      role: 'attendee',
      affiliation: '',
      bio: '',
      searchText: '',
      language: 'en',
      visible: 0,
      photoId: null,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** The id of the address's account, which is made if need be and claims the address's tickets. */
export async function accountFor(transaction: Transaction, email: string) {
  const { id } =
    (await transaction.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst()) ?? (await createAccount(transaction, email));
  await claimTickets(transaction, id, email);
  return id;
}

const usersWithId = prepared((db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id),
);

export async function readProfile(
  { db, settings }: Context,
  userId: string,
): Promise<Profile> {
  const user = found((await usersWithId(db, userId))[0], 'account');
  return {
    ...user,
    visible: user.visible === 1,
    canCreateCongress: settings.ORGANIZER_EMAILS.includes(user.email),
  };
}

export async function updateProfile(
  { db }: Transaction,
  userId: string,
  { visible, ...fields }: Partial<z.output<typeof profileFields>>,
) {
  const { name, affiliation } = await db
    .updateTable('users')
    .set(row => ({
      ...fields,
      visible: visible === undefined ? row.ref('visible') : flag(visible),
    }))
    .where('id', '=', userId)
    .returning(['name', 'affiliation'])
    .executeTakeFirstOrThrow();
  await db
    .updateTable('users')
    .set({ searchText: searchTextOf(name, affiliation) })
    .where('id', '=', userId)
    .execute();
}
