import { DAY } from '@congress/core/time/zone';
import { instantIn } from '../clock';
import { plainText } from '../markup';
import { slotName, type Fault } from '../problems';
import type { Person, ProgrammeFile, Reading, SessionRecord } from '../records';
import { checkRowCount } from '../refusals';
import { midnightOf } from '../sheet/dates';
import { isSomebody } from '../sheet/people';
import { readDuration, readWhen } from '../sheet/times';
import { joinTexts, oneLine } from '../tidy';

// frab, pretalx and Pentabarf share one layout. Their XML and JSON both parse to loose trees.

export const child = (node: unknown, name: string): unknown =>
  typeof node === 'object' && node !== null && Object.hasOwn(node, name)
    ? (node as Record<string, unknown>)[name]
    : undefined;

export const listOf = (node: unknown): unknown[] =>
  Array.isArray(node)
    ? node
    : node === undefined || node === null
      ? []
      : [node];

/** Also of an element with attributes, and of a text given in several languages. */
function textOf(node: unknown): string {
  const [first] = listOf(node);
  const value =
    typeof first === 'object' && first !== null
      ? (child(first, '#text') ?? child(first, 'en') ?? child(first, 'name'))
      : first;
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

const line = (node: unknown, name: string) =>
  oneLine(textOf(child(node, name) ?? child(node, `@${name}`)));

export interface FrabEvent {
  event: unknown;
  day: unknown;
  room: string;
}

function personOf(node: unknown): Person {
  const name =
    ['public_name', 'full_public_name', 'name']
      .map(key => line(node, key))
      .find(Boolean) ?? oneLine(textOf(node));
  return {
    name,
    bio: plainText(textOf(child(node, 'biography'))) || undefined,
  };
}

function timeOf(
  { event, day }: FrabEvent,
  conference: unknown,
  timezone: string,
  reading: Reading,
) {
  const [date, start] = [line(event, 'date'), line(event, 'start')];
  const value = date || line(day, 'date');
  const when = readWhen(value, 'date');
  const clock = readWhen(start, 'time');
  const written = when?.dates[0];
  let midnight =
    written && 'year' in written && written.year
      ? midnightOf(written, 'dmy', reading)
      : null;
  const time = when?.times[0] ?? clock?.times[0];
  if (midnight === null) {
    return { fault: value ? 'bad_date' : 'no_date', value } satisfies Fault;
  }
  if (time === undefined) {
    return {
      fault: start ? 'bad_time' : 'no_start',
      value: start,
    } satisfies Fault;
  }
  // Pentabarf lists the small hours under the evening's date.
  const dayChange =
    readWhen(line(conference, 'day_change'), 'time')?.times[0] ?? 0;
  if (!date && time < dayChange) {
    midnight += DAY;
  }
  const zone = when?.zone ?? timezone;
  const startsAt = instantIn(zone, midnight + time);

  const [duration, end] = [line(event, 'duration'), line(event, 'end')];
  const endTime = readWhen(end, 'time')?.times[0];
  const length = duration
    ? readDuration(duration)
    : endTime === undefined
      ? null
      : (endTime - time + DAY) % DAY;
  return length === null
    ? ({
        fault: duration || end ? 'bad_time' : 'no_end',
        value: duration || end,
      } satisfies Fault)
    : { startsAt, endsAt: startsAt + length };
}

export function readFrab(
  conference: unknown,
  events: FrabEvent[],
  reading: Reading,
): ProgrammeFile {
  checkRowCount(events.length);
  const timezone = reading.zoneFor(
    line(conference, 'time_zone_name') || line(conference, 'timezone'),
  );
  const sessions = events.flatMap((entry, index): SessionRecord | [] => {
    const { event } = entry;
    const [guid, sourceId, title] = [
      line(event, 'guid'),
      line(event, 'id'),
      line(event, 'title'),
    ];
    const room = line(event, 'room') || oneLine(entry.room);
    const place = {
      where: sourceId ? `event ${sourceId}` : `event number ${index + 1}`,
      title,
    };
    const time = timeOf(entry, conference, timezone, reading);
    if (time.fault || !title) {
      reading.problems.skip(place, time.fault ? time : { fault: 'no_title' }, [
        guid,
        sourceId,
        title,
        time.fault ? null : slotName(time.startsAt, room),
      ]);
      return [];
    }
    const persons = child(event, 'persons');
    const [abstract, description] = ['abstract', 'description'].map(name =>
      plainText(textOf(child(event, name))),
    );
    return {
      place,
      guid,
      sourceId,
      title,
      ...time,
      room: room || null,
      typeLabel: line(event, 'type') || null,
      track: line(event, 'track') || null,
      abstract:
        joinTexts(line(event, 'subtitle'), joinTexts(abstract, description)) ||
        null,
      speakers: listOf(
        Array.isArray(persons) ? persons : child(persons, 'person'),
      )
        .map(personOf)
        .filter(person => isSomebody(person.name)),
    };
  });
  return { name: line(conference, 'title'), timezone, sessions };
}
