import type { TFunction } from 'i18next';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import type { Zone } from '@congress/core/programme/model';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import type { Format } from './format';

export const cardTitle = (t: TFunction, { session, meeting }: AgendaCard) =>
  session?.title ?? t('agenda.meetingWith', { name: meeting?.personName });

export const cardPlace = (
  programme: Programme,
  { session, meeting }: AgendaCard,
) => (session ? roomNameOf(programme, session) : meeting?.location);

/** "09:00–10:30", or "during 09:00–10:30" for talks with no time, or "Drop in 12:00–13:30". */
export function cardTime(
  t: TFunction,
  format: Format,
  zone: Zone,
  card: Pick<AgendaCard, 'startsAt' | 'endsAt' | 'entries'>,
) {
  const span = format.span(card, zone);
  const timings = new Set(card.entries.map(entry => entry.timing));
  if (timings.size === 0 || timings.has('fixed')) {
    return span;
  }
  return t(timings.has('during') ? 'agenda.during' : 'agenda.dropIn', { span });
}

/** "45 min", "2 h" or "1 h 30 min". */
export function durationWords(t: TFunction, milliseconds: number) {
  const hours = Math.floor(milliseconds / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  return [
    hours > 0 && t('agenda.hours', { hours }),
    (minutes > 0 || hours === 0) && t('agenda.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "10:40 · Hall B", without the parts that are missing. */
export const factsLine = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
