import assert from 'node:assert/strict';
import { setImmediate as tick } from 'node:timers/promises';
import { DAY, MINUTE } from '@congress/core/time/zone';
import {
  selectProgramme,
  selectTexts,
} from '../../../app/src/shared/redux/programme';
import { selectIsStarred, setStar } from '../../../app/src/shared/redux/stars';
import {
  selectSync,
  selectWaitingCount,
} from '../../../app/src/shared/redux/sync';
import { seededRandom, times } from '../../../server/src/demo/random';
import {
  headlessDevice,
  type HeadlessDevice,
} from '../../support/headlessDevice';
import { badNetwork, startOf, type World } from './world';

const STEPS = 24;

interface SavedTap {
  device: HeadlessDevice;
  id: string;
  starred: boolean;
}

/** The edition that a device shows, which must be the same in every part. */
function editionOn(device: HeadlessDevice, { sessionIds }: World) {
  const programme = selectProgramme(device.state());
  assert.ok(programme, 'The programme is gone.');
  const texts = selectTexts(device.state());
  const editions = new Set(
    sessionIds.flatMap((id, index) => [
      (programme.sessionById.get(id)!.startsAt - startOf(index, 0)) / MINUTE,
      Number(programme.talksBySession.get(id)![0]!.title),
      Number(texts?.[id]),
    ]),
  );
  assert.equal(editions.size, 1, `Mixed editions: ${[...editions]}.`);
  return [...editions][0]!;
}

/** The last tap wins. A reset clock hides when its taps were, so its last one may win instead. */
function allowedOutcomes(taps: SavedTap[], reset: Set<HeadlessDevice>) {
  const lastTaps = new Map(
    taps.map(({ device, starred }) => [reset.has(device) && device, starred]),
  );
  return taps.length === 0 ? [false] : [...lastTaps.values()];
}

/** One user's three devices go through a bad day, and must then agree. */
export async function simulate(world: World, seed: number) {
  const { server, congressId, sessionIds } = world;
  // Neighbouring seeds would begin with nearly the same draws.
  const random = seededRandom(seed * 2_654_435_761);
  const network = badNetwork(world, random);
  const email = `run-${seed}@example.org`;
  const taps: SavedTap[] = [];
  const reset = new Set<HeadlessDevice>();
  const killed = new Set<HeadlessDevice>();
  await server.ticket(congressId, email);

  async function newDevice(skew: number) {
    const device = await headlessDevice(server, { live: false });
    device.services.notifications.permission = 'granted';
    device.faults.request = network.request;
    device.setClock(server.context.now() + skew);
    await device.signIn(await server.user(email));
    await device.open(congressId);
    await device.flush();
    device.faults.write = () => {
      if (network.isBad && random.chance(0.08)) {
        if (random.chance(0.5)) {
          killed.add(device);
          device.kill();
        }
        throw new Error('The write failed.');
      }
    };
    return device;
  }

  async function tap(device: HeadlessDevice) {
    const id = random.pick(sessionIds);
    const starred = !selectIsStarred(device.state(), id);
    if (await device.dispatch(setStar(id, starred))) {
      taps.push({ device, id, starred });
    }
  }

  const actions: ((device: HeadlessDevice) => unknown)[] = [
    ...times(4, () => tap),
    ...times(2, () => (device: HeadlessDevice) => device.goOnline()),
    device => device.goOffline(),
    device => device.restart(),
    world.publishEdition,
    network.deliverLate,
    async device => {
      const syncing = device.sync();
      for (let wait = random.between(0, 12); wait > 0; wait--) {
        await tick();
      }
      await Promise.all([tap(device), syncing]);
    },
    device => {
      device.goOffline();
      if (random.chance(0.5)) {
        device.setClock(
          random.pick([0, device.now() - DAY, device.now() + DAY]),
        );
        reset.add(device);
      }
    },
  ];

  const devices: HeadlessDevice[] = [];
  try {
    for (const skew of [0, DAY, -DAY]) {
      devices.push(await newDevice(skew));
    }
    network.isBad = true;
    for (let step = 0; step < STEPS; step++) {
      await network.settle();
      server.advanceClock(MINUTE);
      await random.pick(actions)(random.pick(devices));
      await network.settle();
      for (const device of killed) {
        killed.delete(device);
        device.goOffline();
        await device.restart();
      }
      devices.forEach(device => editionOn(device, world));
    }

    network.isBad = false;
    for (const device of killed) {
      await device.restart();
    }
    for (const device of devices) {
      await device.goOnline();
    }
    await network.deliverLate();
    for (const device of devices) {
      await device.sync();
    }
    await network.settle();

    for (const device of devices) {
      assert.equal(selectSync(device.state()).failure, null);
      assert.equal(selectWaitingCount(device.state()), 0);
      assert.equal(editionOn(device, world), world.edition());
      const { pending } = device.services.notifications;
      assert.deepEqual(
        [...pending.values()].map(({ at }) => at).sort((a, b) => a - b),
        sessionIds.flatMap((id, index) =>
          selectIsStarred(device.state(), id)
            ? startOf(index, world.edition()) - 15 * MINUTE
            : [],
        ),
        'The reminders differ from the wanted set.',
      );
    }
    for (const id of sessionIds) {
      const outcomes = new Set(
        devices.map(device => selectIsStarred(device.state(), id)),
      );
      assert.equal(outcomes.size, 1, 'The devices disagree.');
      const allowed = allowedOutcomes(
        taps.filter(each => each.id === id),
        reset,
      );
      assert.ok(allowed.includes([...outcomes][0]!), 'A saved tap was lost.');
    }
  } finally {
    devices.forEach(device => device.close());
  }
}
