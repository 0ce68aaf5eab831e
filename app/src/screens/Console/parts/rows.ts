import type { Session } from '@congress/core/programme/model';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';
import { byName } from '../../../shared/utils/byName';
import type { Format } from '../../../shared/utils/format';
import type { Row } from './useMatches';

export const joined = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export const roomRows = ({ venue }: Programme): Row[] =>
  byName(venue.rooms.map(({ id, name }) => ({ id, label: name })));

export const speakerRows = ({ speakerById }: Programme): Row[] =>
  byName(
    Array.from(speakerById.values(), ({ id, name, affiliation }) => ({
      id,
      label: name,
      detail: affiliation,
    })),
  );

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
