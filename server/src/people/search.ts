import { sql } from 'kysely';
import type { Api } from '@congress/core/contract/api';
import type { ParsedInput } from '@congress/core/contract/route';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { nameKey } from '@congress/core/text/fold';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { PERSON_COLUMNS } from './contact';

type Query = ParsedInput<Api['searchPeople']>['query'];

const PAGE = SOCIAL_LIMITS.peoplePerPage;
/** A cursor is the last person's id, followed by their search text. */
const ID_LENGTH = 36;
/** Below this many ticket holders, looking each one up beats scanning the directory. */
const FEW_HOLDERS = 1500;

/** Commas part words too, as in "Müller, Anna". */
const wordsOf = (q: string) => new Set(nameKey(q).match(/[^ ,]+/g));

/** The directory holds Müller as "muller", and "mueller" should find her. "Joe" shouldn't find John. */
const spellingsOf = (word: string) => [
  ...new Set([word, word.length > 4 ? word.replace(/([aou])e/g, '$1') : word]),
];

/** On PostgreSQL this takes half the time of `like`. */
const POSITION_OF = { sqlite: sql`instr`, postgres: sql`strpos` };

/**
 * The ids and search texts of the visible ticket holders, as a table and a condition on it. The planners
 * know too little to choose where to begin, so scalar subqueries leave them one way to go.
 */
async function listedMembers(db: Db, { congressId, role }: Query) {
  const tickets = db
    .selectFrom('tickets')
    .where(where => where.and({ congressId, ...(role && { role }) }));
  const isLarge = await tickets
    .select('congressId')
    .limit(1)
    .offset(FEW_HOLDERS)
    .executeTakeFirst();
  const holders = tickets.where('status', '!=', 'revoked');
  const visible = db.selectFrom('users').where('visible', '=', 1);
  if (isLarge) {
    const ticket = holders
      .select('userId')
      .where(sql<boolean>`"userId" = listed.id`)
      .limit(1);
    return {
      table: visible.select(['id', 'searchText']),
      condition: sql<boolean>`${ticket} is not null`,
    };
  }
  const searchText = visible
    .select('searchText')
    .where(sql<boolean>`users.id = "userId"`);
  return {
    table: holders
      .select(['userId as id', searchText.as('searchText')])
      .limit(FEW_HOLDERS)
      .$castTo<{ id: string; searchText: string }>(),
    condition: sql.lit(true),
  };
}

/** One more than a page, to tell whether another follows. */
async function findIds(
  { db, connection }: Context,
  userId: string,
  query: Query,
) {
  const { q = '', after } = query;
  const { table, condition } = await listedMembers(db, query);
  const holds = (word: string) =>
    sql<boolean>`${POSITION_OF[connection.engine]}("searchText", ${word}) > 0`;
  const blocks = db.selectFrom('blocks');

  let page = db.selectFrom(table.as('listed')).select('listed.id');
  for (const word of wordsOf(q)) {
    page = page.where(where => where.or(spellingsOf(word).map(holds)));
  }
  if (after) {
    page = page.where(
      sql<boolean>`("searchText", listed.id) > (${after.slice(ID_LENGTH)}, ${after.slice(0, ID_LENGTH)})`,
    );
  }
  const rows = await page
    .where(condition)
    // Empty before a profile is set up, and null for a hidden holder.
    .where('searchText', '!=', '')
    .where('listed.id', '!=', userId)
    .where(
      'listed.id',
      'not in',
      blocks
        .select('personId as id')
        .where('userId', '=', userId)
        .unionAll(blocks.select('userId as id').where('personId', '=', userId)),
    )
    .orderBy('searchText')
    .orderBy('listed.id')
    .limit(PAGE + 1)
    .execute();
  return rows.map(row => row.id);
}

export async function searchPeople(
  context: Context,
  userId: string,
  query: Query,
) {
  const ids = await findIds(context, userId, query);
  if (ids.length === 0) {
    return { people: [], next: null };
  }
  const people = await context.db
    .selectFrom('users')
    .select(({ selectFrom }) => [
      ...PERSON_COLUMNS,
      'searchText',
      selectFrom('tickets')
        .select('tickets.role')
        .whereRef('tickets.userId', '=', 'users.id')
        .where('congressId', '=', query.congressId)
        .$asScalar()
        .$notNull()
        .as('role'),
    ])
    .where('users.id', 'in', ids.slice(0, PAGE))
    .orderBy('searchText')
    .orderBy('users.id')
    .execute();
  const last = people.at(-1);
  return {
    people,
    next: last && ids.length > PAGE ? last.id + last.searchText : null,
  };
}
