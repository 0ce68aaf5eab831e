import { setImmediate as letOthersRun } from 'node:timers/promises';
import { bucketRange } from '@congress/core/programme/parts';
import type { IdRange } from './readContent';

const SLICES = 32;

/**
 * Reads a whole table of a programme, range by range. SQLite reads on the event loop,
 * where one statement for it all would hold up every other request.
 */
export async function readInSlices<Row>(
  read: (range: IdRange) => Promise<Row[]>,
) {
  const slices = [];
  for (let slice = 0; slice < SLICES; slice++) {
    slices.push(await read(bucketRange(slice, SLICES)));
    await letOthersRun();
  }
  return slices.flat();
}
