import type { Kysely } from 'kysely';
import { ownedBy, primary, required, type ColumnTypes } from '../columns';

export async function createProgramme(
  { schema }: Kysely<unknown>,
  { key, bytes }: ColumnTypes,
) {
  const ofCongress = (table: string) =>
    schema
      .createTable(table)
      .addColumn('id', key, primary)
      .addColumn('congressId', key, ownedBy('congresses'));
  const importable = (table: string) =>
    ofCongress(table).addColumn('imported', 'text');
  const entry = (table: string) =>
    importable(table)
      .addColumn('title', 'text', required)
      .addColumn('speakerIds', 'text', required)
      .addColumn('cancelled', 'integer', required)
      .addColumn('revision', 'integer', required);

  await importable('rooms').addColumn('name', 'text', required).execute();
  await importable('speakers')
    .addColumn('name', 'text', required)
    .addColumn('affiliation', 'text')
    .addColumn('photoId', key)
    .addColumn('email', key)
    .addColumn('bio', 'text')
    .execute();
  await entry('sessions')
    .addColumn('code', 'text')
    .addColumn('type', 'text', required)
    .addColumn('typeLabel', 'text')
    .addColumn('track', 'text')
    .addColumn('roomId', key)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('qrCode', key, required)
    .addColumn('chairIds', 'text', required)
    .addColumn('abstract', 'text')
    .execute();
  await entry('talks')
    .addColumn('sessionId', key, required)
    .addColumn('position', 'integer', required)
    .addColumn('number', 'text')
    .addColumn('board', 'text')
    .addColumn('startOffset', 'bigint')
    .addColumn('endOffset', 'bigint')
    .addColumn('abstract', 'text')
    .execute();
  await ofCongress('attachments')
    .addColumn('ownerId', key, required)
    .addColumn('fileId', key, ownedBy('files'))
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .execute();
  await ofCongress('levels')
    .addColumn('name', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('fileId', key, ownedBy('files'))
    .execute();
  await ofCongress('pins')
    .addColumn('levelId', key, ownedBy('levels'))
    .addColumn('label', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('roomId', key, column => column.unique())
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .execute();
  for (const table of [
    'rooms',
    'speakers',
    'sessions',
    'talks',
    'attachments',
    'levels',
    'pins',
  ]) {
    await schema
      .createIndex(`${table}ByCongress`)
      .on(table)
      .columns(['congressId', 'id'])
      .execute();
  }
  await schema
    .createIndex('talksBySession')
    .on('talks')
    .column('sessionId')
    .execute();
  await schema
    .createIndex('speakersByEmail')
    .on('speakers')
    .column('email')
    .where('email', 'is not', null)
    .execute();

  await schema
    .createTable('importHabits')
    .addColumn('congressId', key, column =>
      ownedBy('congresses')(column).primaryKey(),
    )
    .addColumn('choices', 'text', required)
    .execute();
  await schema
    .createTable('parts')
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('hash', key, required)
    .addColumn('replacedAt', 'bigint')
    .addColumn('gzipped', bytes, required)
    .addPrimaryKeyConstraint('partsKey', ['congressId', 'hash'])
    .execute();
  await schema
    .createTable('stars')
    .addColumn('userId', key, ownedBy('users'))
    .addColumn('congressId', key, ownedBy('congresses'))
    .addColumn('itemId', key, required)
    .addColumn('starred', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('starsKey', ['userId', 'congressId', 'itemId'])
    .execute();
}
