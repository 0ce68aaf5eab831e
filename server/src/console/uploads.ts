import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { Attachment } from '@congress/core/programme/model';
import { editProgramme, type Touched } from '../bundle/publish';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { deleteUpload, saveUpload } from '../files/uploads';
import { entryTableOf, rowOf, type Item } from './rows';

/** Stores a file for an edit, and drops it again if the edit is refused. */
export async function editWithUpload<Result>(
  context: Context,
  source: Readable,
  options: { congressId: string; accept: 'image' | 'document' },
  edit: (db: Db, fileId: string, touched: Touched) => Promise<Result>,
) {
  const file = await saveUpload(context, source, options);
  try {
    return await editProgramme(context, options.congressId, ({ db }, touched) =>
      edit(db, file.id, touched),
    );
  } catch (error) {
    await deleteUpload(context, file.id);
    throw error;
  }
}

export const addAttachment = (
  context: Context,
  owner: Item,
  fields: Pick<Attachment, 'name' | 'kind'>,
  source: Readable,
) =>
  editWithUpload(
    context,
    source,
    { congressId: owner.congressId, accept: 'document' },
    async (db, fileId, touched) => {
      touched[await entryTableOf(db, owner)].push(owner.id);
      const id = randomUUID();
      await db
        .insertInto('attachments')
        .values({
          ...fields,
          id,
          congressId: owner.congressId,
          ownerId: owner.id,
          fileId,
        })
        .execute();
      return { id };
    },
  );

export async function deleteAttachment(context: Context, item: Item) {
  const { fileId } = await editProgramme(
    context,
    item.congressId,
    async ({ db }, touched) => {
      const row = await rowOf(db, 'attachments', item);
      await db.deleteFrom('attachments').where('id', '=', row.id).execute();
      touched[await entryTableOf(db, { ...item, id: row.ownerId })].push(
        row.ownerId,
      );
      return row;
    },
  );
  await deleteUpload(context, fileId);
}
