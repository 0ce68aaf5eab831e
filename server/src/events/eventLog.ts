import type { ServerEvent } from '@congress/core/contract/events';
import type { Connection, Db } from '../database/connection';
import { insertAll } from '../database/insertAll';
import { prepared } from '../database/prepared';

/** One user's devices, or every member of a congress. */
export type Audience = { userId: string } | { congressId: string };

export interface AddressedEvent {
  audience: Audience;
  event: ServerEvent;
}

const BATCH = 1000;

const advanceCounter = prepared((db, count: number) =>
  db
    .updateTable('counters')
    .set(row => ({ value: row('value', '+', count) }))
    .where('name', '=', 'events')
    .returning('value'),
);

const eventsAfter = prepared((db, seq: number) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(BATCH),
);

/**
 * Must be a transaction's last step. The counter's row stays locked until the commit,
 * so events become visible in the order of their numbers and a follower skips none.
 */
export async function appendEvents(
  db: Db,
  events: AddressedEvent[],
  createdAt: number,
) {
  const [counter] = await advanceCounter(db, events.length);
  const first = counter!.value - events.length + 1;
  await insertAll(
    db,
    'events',
    events.map(({ audience, event }, index) => ({
      seq: first + index,
      userId: null,
      congressId: null,
      ...audience,
      payload: JSON.stringify(event),
      createdAt,
    })),
  );
}

export type EventFeed = Awaited<ReturnType<typeof openEventFeed>>;

/** Hands every process's events to this process's listeners, in order. */
export async function openEventFeed({ reader }: Connection) {
  const listeners: ((event: AddressedEvent) => void)[] = [];
  let { value: seen } = await reader
    .selectFrom('counters')
    .select('value')
    .where('name', '=', 'events')
    .executeTakeFirstOrThrow();
  let reading: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  async function readNew() {
    waiting = undefined;
    for (let more = true; more;) {
      const rows = await eventsAfter(reader, seen);
      for (const { seq, userId, congressId, payload } of rows) {
        seen = seq;
        const audience = userId ? { userId } : { congressId: congressId ?? '' };
        const event = JSON.parse(payload) as ServerEvent;
        listeners.forEach(listener => listener({ audience, event }));
      }
      more = rows.length === BATCH;
    }
  }

  return {
    subscribe(listener: (event: AddressedEvent) => void) {
      listeners.push(listener);
    },
    /** Resolves once all that was committed before the call is delivered. Callers share one read. */
    catchUp() {
      waiting ??= reading.then(readNew);
      reading = waiting.catch(() => {});
      return waiting;
    },
  };
}
