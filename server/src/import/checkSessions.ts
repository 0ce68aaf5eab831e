import { email } from '@congress/core/contract/fields';
import { LIMITS } from '@congress/core/limits';
import { DAY } from '@congress/core/time/zone';
import { Refusal } from '../refusal';
import { dateIn } from './clock';
import type { Place, Problems } from './problems';
import type { Person, ProgrammeFile, SessionRecord } from './records';
import { empty } from './refusals';
import { shorten } from './tidy';

/** Further than this from the middle session, a date is a slip such as the wrong year. */
const FAR = 300 * DAY;
const LINE = 1000;

const LENGTHS = {
  title: LINE,
  code: LIMITS.nameLength,
  typeLabel: LIMITS.nameLength,
  track: LINE,
  room: LIMITS.nameLength,
  number: LIMITS.nameLength,
  board: LIMITS.nameLength,
  abstract: LIMITS.abstractLength,
  name: LIMITS.nameLength,
  affiliation: LINE,
  bio: LIMITS.bioLength,
};
type Texts = { [Field in keyof typeof LENGTHS]?: string | null };
const LIMITED = Object.keys(LENGTHS) as (keyof Texts)[];

function checkLengths(record: Texts, place: Place, problems: Problems) {
  for (const field of LIMITED) {
    const value = record[field];
    if (value && value.length > LENGTHS[field]) {
      problems.add(place, { fault: 'too_long', value });
      record[field] = shorten(value, LENGTHS[field]);
    }
  }
}

function checkPeople(people: Person[] = [], place: Place, problems: Problems) {
  for (const person of people) {
    checkLengths(person, place, problems);
    if (person.email) {
      const address = email.safeParse(person.email.replace(/^mailto:/i, ''));
      if (!address.success) {
        problems.add(place, { fault: 'bad_email', value: person.email });
      }
      person.email = address.data;
    }
  }
}

function checkTexts(session: SessionRecord, problems: Problems) {
  checkPeople(session.chairs, session.place, problems);
  for (const entry of [session, ...(session.talks ?? [])]) {
    checkLengths(entry, entry.place, problems);
    checkPeople(entry.speakers, entry.place, problems);
  }
}

/** The checks that every format shares. Refuses a file that leaves nothing to import. */
export function checkSessions(file: ProgrammeFile, problems: Problems) {
  const starts = Float64Array.from(file.sessions, each => each.startsAt).sort();
  const middle = starts[Math.floor(starts.length / 2)] ?? 0;
  const sessions = file.sessions.filter(session => {
    const far = [session.startsAt, session.endsAt].find(
      instant => !(Math.abs(instant - middle) <= FAR),
    );
    if (far !== undefined) {
      const { place, guid, sourceId, code, title, talks = [] } = session;
      problems.skip(
        place,
        { fault: 'far_date', value: dateIn(file.timezone, far) },
        [guid, sourceId, code, title, ...talks.map(talk => talk.title)],
      );
    }
    return far === undefined;
  });
  if (sessions.length === 0) {
    const first = problems.list.find(problem => problem.skipped);
    throw first
      ? new Refusal(
          'import_nothing_scheduled',
          `Nothing in the file can be scheduled. ${first.where}: ${first.message}`,
          { problem: first },
        )
      : empty();
  }
  sessions.forEach(session => checkTexts(session, problems));
  return { ...file, sessions };
}
