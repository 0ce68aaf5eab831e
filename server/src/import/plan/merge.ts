import { hash } from 'node:crypto';
import type { ImportCollision } from '@congress/core/contract/imports';
import { oneLine, tidyText } from '../tidy';

type Value = string | number | null;

interface Importable {
  imported: string | null;
}

/** What only the file knows of an entry. `repeat` numbers sessions that are otherwise alike. */
export interface SourceKeys {
  guid?: string;
  sourceId?: string;
  repeat?: number;
}

/** The values of the last import. Empty ones are left out, and private or long ones are digests. */
export type Baseline<Row> = Partial<Row> & SourceKeys;

export const baselineOf = <Row extends Importable>({ imported }: Row) =>
  imported === null ? null : (JSON.parse(imported) as Baseline<Row>);

export const digest = (text: string) =>
  hash('sha1', text, 'base64url').slice(0, 16);

const DIGESTED = new Set(['abstract', 'bio', 'email']);

function remembered(field: string, value: Value | undefined) {
  if (value === null || value === undefined || value === '' || value === '[]') {
    return undefined;
  }
  return DIGESTED.has(field) ? digest(String(value)) : value;
}

/** The console keeps text as typed and the readers tidy it, which is no difference. */
const isSame = (stored: Value | undefined, given: Value | undefined) =>
  stored === given ||
  (typeof stored === 'string' &&
    (tidyText(stored) === (given ?? '') || oneLine(stored) === given));

/** Columns that change together, under the name that the report gives them. Unnamed ones collide silently. */
export type FieldGroups<Row> = [
  name: ImportCollision['field'] | null,
  ...columns: (keyof Row & string)[],
][];

export interface Collision {
  title: string;
  field: ImportCollision['field'];
  inConsole: (Value | undefined)[];
  inFile: (Value | undefined)[];
}

export interface Merging {
  preferFile: boolean;
  collisions: Collision[];
}

/**
 * Changes a field only where the file differs from the last import. Where the console has changed it
 * too, the console's value stays, and every import reports it until one side gives way.
 */
export function merge<
  Row extends Importable & ({ title: string } | { name: string }),
>(
  row: Row,
  given: Partial<Row>,
  groups: FieldGroups<Row>,
  { preferFile, collisions }: Merging,
  sourceKeys?: SourceKeys,
): Row {
  const before = row as unknown as Record<string, Value>;
  const file = given as Record<string, Value | undefined>;
  const after = { ...before };
  const baseline = JSON.parse(row.imported ?? '{"cancelled":0}') as Record<
    string,
    Value | undefined
  >;
  for (const [field, ...columns] of groups) {
    if (columns.some(column => file[column] === undefined)) {
      continue;
    }
    const inFile = columns.map(column => remembered(column, file[column]));
    if (columns.every((column, index) => inFile[index] === baseline[column])) {
      continue;
    }
    if (!columns.every(column => isSame(before[column], file[column]))) {
      const edited =
        row.imported !== null &&
        columns.some(
          column => remembered(column, before[column]) !== baseline[column],
        );
      if (field && edited && !preferFile) {
        collisions.push({
          title: 'title' in row ? row.title : row.name,
          field,
          inConsole: columns.map(column => before[column]),
          inFile: columns.map(column => file[column]),
        });
        continue;
      }
      columns.forEach(column => (after[column] = file[column] ?? null));
    }
    columns.forEach((column, index) => (baseline[column] = inFile[index]));
  }
  after.imported = JSON.stringify({ ...baseline, ...sourceKeys });
  return after as unknown as Row;
}

const BOOKKEEPING = new Set(['imported', 'revision', 'position']);

/** Whether anything differs that an attendee or an editor would notice. */
export const differs = <Row extends object>(
  a: Row,
  b: Row,
  ...ignored: (keyof Row)[]
) =>
  (Object.keys(a) as (keyof Row & string)[]).some(
    column =>
      a[column] !== b[column] &&
      !BOOKKEEPING.has(column) &&
      !ignored.includes(column),
  );
