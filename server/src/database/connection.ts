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
  /** Tells other processes, once the transaction commits, that there are new events. */
  announce(transaction: Db): Promise<void>;
  onAnnouncement(listener: () => void): void;
  close(): Promise<void>;
}
