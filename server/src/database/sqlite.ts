import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Connection, Tables } from './connection';
import { groupCommits } from './groupCommit';

export const SQLITE_FILE = 'congress.sqlite';
const LOCK_WAIT_MS = 120_000;
const LOG_BYTES_KEPT = 16 * 2 ** 20;

/** Takes the write lock up front, and waits for another process's without stalling this one. */
class WaitingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    const deadline = Date.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        const busy =
          error instanceof Database.SqliteError &&
          error.code.startsWith('SQLITE_BUSY');
        if (!busy || Date.now() > deadline) {
          throw error;
        }
        await sleep(5);
      }
    }
  }
}

/** SQLite can roll schema changes back, so a migration cut short leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function kyselyOn(file: Database.Database) {
  const statements = new LRUCache<string, Database.Statement<unknown[]>>({
    max: 500,
    memoMethod: text => file.prepare(text),
  });
  const database: SqliteDatabase = {
    close: () => file.close(),
    prepare: text => statements.memo(text),
  };
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WaitingDriver({ database });
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely<Tables>({ dialect });
}

/** Reads have a connection of their own, so they never wait behind a write. */
export function connectSqlite(dataDir: string): Connection {
  const path = join(dataDir, SQLITE_FILE);
  const writable = new Database(path);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    // Or the log would stay as large as the largest import.
    `journal_size_limit = ${LOG_BYTES_KEPT}`,
    'secure_delete = ON',
    'busy_timeout = 0',
  ]) {
    writable.pragma(pragma);
  }
  const readable = new Database(path, { readonly: true });
  const writer = kyselyOn(writable);
  return {
    engine: 'sqlite',
    reader: kyselyOn(readable),
    writer,
    transact: groupCommits(writer),
    // SQLite has no notifications; other processes find new events by polling.
    announce: async () => {},
    onAnnouncement: () => {},
    async close() {
      readable.close();
      writable.close();
    },
  };
}
