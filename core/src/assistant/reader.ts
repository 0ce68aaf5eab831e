import { wordsOf } from '../search/words';

export type Reader = ReturnType<typeof readerOf>;

/** Hands out a question's phrases, each once. What nobody takes is its subject. */
export function readerOf(question: string) {
  const spaced = question
    .replace(/\b(\d\d?)[:.](\d\d)(?![\d.])/g, '$1h$2')
    .replace(/\b([ap])\.m\./gi, '$1m')
    .replace(/(tag|woch)(morgen|vormittag|nachmittag|mittag|abend)/gi, '$1 $2');
  let text = ` ${wordsOf(spaced).join(' ')} `;
  const find = (pattern: string) =>
    new RegExp(` (?:${pattern})(?= )`).exec(text);
  return {
    has: (pattern: string) => find(pattern) !== null,
    take(pattern: string) {
      const match = find(pattern);
      if (match) {
        text =
          text.slice(0, match.index) +
          text.slice(match.index + match[0].length);
      }
      return match;
    },
    rest: () => text.split(' ').filter(Boolean),
  };
}
