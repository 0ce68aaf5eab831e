import { sql } from 'kysely';
import type { Db } from './connection';

export interface Quota {
  key: string;
  limit: number;
  /** When the count starts again, if this is its first use. */
  resetsAt: number;
}

/** Uses one of the quota, or answers false. One statement, so simultaneous callers count rightly. */
export async function takeQuota(
  db: Db,
  { key, limit, resetsAt }: Quota,
  now: number,
) {
  const lapsed = sql<boolean>`quotas."resetsAt" <= ${now}`;
  const taken = await db
    .insertInto('quotas')
    .values({ key, used: 1, resetsAt })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet({
          used: sql`case when ${lapsed} then 1 else quotas.used + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else quotas."resetsAt" end`,
        })
        .where(where => where.or([lapsed, where('quotas.used', '<', limit)])),
    )
    .returning('used')
    .executeTakeFirst();
  return taken !== undefined;
}

export async function returnQuota(db: Db, key: string) {
  await db
    .updateTable('quotas')
    .set(row => ({ used: row('used', '-', 1) }))
    .where('key', '=', key)
    .execute();
}
