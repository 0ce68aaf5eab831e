import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { Profile, profileFields } from '@congress/core/contract/accounts';
import { nameKey } from '@congress/core/text/fold';
import type { Context, Transaction } from '../context';
import { flag } from '../database/columns';
import { found } from '../refusal';

/** Folding can make a text longer, and PostgreSQL indexes at most 2,700 bytes. */
const SEARCH_TEXT_LENGTH = 600;

export const searchTextOf = (name: string, affiliation: string) =>
  [...nameKey(`${name} ${affiliation}`)].slice(0, SEARCH_TEXT_LENGTH).join('');

/** The id of the address's account, which is made if need be and claims the address's tickets. */
export async function accountFor(
  { db, now, emit }: Transaction,
  email: string,
) {
  const { id } = await db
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
  const claim = await db
    .updateTable('tickets')
    .set({ userId: id })
    .where('email', '=', email)
    .where('userId', 'is', null)
    .executeTakeFirst();
  if (claim.numUpdatedRows > 0) {
    emit({ userId: id }, { type: 'access.changed' });
  }
  return id;
}

export async function readProfile(
  { db, settings }: Context,
  userId: string,
): Promise<Profile> {
  const user = found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirst(),
    'account',
  );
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
