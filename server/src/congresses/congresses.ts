import { randomUUID } from 'node:crypto';
import type { Transaction } from '../context';
import { Refusal } from '../refusal';

export interface CongressFields {
  name: string;
  startDate: string;
  endDate: string;
  timezone: string;
}

/** The caller publishes its programme in the same transaction. */
export async function insertCongress(
  { db, now }: Transaction,
  fields: CongressFields,
) {
  const id = randomUUID();
  await db
    .insertInto('congresses')
    .values({
      ...fields,
      id,
      programmeVersion: 0,
      manifest: '[]',
      createdAt: now,
    })
    .execute();
  return id;
}

/** Holds other writers of this congress's programme or tickets back until the transaction ends. */
export async function lockCongress({ db }: Transaction, congressId: string) {
  const congress = await db
    .updateTable('congresses')
    .set(row => ({ createdAt: row.ref('createdAt') }))
    .where('id', '=', congressId)
    .returningAll()
    .executeTakeFirst();
  if (!congress) {
    throw new Refusal(
      'not_found',
      `There is no congress with the id ${congressId}.`,
    );
  }
  return congress;
}
