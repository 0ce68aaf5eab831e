import type { Kysely } from 'kysely';
import { ownedBy, primary, required, type ColumnTypes } from '../columns';

export async function createAssistant(
  { schema }: Kysely<unknown>,
  { key }: ColumnTypes,
) {
  await schema
    .createTable('assistantTurns')
    .addColumn('id', key, primary)
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('role', key, required)
    .addColumn('text', 'text', required)
    .addColumn('sessionRefs', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('assistantTurnsByUser')
    .on('assistantTurns')
    .columns(['userId', 'congressId', 'createdAt'])
    .execute();
}
