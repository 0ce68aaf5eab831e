import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const folders: string[] = [];
process.on('exit', () =>
  folders.forEach(folder => rmSync(folder, { recursive: true, force: true })),
);

/** A new folder that goes when the test process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'congress-test-'));
  folders.push(folder);
  return folder;
}

/** With this set, the server's tests run on PostgreSQL, each in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database on the engine under test. */
export async function scratchDatabase(): Promise<{
  env: { DATABASE_URL?: string };
  drop(): Promise<void>;
}> {
  if (!POSTGRES_URL) {
    return { env: {}, drop: async () => {} };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
