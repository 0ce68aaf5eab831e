import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { editProgramme } from '../../src/bundle/publish';
import { asJson, readForExport } from '../../src/export/exportProgramme';
import { importFile, type ImportOptions } from '../../src/import/importFile';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const folder = scratchFolder();

export function saved(content: string | Uint8Array) {
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return path;
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

/** A server for one test file, and short ways to import into it and to look at the result. */
export async function importBench() {
  const server = await startTestServer();
  after(server.close);
  const { context } = server;

  const run = (content: string | Uint8Array, options?: ImportOptions) =>
    importFile(context, saved(content), options);
  const sessionsOf = async (congressId: string) =>
    asJson(await readForExport(context.db, congressId)).sessions;

  async function create(content: string | Uint8Array, options?: ImportOptions) {
    const report = await run(content, {
      timezone: 'Europe/Vienna',
      ...options,
    });
    const id = report.congressId!;
    return {
      id,
      report,
      again: (next: string | Uint8Array, more?: ImportOptions) =>
        run(next, { congress: id, ...more }),
      sessions: () => sessionsOf(id),
      /** The ids of its sessions and talks, by title. */
      ids: async () =>
        Object.fromEntries(
          (await sessionsOf(id))
            .flatMap(session => [session, ...session.talks])
            .map(entry => [entry.title, entry.id]),
        ),
      row: () =>
        context.db
          .selectFrom('congresses')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow(),
      speakers: () =>
        context.db
          .selectFrom('speakers')
          .selectAll()
          .where('congressId', '=', id)
          .orderBy('name')
          .orderBy('affiliation')
          .execute(),
      /** Changes a row as the console does. */
      edit: (
        table: 'sessions' | 'talks' | 'speakers' | 'rooms',
        rowId: string,
        values: Record<string, unknown>,
      ) =>
        editProgramme(context, id, async ({ db }, touched) => {
          await db
            .updateTable(table)
            .set(values)
            .where('id', '=', rowId)
            .execute();
          if (table !== 'rooms') {
            touched[table].push(rowId);
          }
        }),
    };
  }

  /** What a file imports as, without the ids. */
  async function read(content: string | Uint8Array, options?: ImportOptions) {
    const congress = await create(content, options);
    const sessions = JSON.parse(
      JSON.stringify(await congress.sessions(), (key, value) =>
        key === 'id' ? undefined : value,
      ),
    ) as Awaited<ReturnType<typeof sessionsOf>>;
    return { sessions, ...pick(congress.report) };
  }

  return { server, context, run, create, read };
}

const pick = ({ problems }: Awaited<ReturnType<typeof importFile>>) => ({
  problems: problems.map(({ where, code }) => `${where}: ${code}`),
});
