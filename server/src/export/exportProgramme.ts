import { byId, compareText, groupBy } from '@congress/core/collections';
import { talkSpan } from '@congress/core/programme/programme';
import { toIso } from '@congress/core/time/zone';
import type { Db } from '../database/connection';
import { findCongress } from '../import/importFile';
import { idList, readRows } from '../import/plan/stored';

export type Exported = Awaited<ReturnType<typeof readForExport>>;

/** The programme without its cancelled entries, in order of time. */
export async function readForExport(db: Db, congressId: string) {
  const congress = await findCongress(db, congressId);
  const rows = await readRows(db, congressId);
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
