import { compareText } from '@congress/core/collections';
import type { Session } from '@congress/core/programme/model';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';
import { nameKey } from '@congress/core/text/fold';
import type { Format } from '../../../shared/utils/format';
import type { Row } from './useMatches';

export const joined = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

const byName = (
  named: Iterable<{ id: string; name: string; affiliation?: string | null }>,
): Row[] =>
  Array.from(named, ({ id, name, affiliation }) => ({
    id,
    label: name,
    detail: affiliation,
    key: nameKey(name),
  })).sort((a, b) => compareText(a.key, b.key));

export const roomRows = (programme: Programme) => byName(programme.venue.rooms);

export const speakerRows = (programme: Programme) =>
  byName(programme.speakerById.values());

export const sessionRow = (
  programme: Programme,
  format: Format,
  session: Session,
): Row => ({
  id: session.id,
  label: session.title,
  detail: joined(
    `${format.dayAndTime(session.startsAt, programme.zone)}–${format.time(session.endsAt, programme.zone)}`,
    roomNameOf(programme, session),
    session.code,
  ),
});
