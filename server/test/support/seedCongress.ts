import { randomUUID } from 'node:crypto';
import type { SessionType } from '@congress/core/programme/model';
import { publishProgramme } from '../../src/bundle/publish';
import {
  insertCongress,
  type CongressFields,
} from '../../src/congresses/congresses';
import type { Context } from '../../src/context';
import { insertAll } from '../../src/database/insertAll';
import { newQrCode } from '../../src/randomCode';

type Time = string | number;

interface EntrySeed {
  title: string;
  speakers?: string[];
  abstract?: string;
}

export interface SessionSeed extends EntrySeed {
  start: Time;
  end: Time;
  room?: string;
  type?: SessionType;
  track?: string;
  code?: string;
  chairs?: string[];
  talks?: (EntrySeed & {
    number?: string;
    board?: string;
    start?: Time;
    end?: Time;
  })[];
}

const instant = (time: Time) => new Date(time).getTime();

/** Publishes a small programme without the importer. `ids` maps titles, rooms and speakers to their ids. */
export const seedCongress = (
  context: Context,
  sessions: SessionSeed[] = [],
  fields: Partial<CongressFields> = {},
) =>
  context.write(async transaction => {
    const { db, now } = transaction;
    const dates = (
      sessions.length > 0
        ? sessions.map(session => instant(session.start))
        : [now]
    )
      .map(time => new Date(time).toISOString().slice(0, 10))
      .sort();
    const congressId = await insertCongress(transaction, {
      name: 'Test Congress',
      timezone: 'Europe/Vienna',
      startDate: dates[0]!,
      endDate: dates.at(-1)!,
      ...fields,
    });
    const ids: Record<string, string> = {};
    const idOf = (name: string) => (ids[name] ??= randomUUID());
    const people = (names: string[] = []) => JSON.stringify(names.map(idOf));
    const entry = ({ title, speakers, abstract }: EntrySeed) => ({
      id: ids[title] ? randomUUID() : idOf(title),
      congressId,
      title,
      abstract: abstract ?? null,
      speakerIds: people(speakers),
      cancelled: 0 as const,
      revision: 1,
    });

    const rooms = new Set(sessions.flatMap(session => session.room ?? []));
    await insertAll(
      db,
      'rooms',
      [...rooms].map(name => ({ id: idOf(name), congressId, name })),
    );
    const speakers = new Set(
      sessions.flatMap(session =>
        [
          session.chairs,
          session.speakers,
          ...(session.talks ?? []).map(talk => talk.speakers),
        ].flatMap(names => names ?? []),
      ),
    );
    await insertAll(
      db,
      'speakers',
      [...speakers].map(name => ({ id: idOf(name), congressId, name })),
    );
    for (const session of sessions) {
      const startsAt = instant(session.start);
      const row = {
        ...entry(session),
        code: session.code,
        type: session.type ?? 'symposium',
        track: session.track,
        roomId: session.room && idOf(session.room),
        startsAt,
        endsAt: instant(session.end),
        qrCode: newQrCode(),
        chairIds: people(session.chairs),
      };
      await insertAll(db, 'sessions', [row]);
      const offset = (time?: Time) =>
        time === undefined ? null : instant(time) - startsAt;
      await insertAll(
        db,
        'talks',
        (session.talks ?? []).map((talk, position) => ({
          ...entry(talk),
          sessionId: row.id,
          position,
          number: talk.number ?? null,
          board: talk.board ?? null,
          startOffset: offset(talk.start),
          endOffset: offset(talk.end),
        })),
      );
    }
    await publishProgramme(transaction, congressId, 'all');
    return { congressId, ids };
  });
