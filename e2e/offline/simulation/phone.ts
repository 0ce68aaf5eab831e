import { SECOND } from '@congress/core/time/zone';
import type { Random } from '../../../server/src/demo/random';
import { headlessDevice } from '../../support/headlessDevice';
import type { Network } from './network';
import type { World } from './world';

export type Phone = Awaited<ReturnType<typeof badPhone>>;

interface Conditions {
  world: World;
  network: Network;
  random: Random;
  email: string;
  readsFail: boolean;
}

/** A signed-in phone whose storage fails, and which dies before or after a write, while the network is bad. */
export async function badPhone(
  { world: { server }, network, random, email, readsFail }: Conditions,
  skew: number,
) {
  const device = await headlessDevice(server, { live: false });
  const phone = {
    device,
    isDead: false,
    wasReset: false,
    hadFailedRead: false,
    hadTexts: false,
    firstEdition: null as number | null,
    /** A steady skew never excuses a wrong time: only a reset does, or an unread correction. */
    knowsTheTime: () =>
      !(phone.wasReset || phone.hadFailedRead) ||
      device.dispatch(
        (_dispatch, _getState, { serverClock }) =>
          Math.abs(serverClock.now() - server.context.now()) < 10 * SECOND,
      ),
  };
  device.services.notifications.permission = 'granted';
  device.setClock(server.context.now() + skew);
  device.faults.request = network.request;
  await device.signIn(await server.user(email));

  device.faults.write = () => {
    if (network.isBad && random.chance(0.1)) {
      const fault = random.pick(['fails', 'dies before', 'dies after']);
      if (fault !== 'fails') {
        phone.isDead = true;
        device.kill();
      }
      if (fault !== 'dies after') {
        throw new Error('The write failed.');
      }
    }
  };
  device.faults.read = () => {
    if (network.isBad && readsFail && random.chance(0.02)) {
      phone.hadFailedRead = true;
      throw new Error('The read failed.');
    }
  };
  return phone;
}
