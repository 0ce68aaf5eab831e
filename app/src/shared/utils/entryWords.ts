import type { TFunction } from 'i18next';
import type { Session, Talk } from '@congress/core/programme/model';
import {
  roomNameOf,
  speakersOf,
  talkSpan,
  type Programme,
} from '@congress/core/programme/programme';
import { snippetFor } from '@congress/core/search/highlight';
import type { Term } from '@congress/core/search/words';
import { programmeDayOf } from '@congress/core/time/zone';
import type { Format } from './format';
import { typeName } from './typeName';

export interface EntryOptions {
  showDay?: boolean;
  /** For a talk listed under its session: leaves out what the session already says. */
  inSession?: boolean;
}

interface Subject {
  t: TFunction;
  format: Format;
  programme: Programme;
  session: Session;
  talk: Talk | null;
}

/** What a card says of a session or a talk. */
export function entryWords(
  { t, format, programme, session, talk }: Subject,
  { showDay, inSession }: EntryOptions,
) {
  const { zone } = programme;
  const { title, speakerIds } = talk ?? session;
  const span = talk ? talkSpan(talk, session) : session;
  const facts = [
    showDay && format.day(programmeDayOf(session.startsAt, zone)),
    span
      ? format.span(span, zone)
      : !inSession && t('entry.during', { time: format.span(session, zone) }),
    !inSession && roomNameOf(programme, session),
    talk ? talk.number : session.code,
    talk?.board && t('entry.board', { board: talk.board }),
  ]
    .filter(Boolean)
    .join(' · ');
  const people = speakersOf(programme, speakerIds);
  const names = people.map(person => person.name).join(', ');
  const kinds = talk
    ? []
    : [
        typeName(t, session.typeLabel ?? session.type),
        session.track ?? [],
      ].flat();

  function snippetOf(terms: readonly Term[], abstract?: string) {
    const chairs = talk ? [] : speakersOf(programme, session.chairIds);
    return snippetFor(terms, [title, facts, names].join(' '), [
      ...chairs.map(chair => chair.name),
      ...[...people, ...chairs].map(person => person.affiliation),
      abstract,
    ]);
  }
  return { title, facts, names, kinds, snippetOf };
}
