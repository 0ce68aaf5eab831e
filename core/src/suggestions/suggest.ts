import type { Instant, Session } from '../programme/model';
import { findEntry, type Programme } from '../programme/programme';
import { fold } from '../text/fold';

export interface Suggestion {
  session: Session;
  /** `value` is a speaker's name, a track or a word that the session shares with the user's stars. */
  reason: { kind: 'speaker' | 'track' | 'word'; value: string };
}

const WEIGHT = { speaker: 3, track: 1.5, word: 1 };
/** Shorter words are mostly grammar, and a word in more sessions than this share says little. */
const TELLING_WORD = /[a-zà-ÿ]{6,}/gi;
const COMMON_SHARE = 0.1;

function traitsOf(
  programme: Programme,
  session: Session,
  entries: { title: string; speakerIds: string[] }[],
) {
  const traits = new Map<string, Suggestion['reason']>();
  if (session.track) {
    traits.set(`track ${session.track}`, {
      kind: 'track',
      value: session.track,
    });
  }
  for (const { title, speakerIds } of entries) {
    speakerIds.forEach(id =>
      traits.set(id, {
        kind: 'speaker',
        value: programme.speakerById.get(id)?.name ?? '',
      }),
    );
    title
      .match(TELLING_WORD)
      ?.forEach(word => traits.set(fold(word), { kind: 'word', value: word }));
  }
  return traits;
}

/** Sessions that end after `from` and resemble the starred entries, best first. */
export function suggest(
  programme: Programme,
  starredIds: ReadonlySet<string>,
  from: Instant,
  limit: number,
): Suggestion[] {
  const starred = [...starredIds].flatMap(id => findEntry(programme, id) ?? []);
  const liked = new Set(
    starred.flatMap(({ session, talk }) => [
      ...traitsOf(programme, session, [talk ?? session]).keys(),
    ]),
  );
  const planned = new Set(starred.map(entry => entry.session.id));
  const sessionsWith = new Map<string, number>();
  const candidates = programme.sessions.map(session => {
    // A poster session shares something with everything, so only its own title counts.
    const talks =
      session.type === 'poster'
        ? []
        : (programme.talksBySession.get(session.id) ?? []);
    const shared = [
      ...traitsOf(programme, session, [session, ...talks]),
    ].filter(([key]) => liked.has(key));
    shared.forEach(([key]) =>
      sessionsWith.set(key, (sessionsWith.get(key) ?? 0) + 1),
    );
    return { session, shared };
  });
  const total = programme.sessions.length;
  return candidates
    .filter(({ session }) => session.endsAt > from && !planned.has(session.id))
    .flatMap(({ session, shared }) => {
      const scored = shared
        .map(([key, reason]) => ({ reason, count: sessionsWith.get(key) ?? 1 }))
        .filter(
          ({ reason, count }) =>
            reason.kind !== 'word' ||
            count <= Math.max(3, total * COMMON_SHARE),
        )
        .map(({ reason, count }) => ({
          reason,
          score: WEIGHT[reason.kind] * Math.log(1 + total / count),
        }))
        .sort((a, b) => b.score - a.score);
      return scored[0]
        ? {
            session,
            reason: scored[0].reason,
            score: scored
              .slice(0, 3)
              .reduce((sum, each) => sum + each.score, 0),
          }
        : [];
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}
