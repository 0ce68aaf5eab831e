import ICAL from 'ical.js';
import { groupBy } from '@congress/core/collections';
import { SECOND } from '@congress/core/time/zone';
import { instantIn, isZone } from '../clock';
import { decode } from '../decode';
import { plainText } from '../markup';
import type { Fault, Place } from '../problems';
import type { ProgrammeFile, Reading, SessionRecord } from '../records';
import { checkRowCount, damaged, parsing } from '../refusals';
import { oneLine } from '../tidy';

const MOST_REPEATS = 400;

/** Unfolds the bytes, since some programs fold a line in the middle of a character. */
function unfolded(bytes: Buffer) {
  const lineEnd = bytes.includes('\n') ? '\n' : '\r';
  const joined = bytes
    .toString('latin1')
    .replace(new RegExp(`\r?${lineEnd}[ \t]`, 'g'), '');
  return decode(Buffer.from(joined, 'latin1'))
    .split(lineEnd)
    .map(line => line.trimEnd())
    .join('\n');
}

const textOf = (component: ICAL.Component, name: string) =>
  String(component.getFirstPropertyValue(name) ?? '');

const lineOf = (component: ICAL.Component, name: string) =>
  oneLine(textOf(component, name));

/** The IANA zone in a TZID, which some programs give a prefix. */
function ianaZone(tzid: string) {
  const parts = tzid.split('/');
  return [3, 2, 1].map(count => parts.slice(-count).join('/')).find(isZone);
}

const tzidOf = (property: ICAL.Property | null) =>
  String(property?.getParameter('tzid') ?? '');

const wallOf = (time: ICAL.Time) =>
  Date.UTC(
    time.year,
    time.month - 1,
    time.day,
    time.hour,
    time.minute,
    time.second,
  );

type InstantOf = (property: ICAL.Property, time?: ICAL.Time) => number;

function instantReader(timezone: string): InstantOf {
  const zones = new Map<string, string | undefined>();
  return (property, time = property.getFirstValue() as ICAL.Time) => {
    const tzid = tzidOf(property);
    if (!zones.has(tzid)) {
      zones.set(tzid, tzid ? ianaZone(tzid) : undefined);
    }
    const zone = zones.get(tzid);
    // What is left is UTC, or a zone that the file itself defines, as Outlook's do.
    return zone || time.zone === ICAL.Timezone.localTimezone
      ? instantIn(zone ?? timezone, wallOf(time))
      : time.toUnixTime() * SECOND;
  };
}

/** Other rules can keep the library searching for ever. */
const isPlainRule = (rule: ICAL.Recur) =>
  rule.isFinite() &&
  (rule.freq === 'WEEKLY' ||
    (rule.freq === 'DAILY' &&
      (rule.interval % 7 !== 0 || !rule.parts.BYDAY))) &&
  Object.keys(rule.parts).every(part => part === 'BYDAY') &&
  (rule.parts.BYDAY ?? []).every(day => /^[A-Z]{2}$/.test(day)) &&
  rule.interval < MOST_REPEATS;

function repeatsOf(
  rule: ICAL.Recur,
  start: ICAL.Property,
  instantOf: InstantOf,
) {
  const endless = rule.clone();
  endless.until = null;
  const { until } = rule;
  const last = !until
    ? Infinity
    : until.isDate
      ? instantOf(
          start,
          ICAL.Time.fromData({
            year: until.year,
            month: until.month,
            day: until.day,
            hour: 23,
            minute: 59,
          }),
        )
      : until.zone === ICAL.Timezone.utcTimezone
        ? wallOf(until)
        : instantOf(start, until);
  const times = endless.iterator(start.getFirstValue() as ICAL.Time);
  const starts: number[] = [];
  for (
    let time = times.next();
    time && starts.length < MOST_REPEATS;
    time = times.next()
  ) {
    const instant = instantOf(start, time);
    if (instant > last) {
      break;
    }
    starts.push(instant);
  }
  return starts;
}

const instantsIn = (
  event: ICAL.Component,
  name: string,
  instantOf: InstantOf,
) =>
  event
    .getAllProperties(name)
    .flatMap(property =>
      property
        .getValues()
        .flatMap((time: unknown) =>
          time instanceof ICAL.Time ? instantOf(property, time) : [],
        ),
    );

