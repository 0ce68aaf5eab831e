import { byId, compareText, groupBy } from '@congress/core/collections';
import { talkSpan } from '@congress/core/programme/programme';
import { toIso } from '@congress/core/time/zone';
import { readInSlices } from '../bundle/readInSlices';
import type { Db } from '../database/connection';
import { findCongress } from '../import/importFile';
import { idList, readRows } from '../import/plan/stored';
import { Refusal } from '../refusal';

export type Exported = Awaited<ReturnType<typeof readForExport>>;

const MOST_TRIES = 5;

const versionOf = async (db: Db, congressId: string) =>
  (
    await db
      .selectFrom('congresses')
      .select('programmeVersion')
      .where('id', '=', congressId)
      .executeTakeFirst()
  )?.programmeVersion;

/** Reading takes many statements, so it starts again if an edit or an import lands between them. */
async function readOneVersion(db: Db, congressId: string) {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const version = await versionOf(db, congressId);
    const congress = await findCongress(db, congressId);
    const slices = await readInSlices(async range => [
      await readRows(db, congressId, range),
    ]);
    if (version === (await versionOf(db, congressId))) {
      return {
        congress,
        rooms: slices.flatMap(slice => slice.rooms),
        speakers: slices.flatMap(slice => slice.speakers),
        sessions: slices.flatMap(slice => slice.sessions),
        talks: slices.flatMap(slice => slice.talks),
      };
    }
  }
  throw new Refusal(
    'edit_conflict',
    'The programme kept changing while it was read. Try again.',
  );
}

/** The programme without its cancelled entries, in order of time. */
export async function readForExport(db: Db, congressId: string) {
  const { congress, ...rows } = await readOneVersion(db, congressId);
  const [rooms, speakers] = [byId(rows.rooms), byId(rows.speakers)];
  const people = (json: string) =>
    idList(json).flatMap(id => speakers.get(id) ?? []);
  const talksOf = groupBy(
    rows.talks
      .filter(talk => !talk.cancelled)
      .sort((a, b) => a.position - b.position),
    talk => talk.sessionId,
  );
  const sessions = rows.sessions
    .filter(session => !session.cancelled)
    .map(session => ({
      ...session,
      room: rooms.get(session.roomId ?? '')?.name ?? null,
      chairs: people(session.chairIds),
      speakers: people(session.speakerIds),
      talks: (talksOf.get(session.id) ?? []).map(talk => ({
        ...talk,
        speakers: people(talk.speakerIds),
      })),
    }))
    .sort(
      (a, b) =>
        a.startsAt - b.startsAt ||
        compareText(a.room ?? '', b.room ?? '') ||
        compareText(a.code ?? '', b.code ?? '') ||
        compareText(a.title, b.title),
    );
  return { congress, sessions };
}

const names = (people: { name: string }[]) => people.map(person => person.name);

export const asJson = ({ congress, sessions }: Exported) => ({
  congress,
  sessions: sessions.map(session => ({
    id: session.id,
    code: session.code,
    title: session.title,
    startsAt: toIso(session.startsAt),
    endsAt: toIso(session.endsAt),
    room: session.room,
    type: session.type,
    typeLabel: session.typeLabel,
    track: session.track,
    chairs: names(session.chairs),
    speakers: names(session.speakers),
    abstract: session.abstract,
    talks: session.talks.map(talk => {
      const span = talkSpan(talk, session);
      return {
        id: talk.id,
        number: talk.number,
        title: talk.title,
        startsAt: span && toIso(span.startsAt),
        endsAt: span && toIso(span.endsAt),
        board: talk.board,
        speakers: names(talk.speakers),
        abstract: talk.abstract,
      };
    }),
  })),
});
