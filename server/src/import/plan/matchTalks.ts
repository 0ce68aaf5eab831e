import { groupBy } from '@congress/core/collections';
import { nameKey } from '@congress/core/text/fold';
import { titleKey } from '../tidy';
import { baselineOf, type SourceKeys } from './merge';
import { likeness, NEARLY_EQUAL, Pairing, type KeyOf } from './pairing';
import { idList, type TalkRow } from './stored';

export type TalkFacts = SourceKeys &
  Pick<TalkRow, 'sessionId' | 'position' | 'title'> &
  Partial<Pick<TalkRow, 'number' | 'speakerIds'>>;

type View = TalkFacts & { id: string };

const viewOf = (facts: TalkFacts, id: string): View => ({
  id,
  guid: facts.guid,
  sessionId: facts.sessionId,
  position: facts.position,
  title: titleKey(facts.title),
  number: facts.number && nameKey(facts.number),
  speakerIds: facts.speakerIds,
});

const inSession: KeyOf<View> = view => view.sessionId;
const byGuid: KeyOf<View> = view => view.guid;
const byNumber: KeyOf<View> = view => view.number;
const byTitle: KeyOf<View> = view => view.title;
const placesApart = (a: View, b: View) => Math.abs(a.position - b.position);

/** Numbers that only count 1, 2, 3 shift when a talk is inserted, so they don't identify one. */
function withoutOrdinals(views: View[]) {
  for (const talks of groupBy(views, inSession).values()) {
    if (
      talks.every(({ number, position }) => number === String(position + 1))
    ) {
      talks.forEach(talk => (talk.number = null));
    }
  }
  return views;
}

/** The stored talk's id, if there is one, for each talk of the file. */
export function matchTalks(given: TalkFacts[], stored: TalkRow[]) {
  const tiers: [imported: View[], edited: View[], dropped: View[]] = [
    [],
    [],
    [],
  ];
  for (const row of [...stored].sort((a, b) => a.position - b.position)) {
    const baseline = baselineOf(row);
    if (baseline) {
      tiers[baseline.cancelled ? 2 : 0].push(
        viewOf({ ...row, ...baseline }, row.id),
      );
    }
    if (
      (['title', 'number', 'sessionId'] as const).some(
        field => (baseline?.[field] ?? null) !== row[field],
      )
    ) {
      tiers[1].push(viewOf(row, row.id));
    }
  }
  const views = withoutOrdinals(
    given.map(facts => viewOf(facts, facts.guid ?? '')),
  );
  const pairing = new Pairing(views, tiers);

  pairing.pass({ keys: [view => view.id] });
  for (const keys of [
    [byGuid, byTitle],
    [byGuid],
    [byNumber, byTitle],
    [byNumber],
    [byTitle, (view: View) => view.speakerIds],
    [byTitle],
  ]) {
    pairing.pass({ keys: [...keys, inSession], distance: placesApart });
  }
  pairing.pass({
    keys: [inSession],
    distance(a, b) {
      const [mine, theirs] = [idList(a.speakerIds), idList(b.speakerIds)];
      const sameSpeaker =
        mine.some(id => theirs.includes(id)) ||
        mine.length + theirs.length === 0;
      const alike = sameSpeaker ? likeness(a.title, b.title) : 0;
      return alike >= NEARLY_EQUAL ? -alike : null;
    },
  });
  // What is left may have moved to another session.
  for (const key of [byGuid, byNumber, byTitle]) {
    pairing.pass({ keys: [key], uniqueOnly: true });
  }
  return views.map(view => pairing.pairs.get(view));
}
