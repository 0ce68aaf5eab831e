import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const REPOSITORY = resolve(import.meta.dirname, '../../..');

const FOLDER =
  process.env.PROGRAMMES_DIR ?? resolve(REPOSITORY, '../shared/programmes');

/** A published programme. These belong to their congresses and aren't in the repository. */
export const realProgramme = (name: string) => join(FOLDER, name);

/** Test options that skip, with the reason, where the real programmes aren't at hand. */
export const needsRealProgrammes = {
  skip: !existsSync(FOLDER) && 'needs the real programmes (PROGRAMMES_DIR)',
};
