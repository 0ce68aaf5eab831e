import {
  SESSION_TYPES,
  type Day,
  type Instant,
  type SessionType,
} from '../programme/model';
import { inAmericanSpelling } from '../search/spellings';
import { programmeDayOf } from '../time/zone';
import { cognateKey, type Knowledge, type NamedField } from './knowledge';
import { readerOf, type Reader } from './reader';
import { readClock, readDayPart, readDays, type Hours } from './readTime';
import { acronymsIn, tellingWords } from './tellingWords';
import * as words from './vocabulary';

export interface Understanding {
  intent: 'find' | 'recommend' | 'agenda';
  days: Day[] | null;
  hours?: Hours;
  moment?: 'now' | 'next';
  types: SessionType[];
  names: { field: NamedField; name: string }[];
  /** What is left for the search: a topic, a speaker or a code. */
  subject: string[];
  /** Words that would find nothing, left out because the rest is enough to go on. */
  ignored: string[];
  /** A title such as "Dr" says that the subject is a person. */
  isPerson: boolean;
}

const ONLY_A_TYPE = new RegExp(
  `^(?:${Object.values(words.TYPE_WORDS).join('|')})(?: sessions?)?$`,
);

function readNames(reader: Reader, { names }: Knowledge) {
  return names.filter(({ field, phrase }) => {
    if (
      field === 'label' &&
      (ONLY_A_TYPE.test(phrase) || words.FILLERS.has(phrase))
    ) {
      return false;
    }
    const inAnyLanguage = phrase.replace(
      /^(?:hall|room|salle|saal|raum|sala) /,
      '(?:hall|halle|room|salle|saal|raum|sala) ',
    );
    return reader.take(`${inAnyLanguage}s?`);
  });
}

function readSubject(reader: Reader, question: string) {
  // "ALL" and "WHO" are no fillers.
  const acronyms = acronymsIn(question);
  reader.take(`.*?\\b(?:${words.ABOUT})(?= \\w)`);
  return reader
    .rest()
    .filter(word => !words.FILLERS.has(word) || acronyms.includes(word));
}

const inProgrammeWords = (
  { titleWords, cognates, index }: Knowledge,
  word: string,
) =>
  titleWords.has(word) || index.forms.includes(word)
    ? word
    : (cognates.get(cognateKey(word))?.[0] ?? word);

/** Drops chatter, but not the person or topic that was asked for. */
function withoutChatter(
  asked: Understanding,
  question: string,
  knowledge: Knowledge,
): Understanding {
  const known = asked.subject.filter(word => {
    const start = inAmericanSpelling(word);
    return knowledge.index.forms.some(form => form.startsWith(start));
  });
  const subject = tellingWords(known, question, knowledge);
  const ignored = asked.subject.filter(word => !subject.includes(word));
  const isTopic =
    subject.length === 0 &&
    readerOf(question).has(
      `(?:${words.ABOUT})(?: \\w+)+|(?:on|zu) (?:${ignored.join('|')})`,
    );
  const rest = { ...asked, subject, ignored };
  return asked.isPerson || isTopic || !asksSomething(rest) ? asked : rest;
}

export function understand(
  question: string,
  knowledge: Knowledge,
  now: Instant,
): Understanding {
  const { programme } = knowledge;
  const today = programmeDayOf(now, programme.zone);
  const reader = readerOf(question);
  const names = readNames(reader, knowledge);
  const isToday = reader.has(words.THIS_DAY);
  const dayPart = readDayPart(reader);
  const days = readDays(reader, programme, today) ?? (isToday ? [today] : null);
  const hours = readClock(reader) ?? dayPart;
  const [isNow, isNext] = [reader.take(words.NOW), reader.take(words.NEXT)];
  const [isAdvice, isOwn] = [
    reader.take(words.RECOMMEND),
    reader.take(words.OWN_AGENDA),
  ];
  const types = SESSION_TYPES.filter(type =>
    reader.take(words.TYPE_WORDS[type]),
  );
  const isPerson = reader.take(`(?:.* )?(?:${words.TITLE})(?= \\w)`) !== null;
  const subject = readSubject(reader, question).map(word =>
    isPerson ? word : inProgrammeWords(knowledge, word),
  );
  const translatedNames = readerOf(subject.join(' '));
  names.push(...readNames(translatedNames, knowledge));
  const asked: Understanding = {
    intent: isAdvice ? 'recommend' : isOwn ? 'agenda' : 'find',
    // A time without a day is today's, while the congress runs.
    days: days ?? (hours && programme.days.includes(today) ? [today] : null),
    hours,
    moment: isNext ? 'next' : isNow ? 'now' : undefined,
    types,
    names: names.map(({ field, name }) => ({ field, name })),
    subject: translatedNames.rest(),
    ignored: [],
    isPerson,
  };
  return withoutChatter(asked, question, knowledge);
}

/** False for "hello": there is nothing to look for. */
export const asksSomething = (asked: Understanding) =>
  asked.intent !== 'find' ||
  Boolean(asked.days ?? asked.hours ?? asked.moment) ||
  asked.types.length + asked.names.length + asked.subject.length > 0;
