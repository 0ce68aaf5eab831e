import { groupBy } from '@congress/core/collections';
import { nameKey } from '@congress/core/text/fold';
import type { Place, Problems } from '../problems';
import type { Person, SessionRecord } from '../records';
import { titleKey } from '../tidy';
import {
  baselineOf,
  digest,
  merge,
  type FieldGroups,
  type Merging,
} from './merge';

import { idFor, type SpeakerRow } from './stored';

const FIELDS: FieldGroups<SpeakerRow> = [
  ['name', 'name'],
  ['affiliation', 'affiliation'],
  ['email', 'email'],
  ['bio', 'bio'],
];

/** One way in which the file writes a person, and all the places where it does. */
interface Spelling {
  name: string;
  affiliation: string;
  email: string | undefined;
  place: Place;
  mentions: Person[];
}

interface Speaker {
  row: SpeakerRow;
  spellings: Spelling[];
}

function spellingsIn(sessions: SessionRecord[]) {
  const spellings = new Map<string, Spelling>();
  function add(people: Person[] = [], place: Place) {
    for (const person of people) {
      const key = `${person.name}\0${person.affiliation ?? ''}\0${person.email ?? ''}`;
      const spelling = spellings.get(key) ?? {
        name: nameKey(person.name),
        affiliation: nameKey(person.affiliation ?? ''),
        email: person.email ?? undefined,
        place,
        mentions: [],
      };
      spelling.mentions.push(person);
      spellings.set(key, spelling);
    }
  }
  for (const { chairs, speakers, talks = [], place } of sessions) {
    add(chairs, place);
    add(speakers, place);
    talks.forEach(talk => add(talk.speakers, talk.place));
  }
  return [...spellings.values()];
}

/** An office's address, given for several people, must not make them one. */
function dropSharedEmails(spellings: Spelling[], problems: Problems) {
  const wordsOf = ({ name }: Spelling) =>
    titleKey(name)
      .split(' ')
      .filter(word => word.length > 1 && !/^(dr|prof)$/.test(word));
  for (const [email, [owner, ...others]] of groupBy(
    spellings,
    each => each.email,
  )) {
    const known = email && owner ? wordsOf(owner) : [];
    for (const other of email ? others : []) {
      if (
        other.name !== owner?.name &&
        !wordsOf(other).some(word => known.includes(word))
      ) {
        problems.add(other.place, { fault: 'shared_email', value: email });
        other.email = undefined;
        other.mentions.forEach(person => (person.email = undefined));
      }
    }
  }
}

/** Finds speakers by what they are called now, and by what the last import called them. */
function directory(stored: SpeakerRow[]) {
  const index = new Map<string, Set<Speaker>>();
  function add(
    speaker: Speaker,
    name: string,
    affiliation: string,
    emailDigest?: string | null,
  ) {
    for (const key of [
      name,
      `${name}\0${affiliation}`,
      ...(emailDigest ? [`\0${emailDigest}`] : []),
    ]) {
      index.set(key, (index.get(key) ?? new Set<Speaker>()).add(speaker));
    }
  }
  for (const row of stored) {
    const speaker = { row, spellings: [] };
    const baseline = baselineOf(row);
    add(
      speaker,
      nameKey(row.name),
      nameKey(row.affiliation ?? ''),
      row.email && digest(row.email),
    );
    if (baseline?.name) {
      add(
        speaker,
        nameKey(baseline.name),
        nameKey(baseline.affiliation ?? ''),
        baseline.email,
      );
    }
  }
  const find = (key: string) => [...(index.get(key) ?? [])];
  return {
    add,
    withEmail: ({ email }: Spelling) =>
      email ? find(`\0${digest(email)}`) : [],
    withAffiliation: ({ name, affiliation }: Spelling) =>
      find(`${name}\0${affiliation}`),
    withName: ({ name }: Spelling) => find(name),
  };
}

