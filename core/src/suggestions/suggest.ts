import type { Session, Talk } from '../programme/model';
import { oncePerProgramme } from '../programme/oncePerProgramme';
import { findEntry, type Programme } from '../programme/programme';
import { nameKey } from '../text/fold';

/** `value` is a speaker's name, a track or a word that a session shares with the user's stars. */
export interface Reason {
  kind: 'speaker' | 'track' | 'word';
  value: string;
}

export interface Suggestion {
  session: Session;
  reason: Reason;
}

const WEIGHT = { speaker: 1.5, track: 1, word: 1 };
const REASONS_COUNTED = 3;
/** A track or word with less than this share of the strongest one's weight is in the stars by chance. */
const LEAST_SHARE = 0.2;
/** Short words are mostly grammar, unless they are in capitals, like HIV. */
const TELLING_WORD = /[A-Za-zÀ-ÿ]{6,}|\b[A-Z]{3,5}\b/g;
/** Words that titles of any subject use. */
const FILLER = new Set(
  `about across advances after against among analysis and approach approaches associated
  before between beyond challenges closing current discussion during evaluation following for
  future impact insights introduction lessons management opening outcomes overview patient
  patients perspectives practice questions remarks results session should study the through
  towards update updates welcome where which with within without
  clinical controversies developments different emerging evidence latest pitfalls promise recent
  nouveaux nouvelles pendant einer gegen zwischen durante entre sobre`.split(
    /\s+/,
  ),
);

/** Visits an entry's track, speakers and words, each under a key that its like share. */
function forEachTrait(
  programme: Programme,
  session: Session,
  { title, speakerIds }: Session | Talk,
  visit: (key: string, kind: Reason['kind'], value: string) => void,
) {
  if (session.track) {
    visit(`track ${session.track}`, 'track', session.track);
  }
  for (const id of speakerIds) {
    visit(id, 'speaker', programme.speakerById.get(id)?.name ?? '');
  }
  for (const word of title.match(TELLING_WORD) ?? []) {
    visit(word.toLowerCase(), 'word', word);
  }
}

/** A poster session shares something with everything, so only its own title counts. */
const entriesOf = (programme: Programme, session: Session) => [
  session,
  ...((session.type !== 'poster' && programme.talksBySession.get(session.id)) ||
    []),
];

function countTraits(programme: Programme) {
  const counts = new Map<string, number>();
  const count = (key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);
  let total = 0;
  for (const session of programme.sessions) {
    for (const entry of entriesOf(programme, session)) {
      forEachTrait(programme, session, entry, count);
      total++;
    }
  }
  return { counts, total };
}

const backgroundOf = oncePerProgramme(countTraits);

/** A trait weighs more the more stars have it, and the rarer it is in the programme. */
function interestsIn(
  programme: Programme,
  starred: { session: Session; talk: Talk | null }[],
) {
  const background = backgroundOf(programme);
  const traits = new Map<string, { reason: Reason; stars: number }>();
  for (const { session, talk } of starred) {
    forEachTrait(programme, session, talk ?? session, (key, kind, value) => {
      const trait = traits.get(key) ?? { reason: { kind, value }, stars: 0 };
      trait.stars++;
      traits.set(key, trait);
    });
  }
  const weighed = [...traits]
    .filter(([key]) => !FILLER.has(key) && background.counts.has(key))
    .map(([key, { reason, stars }]) => {
      const usualShare = background.counts.get(key)! / background.total;
      const weight = stars * Math.log(1 + stars / starred.length / usualShare);
      return { key, reason, weight };
    });
  const least =
    LEAST_SHARE *
    weighed.reduce((most, { weight }) => Math.max(most, weight), 0);
  return new Map(
    weighed
      .filter(
        ({ reason, weight }) => reason.kind === 'speaker' || weight >= least,
      )
      .map(({ key, reason, weight }) => [
        key,
        { reason, score: WEIGHT[reason.kind] * Math.sqrt(weight) },
      ]),
  );
}

/** The candidates that resemble the starred entries, best first. What is starred, in any showing, is left out. */
export function suggest(
  programme: Programme,
  starredIds: ReadonlySet<string>,
  candidates: readonly Session[],
): Suggestion[] {
  const starred = [...starredIds].flatMap(id => findEntry(programme, id) ?? []);
  const interests = interestsIn(programme, starred);
  const planned = new Set(starred.map(({ session }) => nameKey(session.title)));
  return candidates
    .flatMap(session => {
      const keys = new Set<string>();
      for (const entry of entriesOf(programme, session)) {
        forEachTrait(programme, session, entry, key => keys.add(key));
      }
      const best = [...keys]
        .flatMap(key => interests.get(key) ?? [])
        .sort((a, b) => b.score - a.score)
        .slice(0, REASONS_COUNTED);
      const score = best.reduce((sum, each) => sum + each.score, 0);
      return best[0] && !planned.has(nameKey(session.title))
        ? { session, reason: best[0].reason, score }
        : [];
    })
    .sort((a, b) => b.score - a.score);
}
