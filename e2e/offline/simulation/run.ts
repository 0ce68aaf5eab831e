import { DAY, MINUTE } from '@congress/core/time/zone';
import { selectCongress } from '../../../app/src/shared/redux/congresses';
import { selectIsStarred, setStar } from '../../../app/src/shared/redux/stars';
import { seededRandom, times } from '../../../server/src/demo/random';
import {
  checkCaughtUp,
  checkProgramme,
  checkStar,
  type SavedTap,
} from './checks';
import { badNetwork, ticks } from './network';
import { badPhone, type Phone } from './phone';
import type { World } from './world';

const STEPS = 24;

type Action = (phone: Phone) => unknown;

/** One user's three phones go through a bad day, and must then agree. */
export async function simulate(world: World, seed: number) {
  const { server, congressId, sessionIds } = world;
  // Neighbouring seeds would begin with nearly the same draws.
  const random = seededRandom(seed * 2_654_435_761);
  const network = badNetwork(world, random);
  const email = `run-${seed}@example.org`;
  const readsFail = random.chance(0.3);
  const taps: SavedTap[] = [];
  const phones: Phone[] = [];

  async function tap(phone: Phone) {
    const id = random.pick(sessionIds);
    const starred = !selectIsStarred(phone.device.state(), id);
    const former = taps.findLast(
      each => each.phone === phone && each.id === id,
    );
    // A tap is stamped after the one it replaces, so it inherits that one's doubt.
    const isDated = phone.knowsTheTime() && former?.isDated !== false;
    if (await phone.device.dispatch(setStar(id, starred))) {
      taps.push({ phone, id, starred, isDated });
    }
  }

  const openIfClosed = ({ device }: Phone) =>
    selectCongress(device.state()) || device.open(congressId);

  const actions: Action[] = [
    ...times(4, () => tap),
    ...times(2, (): Action => phone => phone.device.goOnline()),
    ({ device }) => device.goOffline(),
    ({ device }) => device.restart(),
    world.publishEdition,
    network.deliverLate,
    phone =>
      Promise.all([
        phone.device.sync(),
        ticks(random.between(0, 12)).then(() =>
          random.chance(0.7) ? tap(phone) : world.publishEdition(),
        ),
      ]),
    phone => {
      const { device } = phone;
      device.goOffline();
      if (random.chance(0.5)) {
        device.setClock(
          random.pick([0, device.now() - DAY, device.now() + DAY]),
        );
        phone.wasReset = true;
      }
    },
  ];

  /** The dead start again without a network, so that they show only what they had stored. */
  async function revive() {
    for (const phone of phones) {
      while (phone.isDead) {
        phone.isDead = false;
        phone.device.goOffline();
        await phone.device.restart();
        await network.settle();
      }
    }
  }

  try {
    await server.ticket(congressId, email);
    for (const skew of random.shuffled([0, DAY, -DAY])) {
      const conditions = { world, network, random, email, readsFail };
      phones.push(await badPhone(conditions, skew));
    }
    // The third makes its first download on the bad network.
    for (const { device } of phones.slice(0, 2)) {
      await device.open(congressId);
      await device.flush();
    }
    network.isBad = true;
    for (let step = 0; step < STEPS; step++) {
      server.advanceClock(MINUTE);
      const phone = random.pick(phones);
      await openIfClosed(phone);
      await random.pick(actions)(phone);
      await phone.device.flush();
      await network.settle();
      await revive();
      phones.forEach(each => checkProgramme(each, world));
    }

    network.isBad = false;
    for (const phone of phones) {
      await phone.device.goOnline();
      await openIfClosed(phone);
    }
    await network.deliverLate();
    for (const { device } of phones) {
      await device.sync();
    }
    await network.settle();
    phones.forEach(phone => checkCaughtUp(phone, world));
    sessionIds.forEach(id => checkStar(id, phones, taps));
  } finally {
    phones.forEach(({ device }) => device.close());
  }
}
