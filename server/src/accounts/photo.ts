import type { Context } from '../context';
import { deleteUpload } from '../files/uploads';
import { lockPeople, readPerson } from '../people/contact';

/** Sets or clears the user's photo, and deletes the one before. */
export async function replacePhoto(
  context: Context,
  userId: string,
  photoId: string | null,
) {
  const before = await context.write(async ({ db }) => {
    await lockPeople(db, userId);
    const person = await readPerson(db, userId);
    await db
      .updateTable('users')
      .set({ photoId })
      .where('id', '=', userId)
      .execute();
    return person.photoId;
  });
  if (before) {
    await deleteUpload(context, before);
  }
}
