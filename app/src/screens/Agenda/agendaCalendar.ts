import { nanoid } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import ical, { ICalAlarmType, ICalEventTransparency } from 'ical-generator';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { isDropIn, visitsOf, type Visit } from '@congress/core/agenda/planning';
import type { Programme } from '@congress/core/programme/programme';
import { REMINDER_LEAD } from '@congress/core/reminders/reminders';
import { MINUTE, SECOND } from '@congress/core/time/zone';
import { cardPlace, cardTitle, factsLine } from '../../shared/utils/cardWords';
import { entryLink } from '../../shared/utils/links';

// The library draws an id for each event before it takes ours. Hermes and plain HTTP lack the call.
const { crypto } = globalThis as unknown as {
  crypto: { randomUUID?(): string };
};
crypto.randomUUID ??= () => nanoid();

const describe = (t: TFunction, { card, talk: alone, entries }: Visit) =>
  [
    alone && t('entry.in', { title: cardTitle(t, card) }),
    ...entries.map(({ talk, duty }) =>
      factsLine(
        duty && t(`agenda.duty.${duty}`),
        talk?.number,
        talk?.board && t('entry.board', { board: talk.board }),
        !alone && talk?.title,
      ),
    ),
  ]
    .filter(Boolean)
    .join('\n');

/** An iCalendar file. UIDs last and sequences rise, so a calendar updates a moved entry in place. */
export const agendaCalendar = (
  t: TFunction,
  programme: Programme,
  cards: readonly AgendaCard[],
  serverUrl: string,
) =>
  ical({
    name: programme.venue.congress.name,
    prodId: { company: 'Conference Congress', product: 'Agenda' },
    events: cards.flatMap(visitsOf).map(visit => ({
      id: visit.id,
      sequence: Math.floor(Date.now() / MINUTE),
      start: new Date(visit.startsAt),
      end: new Date(visit.endsAt),
      summary: visit.talk?.title ?? cardTitle(t, visit.card),
      location: cardPlace(programme, visit.card) || null,
      description: describe(t, visit) || null,
      url:
        visit.card.session &&
        entryLink(serverUrl, programme.venue.congress.id, visit.id),
      transparency: isDropIn(visit) ? ICalEventTransparency.TRANSPARENT : null,
      alarms: [
        { type: ICalAlarmType.display, trigger: REMINDER_LEAD / SECOND },
      ],
    })),
  }).toString();
