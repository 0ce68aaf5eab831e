import type { Kysely } from 'kysely';
import type { Engine } from './columns';
import type { AccountTables } from './tables/accounts';
import type { AssistantTables } from './tables/assistant';
import type { PasskeyTables } from './tables/passkeys';
import type { ProgrammeTables } from './tables/programme';
import type { SocialTables } from './tables/social';

export interface Tables
  extends
    AccountTables,
    ProgrammeTables,
    SocialTables,
    AssistantTables,
    PasskeyTables {}

export type Db = Kysely<Tables>;

export interface Connection {
  engine: Engine;
  reader: Db;
  writer: Db;
  /** Does all of `work` or none of it, and resolves once that is on disk. */
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Tells other processes, once the transaction commits, that there are new events. */
  announce(transaction: Db): Promise<void>;
  onAnnouncement(listener: () => void): void;
  close(): Promise<void>;
}
