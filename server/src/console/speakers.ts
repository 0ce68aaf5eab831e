import type { Readable } from 'node:stream';
import type { SpeakerFields } from '@congress/core/console/fields';
import { editProgramme, type Touched } from '../bundle/publish';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/connection';
import { deleteUpload } from '../files/uploads';
import { idList } from '../import/plan/stored';
import { checkUnchanged } from './conflicts';
import { orNull, rowOf, targetOf, type Item } from './rows';
import { editWithUpload } from './uploads';
import { refuseIfUsed } from './uses';

async function announceLink(
  { db, emit }: Transaction,
  before: string | null,
  after: string | null,
) {
  if (before !== after) {
    const emails = [before, after].filter(email => email !== null);
    const accounts = await db
      .selectFrom('users')
      .select('id')
      .where('email', 'in', emails)
      .execute();
    accounts.forEach(({ id }) =>
      emit({ userId: id }, { type: 'access.changed' }),
    );
  }
}

export async function readSpeakerFields(
  db: Db,
  item: Item,
): Promise<SpeakerFields> {
  const { id, name, affiliation, bio, email } = await rowOf(
    db,
    'speakers',
    item,
  );
  return {
    id,
    name,
    affiliation: affiliation ?? '',
    bio: bio ?? '',
    email: email ?? '',
  };
}

export const saveSpeaker = (
  context: Context,
  congressId: string,
  fields: SpeakerFields,
) =>
  editProgramme(context, congressId, async (transaction, touched) => {
    const { db } = transaction;
    const { id, old } = await targetOf(db, 'speakers', congressId, fields.id);
    checkUnchanged(fields.was, old);
    const columns = {
      name: fields.name,
      affiliation: orNull(fields.affiliation),
      bio: orNull(fields.bio),
      email: orNull(fields.email),
    };
    await (
      old
        ? db.updateTable('speakers').set(columns).where('id', '=', id)
        : db.insertInto('speakers').values({ ...columns, id, congressId })
    ).execute();
    await announceLink(transaction, old?.email ?? null, columns.email);
    touched.speakers.push(id);
    return { id };
  });

export const linkSpeaker = (context: Context, item: Item, email: string) =>
  editProgramme(context, item.congressId, async transaction => {
    const old = await rowOf(transaction.db, 'speakers', item);
    await transaction.db
      .updateTable('speakers')
      .set({ email: orNull(email) })
      .where('id', '=', item.id)
      .execute();
    await announceLink(transaction, old.email, orNull(email));
  });

/** With no `photo`, it removes the one there is. */
export async function setSpeakerPhoto(
  context: Context,
  item: Item,
  photo?: Readable,
) {
  const { congressId, id } = item;
  async function swap(db: Db, photoId: string | null, touched: Touched) {
    const old = await rowOf(db, 'speakers', item);
    await db
      .updateTable('speakers')
      .set({ photoId })
      .where('id', '=', id)
      .execute();
    touched.speakers.push(id);
    return old.photoId;
  }
  const replaced = await (photo
    ? editWithUpload(context, photo, { congressId, accept: 'image' }, swap)
    : editProgramme(context, congressId, ({ db }, touched) =>
        swap(db, null, touched),
      ));
  if (replaced) {
    await deleteUpload(context, replaced);
  }
}

/** Cancelled entries don't hold a speaker back. They lose the name. */
async function releaseEntries(
  db: Db,
  { id, congressId, name }: Item & { name: string },
  touched: Touched,
) {
  const columns = [
    'id',
    'title',
    'cancelled',
    'revision',
    'speakerIds',
  ] as const;
  const sessions = await db
    .selectFrom('sessions')
    .select([...columns, 'chairIds'])
    .where('congressId', '=', congressId)
    .where(row =>
      row('speakerIds', 'like', `%${id}%`).or('chairIds', 'like', `%${id}%`),
    )
    .execute();
  const talks = await db
    .selectFrom('talks')
    .select(columns)
    .where('congressId', '=', congressId)
    .where('speakerIds', 'like', `%${id}%`)
    .execute();
  refuseIfUsed(name, [...sessions, ...talks]);

  const without = (list: string) =>
    JSON.stringify(idList(list).filter(each => each !== id));
  for (const row of sessions) {
    await db
      .updateTable('sessions')
      .set({
        speakerIds: without(row.speakerIds),
        chairIds: without(row.chairIds),
        revision: row.revision + 1,
      })
      .where('id', '=', row.id)
      .execute();
    touched.sessions.push(row.id);
  }
  for (const row of talks) {
    await db
      .updateTable('talks')
      .set({
        speakerIds: without(row.speakerIds),
        revision: row.revision + 1,
      })
      .where('id', '=', row.id)
      .execute();
    touched.talks.push(row.id);
  }
}

export async function deleteSpeaker(context: Context, item: Item) {
  const { photoId } = await editProgramme(
    context,
    item.congressId,
    async (transaction, touched) => {
      const { db } = transaction;
      const speaker = await rowOf(db, 'speakers', item);
      await releaseEntries(db, speaker, touched);
      await db.deleteFrom('speakers').where('id', '=', item.id).execute();
      await announceLink(transaction, speaker.email, null);
      touched.speakers.push(item.id);
      return speaker;
    },
  );
  if (photoId) {
    await deleteUpload(context, photoId);
  }
}
