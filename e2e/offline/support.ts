import { editProgramme } from '../../server/src/bundle/publish';
import { times } from '../../server/src/demo/random';
import type { SessionSeed } from '../../server/test/support/seedCongress';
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

/** Sessions whose abstracts fill several parts. */
export const WORDY_SESSIONS: SessionSeed[] = times(48, index => ({
  title: `Topic ${index}`,
  start: '2099-04-06T08:00:00Z',
  end: '2099-04-06T09:00:00Z',
  abstract: `Abstract ${index}. `.repeat(4000),
}));
