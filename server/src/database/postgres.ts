import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { Refusal } from '../refusal';
import type { Connection, Tables } from './connection';
import { statementNameOf } from './prepared';

const CHANNEL = 'congress_events';

// Our big integers are instants and counts, all far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Sends the `prepared` queries by name, so that each connection plans them once. Kysely names none. */
function kyselyOn(pool: pg.Pool) {
  pool.on('connect', client => {
    const query = client.query.bind(client);
    client.query = ((text: string, values: unknown[]) =>
      query({ name: statementNameOf(text), text, values })) as typeof query;
  });
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export async function connectPostgres(
  connectionString: string,
): Promise<Connection> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 30_000,
    // Notices a database whose machine went away without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  // Two pools, so that transactions waiting for a lock can't starve reads.
  const pools = [new pg.Pool(config), new pg.Pool(config)] as const;
  for (const pool of pools) {
    // A lost connection fails its own query, and the pool replaces it.
    pool
      .on('error', () => {})
      .on('connect', client => client.on('error', () => {}));
  }
  const [reader, writer] = [kyselyOn(pools[0]), kyselyOn(pools[1])];
  await sql`select 1`.execute(reader).catch((error: NodeJS.ErrnoException) => {
    throw new Refusal(
      'invalid',
      `The database in DATABASE_URL can't be opened: ${error.message || error.code}.`,
    );
  });

  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  function listen(listener: () => void) {
    const client = new pg.Client(config);
    listening = client;
    client.on('notification', listener).on('error', () => client.end());
    client.once('end', () => {
      retry = closed ? undefined : setTimeout(listen, 1000, listener);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(() => client.end());
  }

  return {
    engine: 'postgres',
    reader,
    writer,
    transact: work => writer.transaction().execute(work),
    async announce(transaction) {
      await sql.raw(`notify ${CHANNEL}`).execute(transaction);
    },
    onAnnouncement: listen,
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listening?.end(), ...pools.map(pool => pool.end())]);
    },
  };
}
