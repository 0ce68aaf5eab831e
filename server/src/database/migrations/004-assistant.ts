import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function createAssistant(
  _db: Kysely<unknown>,
  _types: ColumnTypes,
) {}
