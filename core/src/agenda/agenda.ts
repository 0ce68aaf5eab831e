import { compareText, groupBy } from '../collections';
import { appearancesOf } from '../programme/faculty';
import type { Session, Talk } from '../programme/model';
import {
  findEntry,
  talkSpan,
  type Programme,
  type Span,
} from '../programme/programme';
import { withConflicts, type Clash, type Conflict } from './conflicts';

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
  clash: Clash | null;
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
  /** The worst of its conflicts. */
  clash: Clash | null;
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

const UNFLAGGED = { clash: null, conflicts: [], squeezed: false };

function dutiesOf(programme: Programme, speakerIds: readonly string[]) {
  const duties = new Map<string, Duty>();
  for (const { session, talk, role } of speakerIds.flatMap(id =>
    appearancesOf(programme, id),
  )) {
    const { id } = talk ?? session;
    if (role === 'chair') {
      duties.set(id, 'chairing');
    } else if (!duties.has(id)) {
      duties.set(id, session.type === 'poster' ? 'presenting' : 'speaking');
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
  const isDropIn = session.type === 'poster' && duty !== 'chairing';
  const isUntimed = talk && !span && !duty;
  return {
    id: (talk ?? session).id,
    talk,
    starred,
    duty,
    startsAt: (span ?? session).startsAt,
    endsAt: (span ?? session).endsAt,
    timing: isDropIn ? 'dropIn' : isUntimed ? 'during' : 'fixed',
    cancelled: session.cancelled || Boolean(talk?.cancelled),
    clash: null,
  };
}

/** From the first start to the last end. */
export const spanOver = (spans: readonly Span[]): Span => ({
  startsAt: Math.min(...spans.map(span => span.startsAt)),
  endsAt: Math.max(...spans.map(span => span.endsAt)),
});

function sessionCard(session: Session, entries: AgendaEntry[]): AgendaCard {
  const live = entries.filter(entry => !entry.cancelled);
  return {
    id: session.id,
    session,
    meeting: null,
    entries: entries.sort(
      (a, b) => (a.talk?.position ?? -1) - (b.talk?.position ?? -1),
    ),
    cancelled: live.length === 0,
    ...spanOver(live.length > 0 ? live : entries),
    ...UNFLAGGED,
  };
}

const meetingCard = (meeting: AgendaMeeting): AgendaCard => ({
  id: meeting.id,
  session: null,
  meeting,
  entries: [],
  cancelled: false,
  ...spanOver([meeting]),
  ...UNFLAGGED,
});

/** The user's cards in time order, with their conflicts. */
export function buildAgenda({
  programme,
  starredIds,
  speakerIds = [],
  meetings = [],
}: AgendaSources): AgendaCard[] {
  const duties = dutiesOf(programme, speakerIds);
  const places = [...new Set([...starredIds, ...duties.keys()])].flatMap(
    id => findEntry(programme, id) ?? [],
  );
  const cards = [...groupBy(places, place => place.session)]
    .map(([session, group]) =>
      sessionCard(
        session,
        group.map(({ talk }) => {
          const { id } = talk ?? session;
          const duty = duties.get(id) ?? null;
          return entryFor(session, talk, starredIds.has(id), duty);
        }),
      ),
    )
    .concat(meetings.map(meetingCard))
    .sort(
      (a, b) =>
        a.startsAt - b.startsAt ||
        a.endsAt - b.endsAt ||
        compareText(a.session?.code ?? '', b.session?.code ?? '') ||
        compareText(a.id, b.id),
    );
  return cards.map(card => withConflicts(card, cards));
}

/** The card that this session or talk alone would make on the agenda, with its conflicts. */
export function previewOf(
  { session, talk }: { session: Session; talk: Talk | null },
  agenda: readonly AgendaCard[],
) {
  const { id } = talk ?? session;
  const duty = agenda
    .find(card => card.id === session.id)
    ?.entries.find(entry => entry.id === id)?.duty;
  const entry = entryFor(session, talk, true, duty ?? null);
  return withConflicts(sessionCard(session, [entry]), agenda);
}
