import { groupBy } from '../collections';
import type { Session } from '../programme/model';
import { roomNameOf, type Programme } from '../programme/programme';
import type { SearchIndex } from '../search/searchIndex';
import { wordsOf } from '../search/words';

export const NAMED_FIELDS = ['room', 'track', 'label'] as const;
export type NamedField = (typeof NAMED_FIELDS)[number];

export const nameIn = (
  programme: Programme,
  session: Session,
  field: NamedField,
) =>
  field === 'room'
    ? roomNameOf(programme, session)
    : session[field === 'track' ? 'track' : 'typeLabel'];

/** Equal for plurals and for cognates such as "Kardiologie", "cardiología" and "cardiology". */
export const cognateKey = (word: string) =>
  word.length < 5
    ? word
    : word
        .replace(/(?:idad|itat)$/, 'it')
        .replace(/ics$/, '')
        .replace(/[kz]|ch|qu/g, 'c')
        .replace(/ph/g, 'f')
        .replace(/th/g, 't')
        .replace(/y/g, 'i')
        .replace(/[ao]e(?=..)/g, 'e')
        .replace(/(.)\1/g, '$1')
        .replace(/[aeio]*s?$/, '');

export type Knowledge = ReturnType<typeof knowledgeOf>;

/** What the assistant knows of one version of a programme. */
export function knowledgeOf(programme: Programme, index: SearchIndex) {
  const names = NAMED_FIELDS.flatMap(field =>
    [...new Set(programme.sessions.map(each => nameIn(programme, each, field)))]
      .flatMap(name => name ?? [])
      .map(name => ({
        field,
        name,
        // Nobody says a track's number.
        phrase: wordsOf(name.replace(/^\d+\. /, '')).join(' '),
      })),
  );
  const titleWords = groupBy(
    [...names, ...programme.sessions, ...programme.talkById.values()].flatMap(
      each => wordsOf('title' in each ? each.title : each.name),
    ),
    word => word,
  );
  return {
    programme,
    index,
    /** The longest first, so that "Hall A 2" wins over "Hall A". */
    names: names
      .filter(({ phrase }) => phrase.length > 2)
      .sort((a, b) => b.phrase.length - a.phrase.length),
    /** How often each word occurs in titles. */
    titleWords: new Map(
      [...titleWords].map(([word, all]) => [word, all.length]),
    ),
    cognates: groupBy(titleWords.keys(), cognateKey),
  };
}
