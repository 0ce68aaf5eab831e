import type { AgendaCard } from '../agenda/agenda';
import { byId, compareText, groupBy } from '../collections';
import type { Instant, Zone } from '../programme/model';
import { roomNameOf, type Programme } from '../programme/programme';
import { MINUTE } from '../time/zone';

export const REMINDER_LEAD = 15 * MINUTE;
/** iOS holds at most 64 notifications for an app. */
const MOST_REMINDERS = 50;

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

/**
 * The reminders that the system should hold now, soonest first. One that is due stays until its
 * entry starts, because an inexact alarm may not have rung yet.
 */
export function wantedReminders(
  agendas: readonly CongressAgenda[],
  switches: { sessions: boolean; meetings: boolean },
  now: Instant,
): Reminder[] {
  const coming = agendas
    .flatMap(itemsOf)
    .filter(
      item =>
        item.startsAt > now &&
        (item.kind === 'meeting' ? switches.meetings : switches.sessions),
    )
    .sort(
      (a, b) =>
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        compareText(a.title, b.title) ||
        compareText(a.id, b.id),
    );
  const reminders = [
    ...groupBy(coming, item => Math.floor(item.startsAt / MINUTE)).values(),
  ]
    .map(items => ({
      at: Math.min(...items.map(item => item.startsAt)) - REMINDER_LEAD,
      items: items as Reminder['items'],
    }))
    .sort((a, b) => a.at - b.at);
  const due = reminders.filter(({ at }) => at <= now);
  return reminders.slice(0, due.length + MOST_REMINDERS);
}

export interface Held<Notice> {
  notice: Notice;
  /** False where the system lists an alarm that it may have dropped or shifted. */
  isTrusted: boolean;
}

/** The fewest calls that turn what the system holds into what is wanted. Nothing is set in the past. */
export function reconcile<Notice extends { id: string; at: Instant }>(
  wanted: readonly Notice[],
  held: readonly Held<Notice>[],
  now: Instant,
) {
  const wantedById = byId(wanted);
  const same = held.filter(
    ({ notice }) =>
      JSON.stringify(notice) === JSON.stringify(wantedById.get(notice.id)),
  );
  const settled = byId(
    same.flatMap(each => (each.isTrusted ? each.notice : [])),
  );
  const schedule = wanted.filter(({ id, at }) => at > now && !settled.has(id));
  const staying = byId([...same.map(each => each.notice), ...schedule]);
  return {
    cancel: held.map(each => each.notice.id).filter(id => !staying.has(id)),
    schedule,
  };
}