/** Speakers match by e-mail, else by name and affiliation, else by a name that only one of them has. */
function identify(
  congressId: string,
  spellings: Spelling[],
  stored: SpeakerRow[],
) {
  const known = directory(stored);
  const taken = new Set(stored.map(row => row.id));
  const speakerOf = new Map<Spelling, Speaker>();
  function assign(spelling: Spelling, speaker: Speaker | undefined) {
    if (speaker) {
      speaker.spellings.push(spelling);
      speakerOf.set(spelling, speaker);
      known.add(
        speaker,
        spelling.name,
        spelling.affiliation,
        spelling.email && digest(spelling.email),
      );
    }
  }
  const left = () => spellings.filter(spelling => !speakerOf.has(spelling));
  const couldBe =
    ({ email }: Spelling) =>
    (speaker: Speaker) =>
      !email ||
      speaker.spellings.every(other => !other.email || other.email === email);
  const byEmail = (spelling: Spelling) => {
    const holders = known.withEmail(spelling);
    return (
      holders.find(({ row }) => nameKey(row.name) === spelling.name) ??
      holders[0]
    );
  };
  const byAffiliation = (spelling: Spelling) => {
    const namesakes = known.withAffiliation(spelling).filter(couldBe(spelling));
    return namesakes.find(({ row }) => !row.email) ?? namesakes[0];
  };

  spellings.forEach(spelling => assign(spelling, byEmail(spelling)));
  left().forEach(spelling => assign(spelling, byAffiliation(spelling)));
  const detail = ({ email, affiliation }: Spelling) =>
    (email ? 2 : 0) + (affiliation ? 1 : 0);
  const rivals = groupBy(left().filter(detail), spelling => spelling.name);
  function byNameAlone(spelling: Spelling) {
    if (spelling.affiliation && rivals.get(spelling.name)?.length !== 1) {
      return undefined;
    }
    const namesakes = known.withName(spelling).filter(couldBe(spelling));
    const inFile = namesakes.filter(speaker => speaker.spellings.length > 0);
    const [only, another] = spelling.affiliation
      ? namesakes.filter(speaker =>
          speaker.spellings.every(other => !other.affiliation),
        )
      : inFile.length > 0
        ? inFile
        : namesakes;
    return another ? undefined : only;
  }
  function newSpeaker({ name, affiliation, email }: Spelling): Speaker {
    const id = idFor(
      congressId,
      `speaker ${name} ${affiliation} ${email ?? ''}`,
      taken,
    );
    taken.add(id);
    return {
      row: {
        id,
        congressId,
        name: '',
        affiliation: null,
        bio: null,
        photoId: null,
        email: null,
        imported: null,
      },
      spellings: [],
    };
  }
  for (const spelling of left().sort((a, b) => detail(b) - detail(a))) {
    assign(
      spelling,
      byEmail(spelling) ??
        byAffiliation(spelling) ??
        byNameAlone(spelling) ??
        newSpeaker(spelling),
    );
  }
  return groupBy(spellings, spelling => speakerOf.get(spelling) as Speaker);
}

/** The file's people by id. */
export function planSpeakers(
  congressId: string,
  sessions: SessionRecord[],
  stored: SpeakerRow[],
  merging: Merging,
  problems: Problems,
) {
  const spellings = spellingsIn(sessions);
  dropSharedEmails(spellings, problems);
  const rows = new Map<string, SpeakerRow>();
  const idOfPerson = new Map<Person, string>();
  for (const [{ row }, own] of identify(congressId, spellings, stored)) {
    const mentions = own.flatMap(spelling => spelling.mentions);
    const first = (field: 'affiliation' | 'email' | 'bio') =>
      (mentions.find(person => person[field]) ??
        mentions.find(person => person[field] === null))?.[field];
    const given = {
      name: mentions[0]?.name,
      affiliation: first('affiliation'),
      // An emptied cell doesn't unlink an account.
      email: first('email') ?? undefined,
      bio: first('bio'),
    };
    rows.set(row.id, merge(row, given, FIELDS, merging));
    mentions.forEach(person => idOfPerson.set(person, row.id));
  }
  return {
    rows,
    /** As the database stores a list of them. */
    idsOf: (people: Person[] | undefined) =>
      people &&
      JSON.stringify([
        ...new Set(people.map(person => idOfPerson.get(person))),
      ]),
  };
}
