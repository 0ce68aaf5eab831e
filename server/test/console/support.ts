import { after } from 'node:test';
import { PNG } from 'pngjs';
import type { consoleRoutes } from '@congress/core/contract/console';
import { indexProgramme } from '@congress/core/programme/programme';
import { outlineFromParts } from '@congress/core/programme/parts';
import { seedCongress } from '../support/seedCongress';
import { startTestServer } from '../support/testServer';

export const server = await startTestServer({
  env: { ORGANIZER_EMAILS: 'olga@example.org' },
});
after(server.close);
export const olga = await server.user('olga@example.org');
export const IMAGE = PNG.sync.write(new PNG({ width: 4, height: 2 }));
const at = (from: string, to: string) => ({
  start: `2027-04-06T${from}+02:00`,
  end: `2027-04-06T${to}+02:00`,
});
export const CONGRESS = {
  name: 'Heart',
  startDate: '2027-04-06',
  endDate: '2027-04-07',
  timezone: 'Europe/Vienna',
};

export async function setUp() {
  const { congressId, ids } = await seedCongress(server.context, [
    {
      title: 'β-blockers ≥ 75',
      ...at('09:00', '10:00'),
      room: 'Łódź',
      talks: [{ title: 'Dosing', speakers: ['Eva Müller'] }],
    },
    {
      title: 'Valves',
      ...at('10:00', '11:00'),
      room: 'Łódź',
      chairs: ['Eva Müller'],
    },
    {
      title: 'Posters',
      ...at('09:00', '12:00'),
      room: 'Łódź',
      type: 'poster',
      speakers: ['Eva Müller'],
    },
  ]);
  await server.ticket(congressId, olga.email, 'organizer');
  const call = (
    name: keyof typeof consoleRoutes,
    id = '',
    input = {},
  ): Promise<any> =>
    olga.call(name, { params: { congressId, id: ids[id] ?? id }, ...input });
  async function published() {
    const bundle: any = await olga.call('getBundle', {
      params: { congressId },
    });
    const parts = await Promise.all(
      bundle.parts.map(async ({ name, hash }: any) => ({
        name,
        content: await olga.call('getPart', { params: { congressId, hash } }),
      })),
    );
    return indexProgramme(outlineFromParts(parts));
  }
  return { congressId, ids, call, published };
}
