import type { Updateable } from 'kysely';
import { editProgramme } from '../bundle/publish';
import type { Context } from '../context';
import type { Db, Tables } from '../database/connection';
import { deleteUpload } from '../files/uploads';
import { Refusal } from '../refusal';
import { findContact } from './contact';

export interface FacultyAccess {
  congressId: string;
  speakerId: string;
  userId: string;
}

const findLinkedEntry = (db: Db, { congressId, speakerId }: FacultyAccess) =>
  db
    .selectFrom('speakers')
    .innerJoin('users', 'users.email', 'speakers.email')
    .select(['users.id as personId', 'speakers.photoId'])
    .where('speakers.id', '=', speakerId)
    .where('congressId', '=', congressId)
    .executeTakeFirst();

export async function facultyAccount(db: Db, access: FacultyAccess) {
  const entry = await findLinkedEntry(db, access);
  const contact = entry && (await findContact(db, { ...access, ...entry }));
  return contact?.visible ? contact.person.id : null;
}

export async function ownFacultyEntry(db: Db, access: FacultyAccess) {
  const entry = await findLinkedEntry(db, access);
  if (entry?.personId !== access.userId) {
    throw new Refusal(
      'forbidden',
      "This faculty entry isn't linked to your account.",
    );
  }
  return entry;
}

export async function editOwnFaculty(
  context: Context,
  access: FacultyAccess,
  changes: Updateable<Tables['speakers']>,
) {
  const { speakerId, congressId } = access;
  const before = await editProgramme(
    context,
    congressId,
    async ({ db }, touched) => {
      const entry = await ownFacultyEntry(db, access);
      await db
        .updateTable('speakers')
        .set({ ...changes, congressId })
        .where('id', '=', speakerId)
        .execute();
      touched.speakers.push(speakerId);
      return entry;
    },
  );
  if (before.photoId && changes.photoId !== undefined) {
    await deleteUpload(context, before.photoId);
  }
}
