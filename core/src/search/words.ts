import { fold } from '../text/fold';
import { inAmericanSpelling } from './spellings';

/** Letters and digits of any script. Ranges, since `\p{L}` compiles to a slow class for Hermes. */
const LETTER = '[a-z0-9\\u00f8-\\u1fff\\u3040-\\ud7ff]';
const WORD = new RegExp(`${LETTER}+`, 'g');
const COMPOUND = new RegExp(`${LETTER}+(?:[-'\\u2010]${LETTER}+)+`, 'g');

const WITH_E: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe' };

/** A text's words, in lower case and without accents. */
export const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** A text's words in one spelling each, for comparing two texts: "Tumour" gives "tumor". */
export const normalWords = (text: string) =>
  wordsOf(text).map(inAmericanSpelling);

/** Every word under which a piece of text is found: "Müller" as muller and mueller, "COVID-19" also as covid19. */
export function formsOf(text: string) {
  const folded = fold(text);
  const words = [
    ...(folded.match(WORD) ?? []),
    ...(folded.match(COMPOUND) ?? []).map(word => wordsOf(word).join('')),
  ];
  const forms = new Set(words);
  for (const word of words) {
    const american = inAmericanSpelling(word);
    forms.add(
      american === word ? word.replace(/([aou])e(?=.)/g, '$1') : american,
    );
  }
  if (/[äöüø]/i.test(text)) {
    const expanded = text
      .toLowerCase()
      .replace(/[äöüø]/g, letter => WITH_E[letter] ?? letter);
    wordsOf(expanded).forEach(word => forms.add(word));
  }
  return [...forms];
}

/** One typed word in one spelling. */
interface Spelling {
  text: string;
  matchesInside: boolean;
}

/** A typed word, in each spelling that finds it. */
export type Term = Spelling[];

/** "HIV" shouldn't find "archive". */
const TOO_SHORT_FOR_INSIDE = /^([a-z]{1,3}|\d)$/;
const MOST_TERMS = 32;

/** Not "a", which tells hepatitis A from hepatitis B. */
const LINKING_WORDS = new Set('and for in of on the to with'.split(' '));

const singularOf = (word: string) =>
  word.replace(/^(.{3,})ies$/, '$1y').replace(/^(.{3,}[^aisu])s$/, '$1');

/** The words that a match must hold: "treatment of sepsis" also finds "Sepsis treatments". */
export function termsOf(query: string): Term[] {
  const words = [...new Set(wordsOf(query))].slice(0, MOST_TERMS);
  const telling = words.filter(word => !LINKING_WORDS.has(word));
  return (telling.length > 0 ? telling : words).map(word => {
    const spellings = [word, inAmericanSpelling(word)];
    return [...new Set([...spellings, ...spellings.map(singularOf)])].map(
      text => ({ text, matchesInside: !TOO_SHORT_FOR_INSIDE.test(text) }),
    );
  });
}

const FIT = { none: 0, inside: 1, start: 2, whole: 3 } as const;

/** How well one of a text's forms answers a typed word. */
export function fitOf(form: string, term: Term) {
  let best: number = FIT.none;
  for (const { text, matchesInside } of term) {
    const at = form.indexOf(text);
    if (at === 0) {
      best = Math.max(best, form.length > text.length ? FIT.start : FIT.whole);
    } else if (at > 0 && matchesInside) {
      best = Math.max(best, FIT.inside);
    }
  }
  return best;
}
