import type { Kysely } from 'kysely';
import { ownedBy, primary, required, type ColumnTypes } from '../columns';

export async function createPasskeys(
  { schema }: Kysely<unknown>,
  { key }: ColumnTypes,
) {
  await schema
    .createTable('passkeys')
    .addColumn('id', key, primary)
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('credentialId', key, column => column.notNull().unique())
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint')
    .execute();
  await schema
    .createIndex('passkeysByUser')
    .on('passkeys')
    .column('userId')
    .execute();
}
