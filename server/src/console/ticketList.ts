import { sql } from 'kysely';
import { fold, nameKey } from '@congress/core/text/fold';
import { readInSlices } from '../bundle/readInSlices';
import type { Db } from '../database/connection';
import { rowOf, type Item } from './rows';

const PAGE = 50;
const OFFERED = 5;

export async function listTickets(
  db: Db,
  congressId: string,
  { q = '', after = '' }: { q?: string; after?: string },
) {
  let query = db
    .selectFrom('tickets')
    .leftJoin('users', 'users.id', 'tickets.userId')
    .select([
      'tickets.id',
      'tickets.email',
      'tickets.type',
      'tickets.role',
      'tickets.code',
      'tickets.status',
      'users.name as holderName',
    ])
    .where('tickets.congressId', '=', congressId)
    .where('tickets.email', '>', after)
    .orderBy('tickets.email')
    .limit(PAGE + 1);
  for (const word of nameKey(q).split(' ').filter(Boolean)) {
    const pattern = sql<string>`${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
    query = query.where(row =>
      row('tickets.email', 'like', pattern).or(
        'tickets.email',
        'in',
        db
          .selectFrom('users')
          .select('email')
          .where('searchText', 'like', pattern),
      ),
    );
  }
  const rows = await query.execute();
  const tickets = rows.slice(0, PAGE);
  return {
    tickets,
    next: rows.length > PAGE ? (tickets.at(-1)?.email ?? null) : null,
  };
}

const wordsOf = (text: string) =>
  fold(text)
    .split(/[^\p{L}]+/u)
    .filter(word => word.length > 1 && !/^(dr|prof)$/.test(word));

/** The holder's linked entries, then those that share the most words with their name or address. */
export async function matchFaculty(db: Db, item: Item) {
  const { email } = await rowOf(db, 'tickets', item);
  const holder = await db
    .selectFrom('users')
    .select('name')
    .where('email', '=', email)
    .executeTakeFirst();
  const known = new Set(
    wordsOf(`${holder?.name ?? ''} ${email.split('@')[0]}`),
  );
  const matches = await readInSlices(async ({ from, before }) => {
    const speakers = await db
      .selectFrom('speakers')
      .select(['id', 'name', 'affiliation', 'email'])
      .where('congressId', '=', item.congressId)
      .where('id', '>=', from)
      .where('id', '<', before)
      .where(row => row('email', 'is', null).or('email', '=', email))
      .orderBy('id')
      .execute();
    return speakers
      .map(speaker => ({
        ...speaker,
        linked: speaker.email !== null,
        shared: wordsOf(speaker.name).filter(word => known.has(word)).length,
      }))
      .filter(speaker => speaker.linked || speaker.shared > 0);
  });
  return matches
    .sort((a, b) => Number(b.linked) - Number(a.linked) || b.shared - a.shared)
    .slice(0, OFFERED);
}
