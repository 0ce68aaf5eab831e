import type { AxiosAdapter } from 'axios';
import { sql } from 'kysely';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { editProgramme } from '../../../server/src/bundle/publish';
import { addApi, createFastify } from '../../../server/src/http/server';
import { seedCongress } from '../../../server/test/support/seedCongress';
import { startTestServer } from '../../../server/test/support/testServer';

export type World = Awaited<ReturnType<typeof createWorld>>;

const TITLES = ['A', 'B', 'C'];

/** Edition N moves every session by N minutes, and writes N into talks and abstracts: three parts. */
export const startOf = (index: number, edition: number) =>
  Date.parse('2030-04-06T06:00:00Z') + index * 2 * HOUR + edition * MINUTE;

/** Every third edition cancels the last session, and the next restores it. */
export const isCancelled = (index: number, edition: number) =>
  index === TITLES.length - 1 && edition % 3 === 2;

/** The real server, called in-process, with one congress and its organizer. */
export async function createWorld() {
  const server = await startTestServer({ now: '2027-01-01T00:00:00Z' });
  const { engine, writer } = server.context.connection;
  if (engine === 'sqlite') {
    // Only devices are killed here, so the server needn't wait for its disk.
    await sql`pragma synchronous = off`.execute(writer);
  }
  const fastify = createFastify(server.context);
  await addApi(fastify, server.context);
  const { congressId, ids } = await seedCongress(
    server.context,
    TITLES.map((title, index) => ({
      title,
      start: startOf(index, 0),
      end: startOf(index, 60),
      abstract: '0',
      talks: [{ title: '0' }],
    })),
  );
  const sessionIds = TITLES.map(title => ids[title]!);
  let edition = 0;

  const deliver: AxiosAdapter = async config => {
    const query = Object.entries(config.params ?? {}).filter(
      ([, value]) => value !== undefined,
    );
    const reply = await fastify.inject({
      method: config.method as 'GET',
      url: config.url!,
      query: Object.fromEntries(query) as Record<string, string>,
      headers: config.headers.toJSON(true) as Record<string, string>,
      payload: config.data,
    });
    return {
      config,
      status: reply.statusCode,
      statusText: '',
      headers: reply.headers as Record<string, string>,
      data: reply.body,
    };
  };

  return {
    server,
    congressId,
    sessionIds,
    deliver,
    edition: () => edition,
    publishEdition: () =>
      editProgramme(server.context, congressId, async ({ db }, touched) => {
        edition++;
        for (const [index, id] of sessionIds.entries()) {
          await db
            .updateTable('sessions')
            .set({
              startsAt: startOf(index, edition),
              endsAt: startOf(index, edition + 60),
              abstract: String(edition),
              cancelled: isCancelled(index, edition) ? 1 : 0,
            })
            .where('id', '=', id)
            .execute();
        }
        const talks = await db
          .updateTable('talks')
          .set({ title: String(edition) })
          .returning('id')
          .execute();
        touched.sessions.push(...sessionIds);
        touched.talks.push(...talks.map(talk => talk.id));
      }),
    async close() {
      await fastify.close();
      await server.close();
    },
  };
}
