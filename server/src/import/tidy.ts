/** Control characters, invisible marks and halves of surrogate pairs. */
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\ufeff]|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Text with its line breaks, the same whichever system saved it. */
export const tidyText = (text: string) =>
  text
    .replace(UNPRINTABLE, '')
    .replace(/\r\n?|[\v\f]/g, '\n')
    .normalize('NFC')
    .trim();

export const oneLine = (text: string) => tidyText(text).replace(/\s+/g, ' ');

export const shorten = (text: string, length: number) =>
  text.length > length ? `${tidyText(text.slice(0, length - 1))}…` : text;

/** Joins an abstract and a description, unless one only repeats the other. */
export function joinTexts(first = '', second = '') {
  if (second.includes(first) || first.includes(second)) {
    return first.length > second.length ? first : second;
  }
  return `${first}\n\n${second}`;
}
