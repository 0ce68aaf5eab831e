import { appearancesOf } from '../programme/faculty';
import type { Accepts } from '../programme/filters';
import type { Session, Speaker, Talk } from '../programme/model';
import { findEntry, type Programme } from '../programme/programme';
import { fold } from '../text/fold';
import { pointsFor, type SearchIndex } from './searchIndex';
import { termsOf } from './words';

export interface EntryHit {
  session: Session;
  talk: Talk | null;
  score: number;
}

export interface PersonHit {
  speaker: Speaker;
  score: number;
}

/** Each group has its best match first; equal matches keep the programme's order. */
export interface SearchResults {
  sessions: EntryHit[];
  talks: EntryHit[];
  people: PersonHit[];
}

const WHOLE_TITLE_POINTS = 10;

/** The points of the documents that hold every word; 0 for the others. */
function scoresFor(index: SearchIndex, query: string) {
  const [first, ...others] = termsOf(query);
  const scores = Uint16Array.from(first ? pointsFor(index, first) : []);
  for (const term of others) {
    pointsFor(index, term).forEach((points, document) => {
      const sum = scores[document]!;
      scores[document] = sum && points && sum + points;
    });
  }
  return scores;
}

/**
 * Finds what holds all the query's words, in any order. With `accepts`, people are found only if
 * they appear in an accepted entry. The index may be of an earlier version of the programme.
 */
export function search(
  index: SearchIndex,
  programme: Programme,
  query: string,
  accepts?: Accepts,
): SearchResults {
  const results: SearchResults = { sessions: [], talks: [], people: [] };
  const typed = query.trim();
  const bonus = (title: string) =>
    title.length === typed.length && fold(title) === fold(typed)
      ? WHOLE_TITLE_POINTS
      : 0;

  function addPerson(id: string, score: number) {
    const speaker = programme.speakerById.get(id);
    if (
      speaker &&
      (!accepts ||
        appearancesOf(programme, id).some(({ session, talk }) =>
          accepts(session, talk),
        ))
    ) {
      results.people.push({ speaker, score: score + bonus(speaker.name) });
    }
  }

  function addEntry(id: string, score: number) {
    const entry = findEntry(programme, id);
    if (!entry || entry.session.cancelled || entry.talk?.cancelled) {
      return;
    }
    const { session, talk } = entry;
    if (!accepts || accepts(session, talk)) {
      results[talk ? 'talks' : 'sessions'].push({
        session,
        talk,
        score: score + bonus((talk ?? session).title),
      });
    }
  }

  scoresFor(index, query).forEach((score, number) => {
    if (score > 0) {
      const { kind, id } = index.documents[number]!;
      (kind === 'people' ? addPerson : addEntry)(id, score);
    }
  });
  for (const hits of [results.sessions, results.talks, results.people]) {
    hits.sort((a, b) => b.score - a.score);
  }
  return results;
}
