import { sql } from 'kysely';
import type { Api } from '@congress/core/contract/api';
import type { ParsedInput } from '@congress/core/contract/route';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { nameKey } from '@congress/core/text/fold';
import type { Db } from '../database/connection';
import { PERSON_COLUMNS } from './contact';

const PAGE = SOCIAL_LIMITS.peoplePerPage;
const ID_LENGTH = 36;
/** Below this many ticket holders, looking each one up beats scanning the directory. */
const FEW_HOLDERS = 1500;

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

export async function searchPeople(
  db: Db,
  userId: string,
  {
    congressId,
    q = '',
    role,
    after,
  }: ParsedInput<Api['searchPeople']>['query'],
) {
  const tickets = db
    .selectFrom('tickets')
    .where('congressId', '=', congressId)
    .$if(role !== undefined, query => query.where('tickets.role', '=', role!));
  const isLarge = await tickets
    .select('congressId')
    .limit(1)
    .offset(FEW_HOLDERS)
    .executeTakeFirst();
  const holders = tickets
    .select('userId')
    .where('status', '!=', 'revoked')
    .where('userId', 'is not', null);
  const blocks = db.selectFrom('blocks');

  let page = db.selectFrom('users').select('users.id');
  for (const word of new Set(nameKey(q).split(' ').filter(Boolean))) {
    page = page.where(
      sql<boolean>`"searchText" like ${containing(word)} escape '\\'`,
    );
  }
  if (after) {
    page = page.where(
      sql<boolean>`("searchText", users.id) > (${after.slice(ID_LENGTH)}, ${after.slice(0, ID_LENGTH)})`,
    );
  }
  // The planners know too little to choose. `+ 0` keeps them off the directory's index.
  page = isLarge
    ? page
        .where('visible', '=', 1)
        .where(
          holders.where(sql<boolean>`"userId" = users.id`).limit(1),
          'is not',
          null,
        )
    : page.where(sql<boolean>`visible + 0 = 1`).where('id', 'in', holders);
  page = page
    .where('searchText', '!=', '')
    .where('users.id', '!=', userId)
    .where(
      'users.id',
      'not in',
      blocks
        .select('personId as id')
        .where('userId', '=', userId)
        .unionAll(blocks.select('userId as id').where('personId', '=', userId)),
    )
    .orderBy('searchText')
    .orderBy('users.id')
    .limit(PAGE + 1);

  const ids = (await page.execute()).map(row => row.id);
  const rows =
    ids.length === 0
      ? []
      : await db
          .selectFrom('users')
          .select(({ selectFrom }) => [
            ...PERSON_COLUMNS,
            'searchText',
            selectFrom('tickets')
              .select('tickets.role')
              .whereRef('tickets.userId', '=', 'users.id')
              .where('congressId', '=', congressId)
              .$asScalar()
              .$notNull()
              .as('role'),
          ])
          .where('users.id', 'in', ids.slice(0, PAGE))
          .orderBy('searchText')
          .orderBy('users.id')
          .execute();
  const last = rows.at(-1);
  return {
    people: rows,
    next: last && ids.length > PAGE ? last.id + last.searchText : null,
  };
}
