import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { routes, type RouteName } from '@congress/core/contract/api';
import type { Route } from '@congress/core/contract/route';
import { revokeTicket } from '../src/tickets/tickets';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
after(server.close);

const { congressId } = await seedCongress(server.context);
const other = await seedCongress(server.context);
const outsider = await server.member(
  other.congressId,
  'outsider@example.org',
  'organizer',
);

const all = Object.entries(routes) as [RouteName, Route][];
const paramsOf = ({ path }: Route) => ({
  ...Object.fromEntries(
    [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, randomUUID()]),
  ),
  congressId,
});

/** Names the routes whose answer to this caller isn't `status`. */
async function notAnswering(
  status: number,
  caller: typeof server.anonymous,
  chosen: typeof all,
) {
  assert.ok(chosen.length > 0);
  const wrong = [];
  for (const [name, route] of chosen) {
    const reply = await caller.send(name, { params: paramsOf(route) });
    await reply.arrayBuffer();
    if (reply.status !== status) {
      wrong.push(`${name}: ${reply.status}`);
    }
  }
  return wrong;
}

const inCongress = all.filter(
  ([, { access, path }]) =>
    ['member', 'organizer'].includes(access) && path.includes(':congressId'),
);

test('every route that is not public refuses a stranger', async () => {
  assert.deepEqual(
    await notAnswering(
      401,
      server.anonymous,
      all.filter(([, { access }]) => access !== 'public'),
    ),
    [],
  );
});

test("every route of a congress refuses another congress's organizer and a revoked ticket", async () => {
  assert.deepEqual(await notAnswering(403, outsider, inCongress), []);
  const revoked = await server.member(congressId, 'revoked@example.org');
  await revoked.call('getBundle', { params: { congressId } });
  const [{ ticket }] = (await revoked.call('listCongresses')).congresses;
  await server.context.write(transaction =>
    revokeTicket(transaction, congressId, ticket.id),
  );
  assert.deepEqual(await notAnswering(403, revoked, inCongress), []);
});

for (const role of ['attendee', 'speaker', 'exhibitor'] as const) {
  test(`every organizer's route refuses the role ${role}`, async () => {
    const member = await server.member(congressId, `${role}@example.org`, role);
    assert.deepEqual(
      await notAnswering(
        403,
        member,
        inCongress.filter(([, { access }]) => access === 'organizer'),
      ),
      [],
    );
  });
}
