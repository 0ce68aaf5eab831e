import { compareText, groupBy } from '../collections';
import type { Session, Talk } from '../programme/model';
import {
  findEntry,
  talkSpan,
  type Programme,
  type Span,
} from '../programme/programme';
import { findConflicts, isSqueezed, type Conflict } from './conflicts';

export type Duty = 'chairing' | 'speaking' | 'presenting';

/** A session or one of its talks, there because it is starred or is the user's duty. */
export interface AgendaEntry extends Span {
  id: string;
  talk: Talk | null;
  starred: boolean;
  duty: Duty | null;
  /** `during` is a talk with no time of its own; `dropIn` is a poster. Both carry their session's times. */
  timing: 'fixed' | 'during' | 'dropIn';
  cancelled: boolean;
}

export interface AgendaMeeting extends Span {
  id: string;
  personName: string;
  location: string;
}

/** One card a session, holding its entries, or one a meeting. */
export interface AgendaCard extends Span {
  id: string;
  session: Session | null;
  meeting: AgendaMeeting | null;
  entries: AgendaEntry[];
  cancelled: boolean;
  conflicts: Conflict[];
  /** Posters whose slot the fixed entries all but fill. */
  squeezed: boolean;
}

export interface AgendaSources {
  programme: Programme;
  starredIds: ReadonlySet<string>;
  /** The faculty entries that are the user's own. */
  speakerIds?: readonly string[];
  meetings?: readonly AgendaMeeting[];
}

function dutiesOf(programme: Programme, speakerIds: readonly string[]) {
  const duties = new Map<string, Duty>();
  const isMine = (ids: string[]) => ids.some(id => speakerIds.includes(id));
  for (const session of speakerIds.length > 0 ? programme.sessions : []) {
    for (const entry of [
      session,
      ...(programme.talksBySession.get(session.id) ?? []),
    ]) {
      if (isMine(entry.speakerIds)) {
        duties.set(
          entry.id,
          session.type === 'poster' ? 'presenting' : 'speaking',
        );
      }
    }
    if (isMine(session.chairIds)) {
      duties.set(session.id, 'chairing');
    }
  }
  return duties;
}

function entryFor(
  session: Session,
  talk: Talk | null,
  starred: boolean,
  duty: Duty | null,
): AgendaEntry {
  const span = talk && talkSpan(talk, session);
  const isUntimed = talk && !span && !duty;
  return {
    id: (talk ?? session).id,
    talk,
    starred,
    duty,
    startsAt: (span ?? session).startsAt,
    endsAt: (span ?? session).endsAt,
    timing:
      session.type === 'poster' && duty !== 'chairing'
        ? 'dropIn'
        : isUntimed
          ? 'during'
          : 'fixed',
    cancelled: session.cancelled || Boolean(talk?.cancelled),
  };
}

function sessionCard(session: Session, entries: AgendaEntry[]): AgendaCard {
  const live = entries.filter(entry => !entry.cancelled);
  const counted = live.length > 0 ? live : entries;
  return {
    id: session.id,
    session,
    meeting: null,
    entries: entries.sort(
      (a, b) => (a.talk?.position ?? -1) - (b.talk?.position ?? -1),
    ),
    startsAt: Math.min(...counted.map(entry => entry.startsAt)),
    endsAt: Math.max(...counted.map(entry => entry.endsAt)),
    cancelled: live.length === 0,
    conflicts: [],
    squeezed: false,
  };
}

/** The user's cards in time order, with their conflicts. */
export function buildAgenda({
  programme,
  starredIds,
  speakerIds = [],
  meetings = [],
}: AgendaSources): AgendaCard[] {
  const duties = dutiesOf(programme, speakerIds);
  const found = [...new Set([...starredIds, ...duties.keys()])].flatMap(id => {
    const place = findEntry(programme, id);
    return place
      ? {
          session: place.session,
          entry: entryFor(
            place.session,
            place.talk,
            starredIds.has(id),
            duties.get(id) ?? null,
          ),
        }
      : [];
  });
  const cards: AgendaCard[] = [
    ...[...groupBy(found, each => each.session)].map(([session, group]) =>
      sessionCard(
        session,
        group.map(each => each.entry),
      ),
    ),
    ...meetings.map(meeting => ({
      id: meeting.id,
      session: null,
      meeting,
      entries: [],
      startsAt: meeting.startsAt,
      endsAt: meeting.endsAt,
      cancelled: false,
      conflicts: [],
      squeezed: false,
    })),
  ].sort(
    (a, b) =>
      a.startsAt - b.startsAt || a.endsAt - b.endsAt || compareText(a.id, b.id),
  );
  return cards.map(card => ({
    ...card,
    conflicts: findConflicts(card, cards),
    squeezed: isSqueezed(card, cards),
  }));
}

/** The cards that starring this session or talk would clash with. */
export function clashesWith(
  programme: Programme,
  agenda: readonly AgendaCard[],
  id: string,
) {
  const [candidate] = buildAgenda({ programme, starredIds: new Set([id]) });
  const conflicts = candidate ? findConflicts(candidate, agenda) : [];
  return conflicts.flatMap(({ cardId, certain }) =>
    agenda.filter(card => card.id === cardId).map(card => ({ card, certain })),
  );
}
