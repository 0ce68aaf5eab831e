// Transactions that overlap. On SQLite they queue, and the outcome must be the same.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import type { Transaction } from '../../src/context';
import { appendEvents } from '../../src/events/eventLog';
import { issueTickets } from '../../src/tickets/tickets';
import { eventually } from '../support/client';
import { seedCongress } from '../support/seedCongress';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(server.close);
const { context } = server;
const { congressId } = await seedCongress(context);

async function isAnyWaiting() {
  if (context.connection.engine === 'sqlite') {
    return true;
  }
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(context.db);
  return rows.length > 0;
}

/** Holds `first` short of its commit until `second` has either overtaken it or is waiting for it. */
async function overlapping<Result>(
  first: (transaction: Transaction) => Promise<unknown>,
  second: () => Promise<Result>,
) {
  const { later } = await context.write(async transaction => {
    await first(transaction);
    let hasEnded = false;
    const running = second().finally(() => (hasEnded = true));
    await eventually(() => hasEnded || isAnyWaiting());
    return { later: running };
  });
  return later;
}

test('no event is skipped when a later transaction tries to commit first', async () => {
  const heard: number[] = [];
  context.events.subscribe(
    ({ event }) =>
      event.type === 'programme.changed' && heard.push(event.version),
  );
  const audience = { congressId };
  const eventFor = (version: number) =>
    ({ type: 'programme.changed', congressId, version }) as const;
  await overlapping(
    ({ db, now }) => appendEvents(db, [{ audience, event: eventFor(1) }], now),
    () => context.write(async ({ emit }) => emit(audience, eventFor(2))),
  );
  assert.deepEqual(heard, [1, 2]);
});

test("a ticket that is issued during its holder's first sign-in is theirs", async () => {
  const email = 'ada@example.org';
  const ada = await overlapping(
    transaction => issueTickets(transaction, { congressId, emails: [email] }),
    () => server.user(email),
  );
  assert.equal((await ada.call('listCongresses')).congresses.length, 1);
});
