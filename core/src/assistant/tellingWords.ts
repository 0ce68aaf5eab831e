import { search } from '../search/search';
import { wordsOf } from '../search/words';
import type { Knowledge } from './knowledge';
import { GENERAL_WORDS } from './vocabulary';

/** A word in this many titles is surely a topic, if it is long enough. */
const ESTABLISHED = 4;
const TERM_LENGTH = 10;
/** A word is chatter beside another when it has less than this share of its weight. */
const CHATTER_SHARE = 0.6;

/** None when the whole question is in capitals. */
export const acronymsIn = (question: string) =>
  /[a-z]/.test(question)
    ? wordsOf(question.match(/\b[A-Z]{2,}\b/g)?.join(' ') ?? '')
    : [];

/**
 * A large programme holds nearly every everyday word somewhere. So when the words find nothing
 * together, only the terms stay: codes, acronyms, names, and long words that titles use.
 */
export function tellingWords(
  subject: string[],
  question: string,
  { index, programme, titleWords }: Knowledge,
) {
  const find = (words: string[]) => search(index, programme, words.join(' '));
  const { sessions, talks } = find(subject);
  if (subject.length < 2 || sessions.length + talks.length > 0) {
    return subject;
  }
  const acronyms = acronymsIn(question);
  const capitalized = wordsOf(question.match(/ [A-ZÀ-Þ]\S+/g)?.join('') ?? '');
  const isName = (word: string) =>
    capitalized.includes(word) &&
    find([word]).people.some(hit => wordsOf(hit.speaker.name).includes(word));
  const weights = subject.map(word =>
    /\d/.test(word) || acronyms.includes(word) || isName(word)
      ? TERM_LENGTH * Math.log1p(ESTABLISHED)
      : Number(!GENERAL_WORDS.has(word)) *
        Math.min(word.length, TERM_LENGTH) *
        Math.log1p(Math.min(titleWords.get(word) ?? 0, ESTABLISHED)),
  );
  const least = CHATTER_SHARE * Math.max(...weights);
  return subject.filter((_, at) => weights[at]! >= least);
}
