import assert from 'node:assert/strict';
import { MINUTE } from '@congress/core/time/zone';
import { selectChangesOf } from '../../../app/src/shared/redux/alerts/changeLog';
import { selectCongress } from '../../../app/src/shared/redux/congresses';
import {
  selectProgrammeOf,
  selectTexts,
} from '../../../app/src/shared/redux/programme';
import { selectIsStarred } from '../../../app/src/shared/redux/stars';
import {
  selectSync,
  selectWaitingCount,
} from '../../../app/src/shared/redux/sync';
import type { Phone } from './phone';
import { isCancelled, startOf, type World } from './world';

export interface SavedTap {
  phone: Phone;
  id: string;
  starred: boolean;
  /** False when a reset clock hides when the tap was. */
  isDated: boolean;
}

/** At every moment a phone shows one whole edition, and has listed the change that led to it. */
export function checkProgramme(
  phone: Phone,
  { congressId, sessionIds }: World,
) {
  const state = phone.device.state();
  const programme = selectProgrammeOf(state, congressId);
  if (!programme) {
    assert.ok(
      phone.firstEdition === null || phone.hadFailedRead,
      'The programme is gone.',
    );
    return null;
  }
  const abstracts = sessionIds.map(id => selectTexts(state)?.[id]);
  if (abstracts.includes(undefined)) {
    // A kill can lose the choice of congress, and only the open one's texts are read.
    assert.ok(
      !phone.hadTexts || phone.hadFailedRead || !selectCongress(state),
      'The texts are gone.',
    );
  } else {
    phone.hadTexts = true;
  }
  const editions = new Set([
    ...sessionIds.map(
      (id, index) =>
        (programme.sessionById.get(id)!.startsAt - startOf(index, 0)) / MINUTE,
    ),
    ...[...programme.talkById.values()].map(talk => Number(talk.title)),
    ...abstracts.flatMap(text => (text ? Number(text) : [])),
  ]);
  assert.equal(editions.size, 1, `Mixed editions: ${[...editions]}.`);
  const [edition] = [...editions] as [number];

  phone.firstEdition ??= edition;
  if (edition !== phone.firstEdition && !phone.hadFailedRead) {
    const change = selectChangesOf(state, congressId).find(
      ({ id }) => id === sessionIds[0],
    );
    assert.equal(
      change?.after?.startsAt,
      startOf(0, edition),
      'A change is not listed.',
    );
  }
  return edition;
}

/** Once the network is back, a phone has the latest edition and exactly its reminders. */
export function checkCaughtUp(phone: Phone, world: World) {
  const state = phone.device.state();
  const edition = world.edition();
  assert.equal(selectSync(state).failure, null);
  assert.equal(selectWaitingCount(state), 0);
  assert.equal(checkProgramme(phone, world), edition);
  assert.deepEqual(
    world.sessionIds.map(id => selectTexts(state)?.[id]),
    world.sessionIds.map(() => String(edition)),
  );
  assert.deepEqual(
    [...phone.device.services.notifications.pending.values()]
      .sort((a, b) => a.at - b.at)
      .map(({ at, target }) => [at, target.params?.id]),
    world.sessionIds.flatMap((id, index) =>
      selectIsStarred(state, id) && !isCancelled(index, edition)
        ? [[startOf(index, edition) - 15 * MINUTE, id]]
        : [],
    ),
    'The reminders differ from the wanted set.',
  );
}

/** Of each phone's last tap the latest wins, unless an undated one does. */
export function checkStar(id: string, phones: Phone[], taps: SavedTap[]) {
  const outcomes = new Set(
    phones.map(({ device }) => selectIsStarred(device.state(), id)),
  );
  assert.equal(outcomes.size, 1, 'The devices disagree.');
  const own = taps.filter(tap => tap.id === id);
  const lastTaps = own.filter(
    tap => tap === own.findLast(({ phone }) => phone === tap.phone),
  );
  const latest = lastTaps.findLast(tap => tap.isDated);
  const allowed = lastTaps
    .filter(tap => tap === latest || !tap.isDated)
    .map(tap => tap.starred);
  assert.ok(
    (own.length > 0 ? allowed : [false]).some(each => outcomes.has(each)),
    'A saved tap was lost.',
  );
}
