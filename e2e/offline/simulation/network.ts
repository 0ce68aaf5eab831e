import { setImmediate as tick } from 'node:timers/promises';
import type { AxiosAdapter } from 'axios';
import type { Random } from '../../../server/src/demo/random';
import type { World } from './world';

export type Network = ReturnType<typeof badNetwork>;

export async function ticks(count: number) {
  for (let left = count; left > 0; left--) {
    await tick();
  }
}

/** A network that drops, repeats and delays requests, loses, cuts and delays replies, and shows a portal's page. */
export function badNetwork({ deliver }: World, random: Random) {
  const late: Parameters<AxiosAdapter>[0][] = [];
  let underWay = 0;

  const misdeliver: AxiosAdapter = async config => {
    switch (network.isBad ? random.between(0, 39) : -1) {
      case 0:
        throw new Error('Dropped.');
      case 1:
        await deliver(config);
        throw new Error('The reply was lost.');
      case 2:
        late.push(config);
        throw new Error('Timed out.');
      case 3:
        late.push(config);
        return deliver(config);
      case 4:
        return {
          config,
          status: 200,
          statusText: '',
          headers: {},
          data: '<html>',
        };
      case 5: {
        const reply = await deliver(config);
        return { ...reply, data: reply.data.slice(0, -3) };
      }
      case 6: {
        // Later requests overtake this one's reply.
        const reply = await deliver(config);
        await ticks(random.between(1, 20));
        return reply;
      }
      default:
        return deliver(config);
    }
  };

  const network = {
    isBad: false,
    request: (config => {
      underWay++;
      return misdeliver(config).finally(() => underWay--);
    }) as AxiosAdapter,
    async deliverLate() {
      await Promise.all(late.splice(0).map(deliver));
    },
    async settle() {
      do {
        await tick();
      } while (underWay > 0);
    },
  };
  return network;
}
