import type { SessionType } from '@congress/core/programme/model';
import { fold, nameKey } from '@congress/core/text/fold';

/** In order, so that a "Poster flash session" is an oral one. */
const WORDS: [SessionType, RegExp][] = [
  [
    'plenary',
    /keynote|plenar|plenier|\bplenum|magistral|hauptvortrag|festvortrag/,
  ],
  [
    'oral',
    /flash|\boral(?:e?s?)\b|\boraux\b|\b(?:cases?|casos?|cas cliniques?)\b|\bfall(?:bericht|vorstellung|diskussion|konferenz)|\bfalle\b|kurzvortrag|freie vortrage|\bblitz/,
  ],
  ['poster', /\be?poster(?!ior)|\baffiche|\bcartel/],
  [
    'workshop',
    /workshop|hands.?on|\batelier|\btaller|travaux pratiques|praxiskurs/,
  ],
];

/** The organizer's corrections, by the key of a label. */
export type TypeChoices = ReadonlyMap<string, SessionType>;

export const typeChoices = (
  ...lists: (Record<string, SessionType> | undefined)[]
): TypeChoices =>
  new Map(
    lists
      .flatMap(list => Object.entries(list ?? {}))
      .map(([label, type]) => [nameKey(label), type]),
  );

export function sessionType(
  label: string | null,
  title: string,
  choices?: TypeChoices,
) {
  const text = fold(label || title);
  return (
    (label ? choices?.get(nameKey(label)) : undefined) ??
    WORDS.find(([, words]) => words.test(text))?.[0] ??
    'symposium'
  );
}
