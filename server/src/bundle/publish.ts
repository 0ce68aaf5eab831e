import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PartInfo } from '@congress/core/programme/parts';
import { lockCongress } from '../congresses/congresses';
import type { Context, Transaction } from '../context';
import { insertAll } from '../database/insertAll';
import { buildParts, buildVenuePart, type BuiltPart } from './buildParts';

/** The ids of what an edit changed, attachments and texts included. The venue is always rebuilt. */
export interface Touched {
  sessions: string[];
  talks: string[];
  speakers: string[];
}

const compress = promisify(gzip);

async function storeParts(
  { db, now }: Transaction,
  congressId: string,
  parts: BuiltPart[],
) {
  const stored = await db
    .selectFrom('parts')
    .select('hash')
    .where('congressId', '=', congressId)
    .execute();
  const missing = new Map(
    parts.flatMap(({ hash, bytes }) => (bytes ? [[hash, bytes] as const] : [])),
  );
  stored.forEach(({ hash }) => missing.delete(hash));
  const rows = await Promise.all(
    [...missing].map(async ([hash, bytes]) => ({
      congressId,
      hash,
      gzipped: await compress(bytes),
      replacedAt: null,
    })),
  );
  await insertAll(db, 'parts', rows);

  const current = parts.map(part => part.hash);
  const ofCongress = db
    .updateTable('parts')
    .where('congressId', '=', congressId);
  await ofCongress
    .set({ replacedAt: now })
    .where('replacedAt', 'is', null)
    .where('hash', 'not in', current)
    .execute();
  await ofCongress
    .set({ replacedAt: null })
    .where('replacedAt', 'is not', null)
    .where('hash', 'in', current)
    .execute();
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
  await storeParts(transaction, congressId, parts);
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
