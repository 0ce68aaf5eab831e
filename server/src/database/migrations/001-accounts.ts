import { sql, type Kysely } from 'kysely';
import { ownedBy, primary, required, type ColumnTypes } from '../columns';

export async function createAccounts(
  db: Kysely<unknown>,
  { key }: ColumnTypes,
) {
  const { schema } = db;
  await schema
    .createTable('secrets')
    .addColumn('name', key, primary)
    .addColumn('value', 'text', required)
    .execute();
  await schema
    .createTable('counters')
    .addColumn('name', key, primary)
    .addColumn('value', 'bigint', required)
    .execute();
  await sql`insert into counters values ('events', 0)`.execute(db);
  await schema
    .createTable('quotas')
    .addColumn('key', key, primary)
    .addColumn('used', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await schema
    .createTable('events')
    .addColumn('seq', 'bigint', primary)
    .addColumn('congressId', key)
    .addColumn('userId', key)
    .addColumn('payload', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('mailQueue')
    .addColumn('id', key, primary)
    .addColumn('recipient', key, required)
    .addColumn('subject', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await schema
    .createIndex('mailQueueByDue')
    .on('mailQueue')
    .column('dueAt')
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('email', key, column => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('affiliation', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('searchText', key, required)
    .addColumn('language', 'text', required)
    .addColumn('visible', 'integer', required)
    .addColumn('photoId', key)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('signInCodes')
    .addColumn('hash', key, primary)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('refreshTokens')
    .addColumn('hash', key, primary)
    .addColumn('parentHash', key)
    .addColumn('familyId', key, required)
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('refreshTokensByFamily')
    .on('refreshTokens')
    .column('familyId')
    .execute();
  await schema
    .createTable('congresses')
    .addColumn('id', key, primary)
    .addColumn('name', 'text', required)
    .addColumn('startDate', key, required)
    .addColumn('endDate', key, required)
    .addColumn('timezone', 'text', required)
    .addColumn('programmeVersion', 'integer', required)
    .addColumn('manifest', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('tickets')
    .addColumn('id', key, primary)
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('email', key, required)
    .addColumn('userId', key, column =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('type', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('code', key, column => column.notNull().unique())
    .addColumn('status', 'text', required)
    .addColumn('boothPinId', key)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneTicketEach', ['congressId', 'email'])
    .execute();
  await schema
    .createIndex('ticketsByEmail')
    .on('tickets')
    .column('email')
    .execute();
  await schema
    .createIndex('ticketsByUser')
    .on('tickets')
    .columns(['userId', 'congressId'])
    .execute();
  await schema
    .createTable('files')
    .addColumn('id', key, primary)
    .addColumn('congressId', key, column => column.references('congresses.id'))
    .addColumn('mime', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
