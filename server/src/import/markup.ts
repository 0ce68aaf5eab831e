import { compile, type FormatCallback } from 'html-to-text';
import { LIMITS } from '@congress/core/limits';
import { tidyText } from './tidy';

const BLOCKS =
  'p|br|div|ul|ol|li|dl|dt|dd|h[1-6]|hr|pre|blockquote|table|thead|tbody|tr|td|th|html|head|body|section';
const INLINE =
  'a|b|i|u|s|em|strong|span|font|sub|sup|code|tt|img|small|big|del|ins|mark|cite|abbr|script|style|iframe|o:p';
const TAG_END = `(?:\\s+[\\w:-]+\\s*=[^<>]*)?\\s*/?>`;
const BLOCK_TAG = new RegExp(`<(?:${BLOCKS})${TAG_END}`, 'i');
/** So that "p<0.05" and "a<b and c>d" stay text. */
const NOT_A_TAG = new RegExp(
  `<(?!/?(?:${BLOCKS}|${INLINE})${TAG_END}|!--)`,
  'gi',
);

/** 10<sup>6</sup> must not become 106. */
const raised: FormatCallback = (element, walk, builder) => {
  builder.addInline('^');
  walk(element.children, builder);
};

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: { raised },
  selectors: [
    {
      selector: 'a',
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] },
    },
    { selector: 'img', format: 'skip' },
    { selector: 'sup', format: 'raised' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    {
      selector: 'table',
      format: 'dataTable',
      options: { uppercaseHeaderCells: false },
    },
    ...[1, 2, 3, 4, 5, 6].map(level => ({
      selector: `h${level}`,
      format: 'paragraph',
    })),
  ],
});

const withoutMarkdown = (text: string) =>
  text
    .replace(
      /\[([^[\]\n]+)\]\((https?:[^\s()]+)\)/g,
      (_link, label, address) =>
        label === address ? address : `${label} (${address})`,
    )
    .replace(/(?<![\w*])\*\*(?=\S)([^*\n]+)\*\*/g, '$1')
    .replace(/^#{2,6} +/gm, '');

/** HTML or Markdown as paragraphs of text. */
export function plainText(markup: string) {
  // Longer texts are shortened anyway, so the rest needn't be parsed.
  let text = tidyText(markup.slice(0, 2 * LIMITS.abstractLength));
  if (/[<&]/.test(text)) {
    const html = text.replace(NOT_A_TAG, '&lt;');
    text = htmlToText(
      BLOCK_TAG.test(html) ? html : html.replaceAll('\n', '<br>'),
    );
  }
  return tidyText(
    withoutMarkdown(text)
      .split('\n')
      .map(line => line.trimEnd())
      .join('\n')
      .replace(/\n{3,}/g, '\n\n'),
  );
}
