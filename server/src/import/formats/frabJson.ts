import { decode } from '../decode';
import type { Reading } from '../records';
import { parsing, wrongFormat } from '../refusals';
import { child, listOf, readFrab } from './frab';

export async function readFrabJson(bytes: Buffer, reading: Reading) {
  const json = decode(bytes);
  // Parsing takes far more memory than the text, so other JSON is turned away unparsed.
  const root =
    json.includes('"conference"') &&
    (await parsing('JSON', (): unknown => JSON.parse(json)));
  const conference = child(child(root, 'schedule') ?? root, 'conference');
  const days = child(conference, 'days');
  if (!Array.isArray(days)) {
    throw wrongFormat('JSON, but not a frab or pretalx schedule');
  }
  const events = days.flatMap((day: unknown) =>
    Object.entries(child(day, 'rooms') ?? {}).flatMap(([room, list]) =>
      listOf(list).map(event => ({ event, day, room })),
    ),
  );
  return readFrab(conference, events, reading);
}
