import { beats, type Star } from '@congress/core/stars/merge';
import { MINUTE, toIso } from '@congress/core/time/zone';
import { flag } from '../database/columns';
import { prepared } from '../database/prepared';
import type { Feature } from '../http/feature';
import { found } from '../refusal';

/** A stamp further ahead comes from a wrong clock, and would outlast every honest change. */
const MOST_AHEAD = 5 * MINUTE;

const fromRow = (row: { starred: number; changedAt: number }): Star => ({
  starred: row.starred === 1,
  changedAt: row.changedAt,
});

const asJson = (id: string, { starred, changedAt }: Star) => ({
  id,
  starred,
  changedAt: toIso(changedAt),
});

const starsOf = prepared((db, userId: string, congressId: string) =>
  db
    .selectFrom('stars')
    .select(['itemId', 'starred', 'changedAt'])
    .where(row => row.and({ userId, congressId })),
);

const congressOfEntry = prepared((db, id: string) => {
  const lookIn = (table: 'sessions' | 'talks') =>
    db.selectFrom(table).select('congressId').where('id', '=', id);
  return lookIn('sessions').unionAll(lookIn('talks'));
});

export const starFeature: Feature = ({ context, route, gate }) => {
  async function change(
    userId: string,
    itemId: string,
    starred: boolean,
    stamp: string | undefined,
  ) {
    const [entry] = await congressOfEntry(context.db, itemId);
    const { congressId } = found(entry, 'session or talk');
    await gate.admit(userId, congressId);
    return context.write(async ({ db, now, emit }) => {
      // With its offset, a stamp could lie before the year 0, which no reply can carry.
      const claimed = stamp ? Math.max(0, Date.parse(stamp)) : Infinity;
      const key = { userId, congressId, itemId };
      // An upsert that changes nothing, for the row's lock. A new row loses to any change.
      const stored = fromRow(
        await db
          .insertInto('stars')
          .values({ ...key, starred: 0, changedAt: Number.MIN_SAFE_INTEGER })
          .onConflict(conflict =>
            conflict
              .columns(['userId', 'congressId', 'itemId'])
              .doUpdateSet({ itemId }),
          )
          .returning(['starred', 'changedAt'])
          .executeTakeFirstOrThrow(),
      );
      const changedAt =
        claimed > now + MOST_AHEAD
          ? Math.max(now, stored.changedAt + 1)
          : claimed;
      if (!beats({ starred, changedAt }, stored)) {
        return asJson(itemId, stored);
      }
      await db
        .updateTable('stars')
        .set({ starred: flag(starred), changedAt })
        .where(row => row.and(key))
        .execute();
      emit({ userId }, { type: 'stars.changed', congressId });
      return asJson(itemId, { starred, changedAt });
    });
  }

  route('putStar', ({ userId, params, query }) =>
    change(userId, params.id, true, query.changedAt),
  );
  route('deleteStar', ({ userId, params, query }) =>
    change(userId, params.id, false, query.changedAt),
  );
  route('listStars', async ({ userId, params }) => {
    const rows = await starsOf(context.db, userId, params.congressId);
    return { stars: rows.map(row => asJson(row.itemId, fromRow(row))) };
  });
};
