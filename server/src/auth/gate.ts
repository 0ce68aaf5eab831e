import type { Ticket } from '@congress/core/contract/congresses';
import { cached, UNTIL_CLEARED } from '../cached';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { Refusal } from '../refusal';
import { accessTokenReader, type Bearer } from './tokens';

export type Membership = Pick<Ticket, 'congressId' | 'role' | 'status'>;
export type Gate = ReturnType<typeof createGate>;

const REMEMBERED = 50_000;

const unauthorized = () =>
  new Refusal(
    'unauthorized',
    'Sign in first: the access token is missing, wrong or expired.',
  );

export const openCongressIds = (memberships: Membership[]) =>
  memberships
    .filter(each => each.status !== 'revoked')
    .map(each => each.congressId);

/** No row means no account. */
const ticketsOfAccount = prepared((db, userId: string) =>
  db
    .selectFrom('users')
    .leftJoin('tickets', 'tickets.userId', 'users.id')
    .select(['tickets.congressId', 'tickets.role', 'tickets.status'])
    .where('users.id', '=', userId),
);

/** Decides who is calling and what they may enter. `access.changed` clears its memory in every process. */
export function createGate(context: Context) {
  const bearers = cached(accessTokenReader(context), { max: REMEMBERED });
  const memberships = cached(
    async userId => {
      const rows = await ticketsOfAccount(context.db, userId);
      return rows.length === 0
        ? null
        : rows.filter((row): row is Membership => row.congressId !== null);
    },
    { max: REMEMBERED, ...UNTIL_CLEARED },
  );
  context.events.subscribe(({ audience, event }) => {
    if (event.type === 'access.changed' && 'userId' in audience) {
      memberships.forget(audience.userId);
    }
  });

  async function check(
    userId: string,
    congressId: string,
    access: 'member' | 'organizer',
  ) {
    const membership = (await memberships.get(userId))?.find(
      each => each.congressId === congressId,
    );
    if (!membership) {
      return new Refusal('forbidden', 'You have no ticket for this congress.');
    }
    if (membership.status === 'revoked') {
      return new Refusal(
        'ticket_revoked',
        'Your ticket was revoked. Contact the organizer.',
      );
    }
    if (access === 'organizer' && membership.role !== 'organizer') {
      return new Refusal(
        'forbidden',
        'Only an organizer of this congress may do that.',
      );
    }
    return membership;
  }

  return {
    async identify(token: string | undefined): Promise<Bearer> {
      const bearer = token ? await bearers.get(token).catch(() => null) : null;
      if (
        !bearer ||
        bearer.expiresAt <= context.now() ||
        !(await memberships.get(bearer.userId))
      ) {
        throw unauthorized();
      }
      return bearer;
    },

    /** Null once the account is gone. */
    membershipsOf: memberships.get,

    async admit(
      userId: string,
      congressId: string,
      access: 'member' | 'organizer' = 'member',
    ) {
      let outcome = await check(userId, congressId, access);
      if (outcome instanceof Refusal) {
        // Another process may have issued the ticket a moment ago.
        memberships.forget(userId);
        outcome = await check(userId, congressId, access);
      }
      if (outcome instanceof Refusal) {
        throw outcome;
      }
      return outcome;
    },
  };
}
