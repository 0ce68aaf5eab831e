import { editProgramme } from '../../server/src/bundle/publish';
import type { TestServer } from '../../server/test/support/testServer';

/** Moves sessions by some milliseconds, in one new version. */
export const moveSessions = (
  { context }: TestServer,
  congressId: string,
  ids: string[],
  by: number,
) =>
  editProgramme(context, congressId, async ({ db }, touched) => {
    await db
      .updateTable('sessions')
      .set(row => ({
        startsAt: row('startsAt', '+', by),
        endsAt: row('endsAt', '+', by),
      }))
      .where('id', 'in', ids)
      .execute();
    touched.sessions.push(...ids);
  });
