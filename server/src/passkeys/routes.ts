import type { FastifyRequest } from 'fastify';
import { toIso } from '@congress/core/time/zone';
import type { Feature } from '../http/feature';
import {
  addPasskey,
  creationOptions,
  passkeysOf,
  requestOptions,
  signInWithPasskey,
} from './passkeys';
import { relyingPartyFor, serveAppAssociations } from './relyingParty';

export const passkeyFeature: Feature = ({ context, route, fastify }) => {
  const party = (request: FastifyRequest) =>
    relyingPartyFor(context.settings, request);

  serveAppAssociations(fastify, context.settings);

  route('listPasskeys', async ({ userId }) => ({
    passkeys: (await passkeysOf(context.db, userId)).map(
      ({ id, createdAt, lastUsedAt }) => ({
        id,
        createdAt: toIso(createdAt),
        lastUsedAt: lastUsedAt === null ? null : toIso(lastUsedAt),
      }),
    ),
  }));
  route('startPasskey', async ({ userId, request }) =>
    creationOptions(context, party(request), userId),
  );
  route('addPasskey', async ({ userId, body, request }) =>
    addPasskey(context, party(request), userId, body),
  );
  route('removePasskey', async ({ userId, params }) => {
    await context.write(({ db }) =>
      db
        .deleteFrom('passkeys')
        .where('id', '=', params.passkeyId)
        .where('userId', '=', userId)
        .execute(),
    );
  });
  route('startPasskeySignIn', async ({ request }) =>
    requestOptions(context, party(request)),
  );
  route('signInWithPasskey', async ({ body, request }) =>
    signInWithPasskey(context, party(request), body),
  );
};
