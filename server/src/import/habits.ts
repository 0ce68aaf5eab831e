import type { ImportChoices } from '@congress/core/contract/imports';
import type { Db } from '../database/connection';
import { typeChoices } from './plan/sessionType';
import { sameHeader } from './sheet/columns';

/** The organizer's corrections, which last from one import to the next. */
export type Habits = Pick<ImportChoices, 'columns' | 'types' | 'dateOrder'>;

export async function readHabits(db: Db, congressId: string) {
  const row = await db
    .selectFrom('importHabits')
    .select('choices')
    .where('congressId', '=', congressId)
    .executeTakeFirst();
  return JSON.parse(row?.choices ?? '{}') as Habits;
}

/** A new choice replaces an earlier one for the same header or the same field. */
export function withChoices(habits: Habits, choices: Habits): Habits {
  const chosen = Object.entries(choices.columns ?? {});
  const kept = Object.entries(habits.columns ?? {}).filter(
    ([header, field]) =>
      !chosen.some(
        ([name, choice]) =>
          sameHeader(name, header) || (field && choice === field),
      ),
  );
  return {
    columns: Object.fromEntries([...kept, ...chosen]),
    types: Object.fromEntries(typeChoices(habits.types, choices.types)),
    dateOrder: choices.dateOrder ?? habits.dateOrder,
  };
}

export async function saveHabits(db: Db, congressId: string, habits: Habits) {
  const choices = JSON.stringify(habits);
  await db
    .insertInto('importHabits')
    .values({ congressId, choices })
    .onConflict(conflict =>
      conflict.column('congressId').doUpdateSet({ choices }),
    )
    .execute();
}
