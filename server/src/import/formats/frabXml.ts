import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Refusal } from '../../refusal';
import { decode } from '../decode';
import type { Reading } from '../records';
import { checkRowCount, damaged, parsing, wrongFormat } from '../refusals';
import { child, listOf, readFrab } from './frab';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  // These aren't imported, so they needn't be parsed.
  stopNodes: ['*.links', '*.attachments'],
});

const WITH_ELEMENTS = /<(abstract|description)>(?=[^<]*<[a-z])([^]*?)<\/\1>/g;

/** Some files hold an abstract's HTML as elements. As CDATA it is read as text, in its order. */
const withHtmlAsText = (xml: string) =>
  xml.replace(WITH_ELEMENTS, (all, tag, html: string) =>
    html.includes(']]>') ? all : `<${tag}><![CDATA[${html}]]></${tag}>`,
  );

export async function readFrabXml(bytes: Buffer, reading: Reading) {
  const xml = decode(bytes);
  const root = xml.search(/<schedule[\s>/]/);
  if (xml.slice(0, root < 0 ? undefined : root).includes('<!ENTITY')) {
    throw new Refusal(
      'import_entities',
      'The XML defines entities of its own, which can expand without limit. Export it without a DOCTYPE.',
    );
  }
  if (root < 0) {
    throw wrongFormat(
      /<html/i.test(xml.slice(0, 2000))
        ? 'a web page'
        : 'XML with no <schedule> element',
    );
  }
  checkRowCount(xml.match(/<event[\s>]/g)?.length ?? 0);
  if (!xml.includes('</schedule>') && !/<schedule[^<>]*\/>/.test(xml)) {
    throw damaged('XML', 'it ends before </schedule>');
  }
  const schedule = await parsing('XML', () => {
    const verdict = XMLValidator.validate(xml.trimStart());
    if (verdict !== true) {
      throw damaged('XML', `line ${verdict.err.line}: ${verdict.err.msg}`);
    }
    return child(parser.parse(withHtmlAsText(xml)), 'schedule');
  });
  const events = listOf(child(schedule, 'day')).flatMap(day =>
    [day, ...listOf(child(day, 'room'))].flatMap(room =>
      listOf(child(room, 'event')).map(event => ({
        event,
        day,
        room: String(child(room, '@name') ?? ''),
      })),
    ),
  );
  return readFrab(child(schedule, 'conference'), events, reading);
}
