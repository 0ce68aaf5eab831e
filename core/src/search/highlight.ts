import { fitOf, formsOf, type Term } from './words';

export interface Run {
  text: string;
  matched: boolean;
}

const TOKEN = /[^\s,;:()/]+/g;
const LEAD_IN = 40;
const SNIPPET_LENGTH = 150;

/** The same words return in every row and at every keystroke. */
const knownForms = new Map<string, string[]>();
const MOST_KNOWN = 5000;

function matches(token: string, terms: readonly Term[]) {
  let forms = knownForms.get(token);
  if (!forms) {
    if (knownForms.size >= MOST_KNOWN) {
      knownForms.clear();
    }
    forms = formsOf(token);
    knownForms.set(token, forms);
  }
  return forms.some(form => terms.some(term => fitOf(form, term)));
}

function* matchesIn(text: string, terms: readonly Term[]) {
  for (const token of terms.length > 0 ? text.matchAll(TOKEN) : []) {
    if (matches(token[0], terms)) {
      yield { start: token.index, end: token.index + token[0].length };
    }
  }
}

const firstMatchIn = (text: string, terms: readonly Term[]) =>
  matchesIn(text, terms).next().value;

/** The text in runs, with the words that answer the query marked. */
export function highlight(text: string, terms: readonly Term[]): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (const { start, end } of matchesIn(text, terms)) {
    runs.push(
      { text: text.slice(done, start), matched: false },
      { text: text.slice(start, end), matched: true },
    );
    done = end;
  }
  runs.push({ text: text.slice(done), matched: false });
  return runs.filter(run => run.text);
}

/** A line or two of `text` around a position, cut between words. */
function excerpt(text: string, position: number) {
  const from =
    position <= LEAD_IN
      ? 0
      : Math.min(
          position,
          text.indexOf(' ', position - LEAD_IN) + 1 || position,
        );
  const space = text.lastIndexOf(' ', from + SNIPPET_LENGTH);
  const to =
    from + SNIPPET_LENGTH >= text.length || space <= position
      ? from + SNIPPET_LENGTH
      : space;
  return (
    (from > 0 ? '…' : '') +
    text.slice(from, to).replace(/\s+/g, ' ') +
    (to < text.length ? '…' : '')
  );
}

/** Why a row was found, when what it shows doesn't say: the first of `hidden` that holds a missing word. */
export function snippetFor(
  terms: readonly Term[],
  shown: string,
  hidden: readonly (string | null | undefined)[],
) {
  const missing = terms.filter(term => !firstMatchIn(shown, [term]));
  for (const text of hidden) {
    const match = text && firstMatchIn(text, missing);
    if (match) {
      return excerpt(text, match.start);
    }
  }
  return null;
}
