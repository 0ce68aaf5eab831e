import { byId, compareText, groupBy } from '../collections';
import { programmeDayOf } from '../time/zone';
import type {
  Day,
  Instant,
  Outline,
  Room,
  Session,
  Speaker,
  Talk,
  Venue,
  Zone,
} from './model';

/** An outline with its look-ups. Lists leave cancelled entries out; the maps by id keep them. */
export interface Programme {
  venue: Venue;
  zone: Zone;
  days: Day[];
  sessions: Session[];
  sessionsByDay: Map<Day, Session[]>;
  talksBySession: Map<string, Talk[]>;
  sessionById: Map<string, Session>;
  talkById: Map<string, Talk>;
  speakerById: Map<string, Speaker>;
  roomById: Map<string, Room>;
}

export interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

const inTimeOrder = (a: Session, b: Session) =>
  a.startsAt - b.startsAt ||
  a.endsAt - b.endsAt ||
  compareText(a.code ?? '', b.code ?? '') ||
  compareText(a.title, b.title) ||
  compareText(a.id, b.id);

export function indexProgramme(outline: Outline): Programme {
  const { venue } = outline;
  const { zone } = venue.congress;
  const sessions = outline.sessions
    .filter(session => !session.cancelled)
    .sort(inTimeOrder);
  const sessionsByDay = groupBy(sessions, session =>
    programmeDayOf(session.startsAt, zone),
  );
  const talksBySession = groupBy(
    outline.talks.filter(talk => !talk.cancelled),
    talk => talk.sessionId,
  );
  talksBySession.forEach(talks =>
    talks.sort((a, b) => a.position - b.position),
  );
  return {
    venue,
    zone,
    days: [...sessionsByDay.keys()],
    sessions,
    sessionsByDay,
    talksBySession,
    sessionById: byId(outline.sessions),
    talkById: byId(outline.talks),
    speakerById: byId(outline.speakers),
    roomById: byId(venue.rooms),
  };
}

/** A talk's own time, or null when it has none. Without an end it runs to its session's. */
export function talkSpan(
  talk: Pick<Talk, 'startOffset' | 'endOffset'>,
  session: Span,
): Span | null {
  if (talk.startOffset === null) {
    return null;
  }
  const startsAt = session.startsAt + talk.startOffset;
  return {
    startsAt,
    endsAt:
      talk.endOffset === null
        ? Math.max(startsAt, session.endsAt)
        : session.startsAt + talk.endOffset,
  };
}

/** Touching ends don't overlap. */
export const overlaps = (a: Span, b: Span) =>
  a.startsAt < b.endsAt && b.startsAt < a.endsAt;

export const roomNameOf = (programme: Programme, session: Session) =>
  (session.roomId && programme.roomById.get(session.roomId)?.name) || null;

export const speakersOf = (programme: Programme, ids: readonly string[]) =>
  ids.flatMap(id => programme.speakerById.get(id) ?? []);

/** The session, and the talk if it is one, that a starrable id stands for. */
export function findEntry(
  programme: Programme,
  id: string,
): { session: Session; talk: Talk | null } | null {
  const talk = programme.talkById.get(id) ?? null;
  const session = programme.sessionById.get(talk ? talk.sessionId : id);
  return session ? { session, talk } : null;
}
