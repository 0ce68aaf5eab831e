import type { AgendaCard } from '../agenda/agenda';
import { compareText, groupBy } from '../collections';
import type { Instant, Zone } from '../programme/model';
import { roomNameOf, type Programme } from '../programme/programme';
import { MINUTE } from '../time/zone';

export const REMINDER_LEAD = 15 * MINUTE;
/** iOS holds at most 64 notifications for an app. */
export const MOST_REMINDERS = 50;

/** In the order a shared reminder names them. */
const KINDS = ['duty', 'meeting', 'entry', 'poster'] as const;

export interface ReminderItem {
  id: string;
  congressId: string;
  kind: (typeof KINDS)[number];
  /** For a meeting, the other person's name. */
  title: string;
  place: string | null;
  startsAt: Instant;
  zone: Zone;
}

/** All that is due in one minute. */
export interface Reminder {
  at: Instant;
  items: [ReminderItem, ...ReminderItem[]];
}

export interface CongressAgenda {
  programme: Programme;
  cards: readonly AgendaCard[];
}

function itemsOf({ programme, cards }: CongressAgenda) {
  const shared = {
    congressId: programme.venue.congress.id,
    zone: programme.zone,
  };
  return cards.flatMap(({ session, meeting, entries }): ReminderItem[] => {
    if (meeting) {
      const { id, personName: title, location: place, startsAt } = meeting;
      return [{ ...shared, id, kind: 'meeting', title, place, startsAt }];
    }
    return entries.flatMap(({ id, talk, duty, timing, startsAt, cancelled }) =>
      session && !cancelled
        ? {
            ...shared,
            id,
            kind: duty
              ? 'duty'
              : talk && timing === 'dropIn'
                ? 'poster'
                : 'entry',
            title: (talk ?? session).title,
            place: roomNameOf(programme, session),
            startsAt,
          }
        : [],
    );
  });
}

/** The reminders that the system should hold now, soonest first. */
export function wantedReminders(
  agendas: readonly CongressAgenda[],
  switches: { sessions: boolean; meetings: boolean },
  now: Instant,
): Reminder[] {
  const due = agendas
    .flatMap(itemsOf)
    .filter(
      item =>
        item.startsAt - REMINDER_LEAD > now &&
        (item.kind === 'meeting' ? switches.meetings : switches.sessions),
    )
    .sort(
      (a, b) =>
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        compareText(a.title, b.title) ||
        compareText(a.id, b.id),
    );
  return [...groupBy(due, item => Math.floor(item.startsAt / MINUTE)).values()]
    .map(items => ({
      at: Math.min(...items.map(item => item.startsAt)) - REMINDER_LEAD,
      items: items as Reminder['items'],
    }))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}

/** The fewest calls that turn what the system holds into what is wanted. */
export function reconcile<Notice extends { id: string; at: Instant }>(
  wanted: readonly Notice[],
  held: readonly { id: string; notice: Notice | null }[],
  now: Instant,
) {
  const wantedIds = new Set(wanted.map(notice => notice.id));
  const heldAs = new Map(
    held.map(each => [each.id, JSON.stringify(each.notice)]),
  );
  // An inexact alarm may be due and not have rung yet.
  const isRinging = (notice: Notice | null) =>
    notice && notice.at <= now && now < notice.at + REMINDER_LEAD;
  return {
    cancel: held
      .filter(({ id, notice }) => !wantedIds.has(id) && !isRinging(notice))
      .map(({ id }) => id),
    schedule: wanted.filter(
      notice => heldAs.get(notice.id) !== JSON.stringify(notice),
    ),
  };
}
