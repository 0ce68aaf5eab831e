import type { Instant, Session, Talk } from '../programme/model';
import type { Programme } from '../programme/programme';
import { nameKey } from '../text/fold';
import { previewOf, type AgendaCard, type AgendaEntry } from './agenda';

/** Stars to take away and stars to add. */
export interface Swap {
  out: string[];
  in: string[];
}

export interface Switch extends Swap {
  startsAt: Instant;
  clashes: boolean;
}

const hasSameTitle = (a: { title: string }, b: { title: string }) =>
  nameKey(a.title) === nameKey(b.title);

/** Some programmes number each session's talks from 1, so another title by other people isn't one. */
const isSameTalk = (a: Talk, b: Talk) =>
  a.number !== null &&
  a.number === b.number &&
  (hasSameTitle(a, b) ||
    a.speakerIds.length === 0 ||
    a.speakerIds.some(id => b.speakerIds.includes(id)));

const talksOf = (programme: Programme, session: Session) =>
  programme.talksBySession.get(session.id) ?? [];

/** Sessions with the same title, or talks with the same number, at another time. */
function otherShowings(
  programme: Programme,
  { session, talk }: { session: Session; talk: Talk | null },
): { session: Session; talk: Talk | null }[] {
  const others = programme.sessions.filter(
    other => other.startsAt !== session.startsAt,
  );
  if (talk) {
    return others.flatMap(other =>
      talksOf(programme, other)
        .filter(each => isSameTalk(talk, each))
        .map(each => ({ session: other, talk: each })),
    );
  }
  const title = nameKey(session.title);
  return others
    .filter(other => nameKey(other.title) === title)
    .map(other => ({ session: other, talk: null }));
}

/** The talks starred in a session follow it to another showing, where that has them. */
function followers(programme: Programme, card: AgendaCard, to: Session) {
  return card.entries.flatMap(({ talk, starred }) => {
    const twin =
      talk &&
      starred &&
      talksOf(programme, to).find(other => hasSameTitle(talk, other));
    return talk && twin ? { from: talk.id, to: twin.id } : [];
  });
}

/**
 * The ways to attend an entry at another time, those free of clashes first. While the entry is
 * still to end, a showing that has begun is no way.
 */
export function switchesFor(
  programme: Programme,
  agenda: readonly AgendaCard[],
  { card, entry }: { card: AgendaCard; entry: AgendaEntry },
  now: Instant,
): Switch[] {
  if (!card.session) {
    return [];
  }
  const rest = agenda.filter(other => entry.talk || other.id !== card.id);
  const held = new Set(
    agenda.flatMap(other => other.entries).map(({ id }) => id),
  );
  return otherShowings(programme, { session: card.session, talk: entry.talk })
    .filter(({ session, talk }) => !held.has((talk ?? session).id))
    .map(showing => {
      const { startsAt, clash } = previewOf(showing, rest);
      const moves = [
        { from: entry.id, to: (showing.talk ?? showing.session).id },
        ...(entry.talk ? [] : followers(programme, card, showing.session)),
      ];
      return {
        out: moves.map(move => move.from),
        in: moves.map(move => move.to).filter(id => !held.has(id)),
        startsAt,
        clashes: clash !== null,
      };
    })
    .filter(({ startsAt }) => startsAt >= now || entry.endsAt <= now)
    .sort((a, b) => Number(a.clashes) - Number(b.clashes));
}
