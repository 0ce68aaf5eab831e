import type { Transaction } from '../context';

/**
 * Makes new accounts and new tickets take turns. Side by side, neither transaction would see the
 * other's row, and the ticket would stay without its holder.
 */
export async function lockClaims({ db }: Transaction) {
  await db
    .insertInto('counters')
    .values({ name: 'claims', value: 0 })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value: 0 }))
    .execute();
}

/** Gives an account the tickets that were issued to its address before it existed. */
export async function claimTickets(
  { db, emit }: Transaction,
  userId: string,
  email: string,
) {
  const claim = await db
    .updateTable('tickets')
    .set({ userId })
    .where('email', '=', email)
    .where('userId', 'is', null)
    .executeTakeFirst();
  if (claim.numUpdatedRows > 0) {
    emit({ userId }, { type: 'access.changed' });
  }
}
