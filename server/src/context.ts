import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import type { ServerEvent } from '@congress/core/contract/events';
import type { Connection, Db } from './database/connection';
import { migrate } from './database/migrate';
import {
  appendEvents,
  openEventFeed,
  type AddressedEvent,
  type Audience,
  type EventFeed,
} from './events/eventLog';
import type { Settings } from './settings';

export interface Transaction {
  db: Db;
  now: number;
  /** Stores an event with the change that causes it. */
  emit(audience: Audience, event: ServerEvent): void;
}

/** What routes and commands work with. */
export interface Context {
  settings: Settings;
  connection: Connection;
  /** For reading. Every change goes through `write`. */
  db: Db;
  write<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  events: EventFeed;
  /** Signs tokens and hashes codes. Made at the first start. */
  secret: Buffer;
  now(): number;
  /** The operator's terminal. */
  print(line: string): void;
  close(): Promise<void>;
}

async function connect({ DATABASE_URL, dataDir }: Settings) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return DATABASE_URL
    ? (await import('./database/postgres')).connectPostgres(DATABASE_URL)
    : (await import('./database/sqlite')).connectSqlite(dataDir);
}

async function loadSecret({ reader, writer }: Connection): Promise<Buffer> {
  const query = reader
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing');
  if (!(await query.executeTakeFirst())) {
    const secret = { name: 'signing', value: randomBytes(32).toString('hex') };
    await writer.transaction().execute(db =>
      db
        .insertInto('secrets')
        .values(secret)
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
  }
  return Buffer.from((await query.executeTakeFirstOrThrow()).value, 'hex');
}

export async function openContext(
  settings: Settings,
  {
    now = Date.now,
    print = console.log,
  }: Partial<Pick<Context, 'now' | 'print'>> = {},
): Promise<Context> {
  const connection = await connect(settings);
  await migrate(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const secret = await loadSecret(connection);
  const events = await openEventFeed(connection);

  async function write<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ) {
    const emitted: AddressedEvent[] = [];
    const result = await connection.transact(async db => {
      const outcome = await work({
        db,
        now: now(),
        emit: (audience, event) => emitted.push({ audience, event }),
      });
      if (emitted.length > 0) {
        await connection.announce(db);
        await appendEvents(db, emitted, now());
      }
      return outcome;
    });
    if (emitted.length > 0) {
      // The change is saved whatever happens here; the next poll delivers what this misses.
      await events.catchUp().catch(() => {});
    }
    return result;
  }

  return {
    settings,
    connection,
    db: connection.reader,
    write,
    events,
    secret,
    now,
    print,
    close: connection.close,
  };
}
