import { fold } from '@congress/core/text/fold';

/** Control characters, invisible marks and halves of surrogate pairs. */
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff\p{Surrogate}]/gu;
/** Most text has nothing to tidy, and one search for that is much the faster. */
const UNUSUAL = /[^\n -~\xa0-\u02ff\u2010-\u2027]/;

/** Text with its line breaks, the same whichever system saved it. */
export const tidyText = (text: string) =>
  (UNUSUAL.test(text)
    ? text
        .replace(UNPRINTABLE, '')
        .replace(/\r\n?|[\v\f]/g, '\n')
        .normalize('NFC')
    : text
  ).trim();

export const oneLine = (text: string) =>
  tidyText(text).replace(/\s\s+|[^\S ]/g, ' ');

/** Equal for titles that differ only in case, accents, spacing or punctuation. */
export const titleKey = (title: string) =>
  fold(title)
    .replace(/[^\p{L}\p{N}+#]+/gu, ' ')
    .trim() || title;

export const shorten = (text: string, length: number) =>
  text.length > length ? `${tidyText(text.slice(0, length - 1))}…` : text;

/** Joins an abstract and a description, unless one only repeats the other. */
export function joinTexts(first = '', second = '') {
  if (second.includes(first) || first.includes(second)) {
    return first.length > second.length ? first : second;
  }
  return `${first}\n\n${second}`;
}
