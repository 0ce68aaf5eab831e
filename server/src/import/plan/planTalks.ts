import { randomUUID } from 'node:crypto';
import { byId, groupBy } from '@congress/core/collections';
import type { Problems } from '../problems';
import type { Person, SessionRecord } from '../records';
import { matchTalks } from './matchTalks';
import { baselineOf, merge, type FieldGroups, type Merging } from './merge';
import type { TalkRow } from './stored';

const FIELDS: FieldGroups<TalkRow> = [
  ['title', 'title'],
  ['session', 'sessionId'],
  ['number', 'number'],
  ['board', 'board'],
  ['time', 'startOffset', 'endOffset'],
  ['speakers', 'speakerIds'],
  ['abstract', 'abstract'],
  [null, 'position'],
  [null, 'cancelled'],
];

const newTalk = (congressId: string): TalkRow => ({
  id: randomUUID(),
  congressId,
  sessionId: '',
  position: -1,
  title: '',
  number: null,
  board: null,
  startOffset: null,
  endOffset: null,
  speakerIds: '[]',
  abstract: null,
  cancelled: 0,
  revision: 0,
  imported: null,
});

export interface TalkPlanning {
  congressId: string;
  merging: Merging;
  problems: Problems;
  idsOf(people: Person[] | undefined): string | undefined;
}

/** Every talk after the import. `records` has the file's sessions by their ids. */
export function planTalks(
  records: Map<string, SessionRecord>,
  stored: TalkRow[],
  { congressId, merging, problems, idsOf }: TalkPlanning,
) {
  const given = [...records].flatMap(
    ([sessionId, { talks = [], startsAt }]) => {
      const offset = (instant: number | null | undefined) =>
        typeof instant === 'number' ? instant - startsAt : instant;
      return talks.map((talk, position) => ({
        guid: talk.guid ?? undefined,
        sessionId,
        position,
        title: talk.title,
        number: talk.number,
        board: talk.board,
        startOffset: offset(talk.startsAt),
        endOffset: offset(talk.endsAt),
        speakerIds: idsOf(talk.speakers),
        abstract: talk.abstract,
        cancelled: 0 as const,
      }));
    },
  );
  const matches = stored.length > 0 ? matchTalks(given, stored) : [];
  const left = byId(stored);
  const pairs = given.map((facts, index) => {
    const row = left.get(matches[index] ?? '') ?? newTalk(congressId);
    left.delete(row.id);
    return { facts, row };
  });

  const planned = [
    ...groupBy(pairs, pair => pair.facts.sessionId).values(),
  ].flatMap(together => {
    // Cancelled talks leave gaps in the positions, which are no reason to renumber.
    const inOrder = together.every(
      ({ facts, row }, index) =>
        row.sessionId === facts.sessionId &&
        row.position >= (together[index - 1]?.row.position ?? 0),
    );
    return together.map(({ facts, row }) => {
      const { guid } = facts;
      const merged = merge(
        row,
        facts,
        FIELDS,
        merging,
        guid && guid !== row.id ? { guid } : {},
      );
      return inOrder ? { ...merged, position: row.position } : merged;
    });
  });

  return planned.concat(
    [...left.values()].map(row => {
      const baseline = baselineOf(row);
      // The talks of a cancelled session stay as they are, and return with it.
      const dropped =
        baseline &&
        records.get(baseline.sessionId ?? '')?.talks &&
        !problems.wasSkipped([
          row.id,
          baseline.guid,
          baseline.number,
          baseline.title,
          row.title,
        ]);
      return dropped ? merge(row, { cancelled: 1 }, FIELDS, merging) : row;
    }),
  );
}
