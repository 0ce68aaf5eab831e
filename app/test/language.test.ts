import { refusalStatus } from '@congress/core/contract/api';
import { LANGUAGES } from '@congress/core/people';
import { i18n, translatorFor } from '../src/language/i18n';

const flatten = (node: any, path = ''): [string, string][] =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flatten(child, path ? `${path}.${key}` : key),
      );

/** Each key, without plural endings, which differ by language, and with the values that its texts use. */
function shapeOf(language: string) {
  const shape: Record<string, string[]> = {};
  for (const [key, text] of flatten(
    i18n.getResourceBundle(language, 'translation'),
  )) {
    const name = key.replace(/_(one|many|other)$/, '');
    shape[name] = [
      ...new Set([...(shape[name] ?? []), ...(text.match(/{{\w+/g) ?? [])]),
    ].sort();
  }
  return shape;
}

test.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s has every English text, with the same values',
  language => {
    expect(shapeOf(language)).toEqual(shapeOf('en'));
  },
);

test('every refusal of the API has a text', () => {
  expect(
    Object.keys(refusalStatus).filter(
      code => !(`errors.${code}` in shapeOf('en')),
    ),
  ).toEqual([]);
});

test('a missing translation falls back to English', () => {
  const german = i18n.getResourceBundle('de', 'translation');
  expect(translatorFor('de')('common.back')).toBe('Zurück');
  delete german.common.back;
  expect(translatorFor('de')('common.back')).toBe('Back');
  german.common.back = 'Zurück';
});
