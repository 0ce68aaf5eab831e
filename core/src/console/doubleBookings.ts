import { groupBy } from '../collections';
import type { Session } from '../programme/model';
import {
  overlaps,
  talkSpan,
  type Programme,
  type Span,
} from '../programme/programme';

export interface DoubleBooking {
  /** The room's or the speaker's. */
  name: string;
  sessions: [Session, Session];
}

interface Booking extends Span {
  holderId: string;
  session: Session;
}

function bookingsOf(programme: Programme, session: Session): Booking[] {
  const during = ({ startsAt, endsAt }: Span, ids: string[]) =>
    ids.map(holderId => ({ holderId, session, startsAt, endsAt }));
  return [
    ...during(session, session.roomId ? [session.roomId] : []),
    ...during(session, [...session.chairIds, ...session.speakerIds]),
    ...(programme.talksBySession.get(session.id) ?? []).flatMap(talk =>
      during(talkSpan(talk, session) ?? session, talk.speakerIds),
    ),
  ];
}

/** Rooms and speakers in two sessions at once, each pair once and in time order. Posters book nothing. */
export function doubleBookings(programme: Programme): DoubleBooking[] {
  const bookings = programme.sessions
    .filter(session => session.type !== 'poster')
    .flatMap(session => bookingsOf(programme, session))
    .sort((a, b) => a.startsAt - b.startsAt);
  const found = new Map<string, DoubleBooking>();
  for (const [id, own] of groupBy(bookings, booking => booking.holderId)) {
    const holder = programme.roomById.get(id) ?? programme.speakerById.get(id);
    let running: Booking[] = [];
    for (const booking of own) {
      running = running.filter(other => other.endsAt > booking.startsAt);
      for (const other of running) {
        if (
          holder &&
          other.session !== booking.session &&
          overlaps(other, booking)
        ) {
          found.set([id, other.session.id, booking.session.id].sort().join(), {
            name: holder.name,
            sessions: [other.session, booking.session],
          });
        }
      }
      running.push(booking);
    }
  }
  return [...found.values()].sort(
    (a, b) => a.sessions[0].startsAt - b.sessions[0].startsAt,
  );
}
