import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { inChunks } from '@congress/core/collections';
import type { PartInfo } from '@congress/core/programme/parts';
import { lockCongress } from '../congresses/congresses';
import type { Context, Transaction } from '../context';
import { ROWS_A_STATEMENT } from '../database/insertAll';
import { buildParts, buildVenuePart, type BuiltPart } from './buildParts';

/** The ids of what an edit changed, attachments and texts included. The venue is always rebuilt. */
export interface Touched {
  sessions: string[];
  talks: string[];
  speakers: string[];
}

const compress = promisify(gzip);

/** Stores the parts that are new, and starts the last day of those that they replace. */
async function storeParts(
  { db, now }: Transaction,
  congressId: string,
  before: PartInfo[],
  parts: BuiltPart[],
) {
  const fresh = new Map(parts.map(({ hash, bytes }) => [hash, bytes]));
  const replaced = before.filter(({ hash }) => !fresh.has(hash));
  before.forEach(({ hash }) => fresh.delete(hash));
  const rows = await Promise.all(
    [...fresh].map(async ([hash, bytes]) => ({
      congressId,
      hash,
      gzipped: await compress(bytes!),
      replacedAt: null,
    })),
  );
  for (const chunk of inChunks(rows, ROWS_A_STATEMENT)) {
    // An edit that is undone brings a replaced part back.
    await db
      .insertInto('parts')
      .values(chunk)
      .onConflict(conflict =>
        conflict
          .columns(['congressId', 'hash'])
          .doUpdateSet({ replacedAt: null }),
      )
      .execute();
  }
  for (const chunk of inChunks(replaced, ROWS_A_STATEMENT)) {
    await db
      .updateTable('parts')
      .set({ replacedAt: now })
      .where('congressId', '=', congressId)
      .where(
        'hash',
        'in',
        chunk.map(part => part.hash),
      )
      .execute();
  }
}

/** Brings the bundle up to date with the tables, and answers its version. That rises only if a part differs. */
export async function publishProgramme(
  transaction: Transaction,
  congressId: string,
  touched: Touched | 'all',
) {
  const { db, emit } = transaction;
  const congress = await lockCongress(transaction, congressId);
  const before = JSON.parse(congress.manifest) as PartInfo[];
  const parts: BuiltPart[] = [await buildVenuePart(db, congressId)];
  for (const kind of ['sessions', 'talks', 'speakers'] as const) {
    parts.push(
      ...(await buildParts(
        db,
        congressId,
        kind,
        before,
        touched === 'all' ? touched : touched[kind],
      )),
    );
  }
  const textIds =
    touched === 'all'
      ? touched
      : [...touched.sessions, ...touched.talks, ...touched.speakers];
  parts.push(...(await buildParts(db, congressId, 'texts', before, textIds)));

  const manifest = JSON.stringify(
    parts.map(({ name, length, hash }) => ({ name, length, hash })),
  );
  if (manifest === congress.manifest) {
    return congress.programmeVersion;
  }
  const version = congress.programmeVersion + 1;
  await storeParts(transaction, congressId, before, parts);
  await db
    .updateTable('congresses')
    .set({ manifest, programmeVersion: version })
    .where('id', '=', congressId)
    .execute();
  emit({ congressId }, { type: 'programme.changed', congressId, version });
  return version;
}

/** Runs an edit alone on its congress, and publishes what it lists in `touched`. */
export const editProgramme = <Result>(
  context: Context,
  congressId: string,
  edit: (transaction: Transaction, touched: Touched) => Promise<Result>,
) =>
  context.write(async transaction => {
    await lockCongress(transaction, congressId);
    const touched: Touched = { sessions: [], talks: [], speakers: [] };
    const result = await edit(transaction, touched);
    await publishProgramme(transaction, congressId, touched);
    return result;
  });
