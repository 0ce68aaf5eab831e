import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importFile } from '../../server/src/import/importFile';
import { scratchFolder } from '../../server/test/support/scratch';
import type { TestServer } from '../../server/test/support/testServer';

const HEADER =
  'Session title,Date,Start,End,Room,Type,Talk title,Talk start,Speakers,Emails';

/** A Vienna congress that is changed by importing it again. Rows may stop after any column. */
export async function importedCongress(server: TestServer, rows: string[]) {
  const path = join(scratchFolder(), 'programme.csv');
  async function publish(lines: string[], congress?: string) {
    const padded = lines.map(
      line => line + ','.repeat(10 - line.split(',').length),
    );
    await writeFile(path, [HEADER, ...padded].join('\n'));
    const report = await importFile(server.context, path, {
      ...(congress
        ? { congress, force: true }
        : { name: 'Test Congress', timezone: 'Europe/Vienna' }),
    });
    return report.congressId!;
  }
  const congressId = await publish(rows);
  const ids: Record<string, string> = {};
  for (const table of ['sessions', 'talks'] as const) {
    const entries = await server.context.db
      .selectFrom(table)
      .select(['id', 'title'])
      .where('congressId', '=', congressId)
      .execute();
    entries.forEach(({ id, title }) => (ids[title] = id));
  }
  return {
    congressId,
    ids,
    reimport: (lines: string[]) => publish(lines, congressId),
  };
}
