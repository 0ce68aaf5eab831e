import type { Db } from '../database/connection';
import { asCsv } from '../export/asCsv';
import { readForExport } from '../export/exportProgramme';
import { readHabits } from '../import/habits';

export const exportCsv = async (db: Db, congressId: string) =>
  asCsv(await readForExport(db, congressId), await readHabits(db, congressId));
