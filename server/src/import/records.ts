import type { ImportColumns } from '@congress/core/contract/imports';
import type { Day, Instant, SessionType } from '@congress/core/programme/model';
import type { ColumnChoices } from './sheet/columns';
import type { Place, Problems } from './problems';

// In these records, undefined means that the file has no such column, and null that the cell is empty.

export interface Person {
  name: string;
  affiliation?: string | null;
  email?: string | null;
  bio?: string | null;
}

interface EntryRecord {
  place: Place;
  guid?: string | null;
  title: string;
  abstract?: string | null;
  speakers?: Person[];
}

export interface TalkRecord extends EntryRecord {
  number?: string | null;
  board?: string | null;
  startsAt?: Instant | null;
  endsAt?: Instant | null;
}

export interface SessionRecord extends EntryRecord {
  /** The submission system's own number, which attendees don't see. */
  sourceId?: string | null;
  code?: string | null;
  type?: SessionType;
  typeLabel?: string | null;
  track?: string | null;
  room?: string | null;
  startsAt: Instant;
  endsAt: Instant;
  /** The file gives no end, so a session that exists keeps its length. */
  isEndAssumed?: boolean;
  chairs?: Person[];
  talks?: TalkRecord[];
}

/** What every reader yields. */
export interface ProgrammeFile {
  name?: string | null;
  timezone: string;
  sessions: SessionRecord[];
  columns?: ImportColumns;
}

export type DateOrder = 'dmy' | 'mdy';

/** What every reader is given. */
export interface Reading {
  problems: Problems;
  /** The zone of times with no offset, given the one that the file names. Refuses where there is none. */
  zoneFor(named?: string | null): string;
  columns: ColumnChoices;
  dateOrder?: DateOrder;
  /** The order given for an earlier file. It yields to this file's own evidence. */
  usualDateOrder?: DateOrder;
  /** Settles dates with no year, "Day 2" and "Tuesday". */
  startDate?: Day;
  /** The date of a sheet that has none. */
  onlyDate?: Day;
}