function timesOf(
  event: ICAL.Component,
  instantOf: InstantOf,
  note: (fault: Fault) => void,
) {
  const [start, end] = [
    event.getFirstProperty('dtstart'),
    event.getFirstProperty('dtend'),
  ];
  if (!start) {
    return { fault: 'no_start' } satisfies Fault;
  }
  if (/^\d{4}-\d\d-\d\d(T::)?$/.test(String(start.jCal[3]))) {
    return { fault: 'all_day' } satisfies Fault;
  }
  const startsAt = instantOf(start);
  const duration = event.getFirstPropertyValue(
    'duration',
  ) as ICAL.Duration | null;
  const length = end
    ? instantOf(end) - startsAt
    : (duration?.toSeconds() ?? 0) * SECOND;
  if (length < 0) {
    return {
      fault: 'end_before_start',
      value: textOf(event, end ? 'dtend' : 'duration'),
    } satisfies Fault;
  }
  const rule = event.getFirstPropertyValue('rrule') as ICAL.Recur | null;
  if (rule && !isPlainRule(rule)) {
    note({ fault: 'unread_repeats', value: rule.toString() });
  }
  const starts = new Set([
    startsAt,
    ...(rule && isPlainRule(rule) ? repeatsOf(rule, start, instantOf) : []),
    ...instantsIn(event, 'rdate', instantOf),
  ]);
  instantsIn(event, 'exdate', instantOf).forEach(instant =>
    starts.delete(instant),
  );
  return { starts, length };
}

/** Invitees have mail addresses. Conference systems list speakers as attendees without one. */
function speakersOf(event: ICAL.Component) {
  return event.getAllProperties('attendee').flatMap(attendee => {
    const name = oneLine(String(attendee.getParameter('cn') ?? ''));
    return name && !String(attendee.getFirstValue()).includes('@')
      ? { name }
      : [];
  });
}

function readEvents(
  events: ICAL.Component[],
  timezone: string,
  { problems }: Reading,
) {
  const instantOf = instantReader(timezone);
  const exceptions = groupBy(
    events.filter(event => event.hasProperty('recurrence-id')),
    event => lineOf(event, 'uid'),
  );
  let count = 0;
  return events.flatMap((event, index): SessionRecord[] => {
    const [guid, title] = [lineOf(event, 'uid'), lineOf(event, 'summary')];
    const place: Place = { where: `event number ${index + 1}`, title };
    if (lineOf(event, 'status').toUpperCase() === 'CANCELLED') {
      return [];
    }
    let times;
    try {
      times = timesOf(event, instantOf, fault => problems.add(place, fault));
      if (!event.hasProperty('recurrence-id')) {
        for (const exception of exceptions.get(guid) ?? []) {
          times.starts?.delete(
            instantsIn(exception, 'recurrence-id', instantOf)[0] ?? NaN,
          );
        }
      }
    } catch {
      // The library parses a value only when it is asked for.
      times = {
        fault: 'bad_time',
        value: String(event.getFirstProperty('dtstart')?.jCal[3]),
      } satisfies Fault;
    }
    if (times.fault || !title) {
      problems.skip(place, times.fault ? times : { fault: 'no_title' }, [
        guid,
        title,
      ]);
      return [];
    }
    const { starts, length } = times;
    checkRowCount((count += starts.size));
    const speakers = speakersOf(event);
    const details = {
      place,
      guid,
      title,
      room: lineOf(event, 'location') || null,
      track: lineOf(event, 'categories') || null,
      abstract: plainText(textOf(event, 'description')) || null,
      speakers: speakers.length > 0 ? speakers : undefined,
    };
    return [...starts].map(startsAt => ({
      ...details,
      startsAt,
      endsAt: startsAt + length,
    }));
  });
}

export async function readICalendar(
  bytes: Buffer,
  reading: Reading,
): Promise<ProgrammeFile> {
  const text = unfolded(bytes).trim();
  checkRowCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
  if (!/END:VCALENDAR$/i.test(text)) {
    throw damaged('iCalendar', 'it ends before END:VCALENDAR');
  }
  return parsing('iCalendar', () => {
    const parsed = ICAL.parse(text) as unknown[];
    const calendars = (
      parsed[0] === 'vcalendar' ? [parsed] : (parsed as unknown[][])
    ).map(jCal => new ICAL.Component(jCal));
    const property = (name: string) =>
      calendars.map(calendar => lineOf(calendar, name)).find(Boolean);
    const events = calendars.flatMap(calendar =>
      calendar.getAllSubcomponents('vevent'),
    );
    const [commonest] = [
      ...groupBy(events, event => tzidOf(event.getFirstProperty('dtstart'))),
    ]
      .filter(([tzid]) => tzid)
      .sort((a, b) => b[1].length - a[1].length);
    const timezone = reading.zoneFor(
      ianaZone(commonest?.[0] ?? '') ?? property('x-wr-timezone'),
    );
    return {
      name: property('x-wr-calname') ?? property('name'),
      timezone,
      sessions: readEvents(events, timezone, reading),
    };
  });
}
