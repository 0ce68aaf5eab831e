import type { TFunction } from 'i18next';
import ical, { ICalAlarmType } from 'ical-generator';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import type { Programme } from '@congress/core/programme/programme';
import { REMINDER_LEAD } from '@congress/core/reminders/reminders';
import { SECOND } from '@congress/core/time/zone';
import { cardPlace, cardTitle } from './cardWords';

/** An iCalendar file. A card's id is its UID, so a calendar updates a moved session in place. */
export const agendaCalendar = (
  t: TFunction,
  programme: Programme,
  cards: readonly AgendaCard[],
) =>
  ical({
    name: programme.venue.congress.name,
    prodId: { company: 'Conference Congress', product: 'Agenda' },
    events: cards
      .filter(card => !card.cancelled)
      .map(card => ({
        id: card.id,
        start: new Date(card.startsAt),
        end: new Date(card.endsAt),
        summary: cardTitle(t, card),
        location: cardPlace(programme, card) || null,
        description:
          card.entries
            .flatMap(({ talk, cancelled }) =>
              talk && !cancelled ? talk.title : [],
            )
            .join('\n') || null,
        alarms: [
          { type: ICalAlarmType.display, trigger: REMINDER_LEAD / SECOND },
        ],
      })),
  }).toString();
