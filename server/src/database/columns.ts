import { sql, type ColumnDefinitionBuilder } from 'kysely';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type Engine = 'sqlite' | 'postgres';

/** Column types that behave alike on both engines. `key` is text that sorts by code unit. */
export const columnTypes = (engine: Engine) => ({
  key: sql.raw(engine === 'postgres' ? 'text collate "C"' : 'text'),
  bytes: sql.raw(engine === 'postgres' ? 'bytea' : 'blob'),
});
export type ColumnTypes = ReturnType<typeof columnTypes>;

export const primary = (column: ColumnDefinitionBuilder) =>
  column.primaryKey().notNull();
export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** The row goes when the row of `table` that it names does. */
export const ownedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
