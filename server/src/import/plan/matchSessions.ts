import { groupBy } from '@congress/core/collections';
import type { Zone } from '@congress/core/programme/model';
import { nameKey } from '@congress/core/text/fold';
import { programmeDayOf } from '@congress/core/time/zone';
import { titleKey } from '../tidy';
import { baselineOf, type SourceKeys } from './merge';
import { likeness, NEARLY_EQUAL, Pairing, type KeyOf } from './pairing';
import { idList, type Rows, type SessionRow } from './stored';

export type SessionFacts = SourceKeys &
  Partial<
    Pick<SessionRow, 'code' | 'title' | 'roomId' | 'startsAt' | 'endsAt'>
  >;

interface View extends SessionFacts {
  id: string;
  day: string;
  /** Chairs and speakers, those of its talks included. */
  people(): string[];
  addedByHand?: boolean;
}

const byTitle: KeyOf<View> = view => view.title;
const byRoom: KeyOf<View> = view => view.roomId;
const byStart: KeyOf<View> = view => view.startsAt;
const byEnd: KeyOf<View> = view => view.endsAt;
const byDay: KeyOf<View> = view => view.day;

/** Among equal keys: unchanged time and room first, then same day, same room, nearest time. */
const TIE_BREAKS: KeyOf<View>[][] = [
  [byStart, byRoom, byEnd, byTitle, view => view.repeat],
  [byStart, byRoom],
  [byDay, byRoom],
  [byDay],
  [byRoom],
  [],
];

const timeApart = (a: View, b: View) =>
  Math.abs((a.startsAt ?? 0) - (b.startsAt ?? 0));

/** The stored session's id, if there is one, for each session of the file. */
export function matchSessions(
  given: (SessionFacts & Pick<View, 'people'>)[],
  stored: Rows,
  zone: Zone,
) {
  const viewOf = (facts: SessionFacts & Omit<View, 'day'>): View => ({
    id: facts.id,
    guid: facts.guid,
    sourceId: facts.sourceId,
    repeat: facts.repeat,
    code: facts.code && nameKey(facts.code),
    title: titleKey(facts.title ?? ''),
    roomId: facts.roomId,
    startsAt: facts.startsAt,
    endsAt: facts.endsAt,
    day: programmeDayOf(facts.startsAt ?? 0, zone),
    people: facts.people,
    addedByHand: facts.addedByHand,
  });
  const talksOf = groupBy(stored.talks, talk => talk.sessionId);
  const tiers: [imported: View[], edited: View[], dropped: View[]] = [
    [],
    [],
    [],
  ];
  for (const row of stored.sessions) {
    const baseline = baselineOf(row);
    const people = () =>
      [
        row.chairIds,
        row.speakerIds,
        ...(talksOf.get(row.id) ?? []).map(talk => talk.speakerIds),
      ].flatMap(idList);
    if (baseline) {
      tiers[baseline.cancelled ? 2 : 0].push(
        viewOf({ ...row, ...baseline, people }),
      );
    }
    const edited = (['title', 'code', 'startsAt', 'roomId'] as const).some(
      field => (baseline?.[field] ?? null) !== row[field],
    );
    if (edited) {
      tiers[1].push(viewOf({ ...row, people, addedByHand: !baseline }));
    }
  }

  // An exported sheet names each session by our own id.
  const views = given.map(facts => viewOf({ ...facts, id: facts.guid ?? '' }));
  const pairing = new Pairing(views, tiers);
  const namesakes = groupBy(views, byTitle);
  /** Another day's "Coffee break" is not the one that was added in the console. */
  const titleDistance = (a: View, b: View) =>
    b.addedByHand && a.day !== b.day && namesakes.get(a.title)?.length !== 1
      ? null
      : timeApart(a, b);

  const identities: KeyOf<View>[] = [
    view => view.id,
    view => view.guid,
    view => view.sourceId,
    view => view.code,
  ];
  for (const identity of identities) {
    TIE_BREAKS.forEach(ties =>
      pairing.pass({ keys: [identity, ...ties], distance: timeApart }),
    );
  }
  TIE_BREAKS.forEach(ties =>
    pairing.pass({ keys: [byTitle, ...ties], distance: titleDistance }),
  );
  pairing.pass({
    keys: [byStart, byRoom],
    distance(a, b) {
      const alike = likeness(a.title ?? '', b.title ?? '');
      const people = new Set(a.people());
      return alike >= NEARLY_EQUAL || b.people().some(id => people.has(id))
        ? -alike
        : null;
    },
  });
  return views.map(view => pairing.pairs.get(view));
}
