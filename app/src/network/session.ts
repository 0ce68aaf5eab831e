import { jwtDecode } from 'jwt-decode';
import type { Tokens } from '@congress/core/contract/accounts';
import { SECOND } from '@congress/core/time/zone';
import type { Lock } from '../shared/services/lock/types';
import type { SecureStore } from '../shared/services/secureStore/types';
import { Refused, Unreachable } from './errors';
import type { ServerClock } from './serverClock';

interface SessionOptions {
  secureStore: SecureStore;
  lock: Lock;
  clock: ServerClock;
  trade(refreshToken: string): Promise<Tokens>;
  /** The API refused the refresh token, or another tab signed out. */
  onEnded(): void;
}

export type Session = ReturnType<typeof createSession>;

const RENEW_BEFORE = 30 * SECOND;

const claimsOf = (accessToken: string) =>
  jwtDecode<{ sub: string; exp: number }>(accessToken);

export const userIdOf = (tokens: Tokens) => claimsOf(tokens.accessToken).sub;

const signedOut = () => new Refused('unauthorized', 401);

/** Holds the access token in memory, and the refresh token in the secure store. */
export function createSession(options: SessionOptions) {
  const { secureStore, lock, clock } = options;
  let userId: string | null = null;
  let access: { token: string; expiresAt: number } | null = null;
  let renewing: Promise<string> | null = null;

  function forget() {
    userId = null;
    access = null;
  }

  function keep(token: string) {
    access = { token, expiresAt: claimsOf(token).exp * SECOND };
  }

  function abandon(): never {
    forget();
    options.onEnded();
    throw signedOut();
  }

  async function renew() {
    const saved = await secureStore.read().catch(() => {
      throw new Unreachable('The keystore is locked.');
    });
    if (!userId) {
      throw signedOut();
    }
    if (saved?.userId === userId) {
      try {
        const { accessToken, refreshToken } = await options.trade(
          saved.refreshToken,
        );
        // If this fails the old token stays, and it works until its successor is used.
        await secureStore.write({ ...saved, refreshToken }).catch(() => {});
        keep(accessToken);
        return accessToken;
      } catch (error) {
        if (!(error instanceof Refused && error.code === 'refresh_refused')) {
          throw new Unreachable();
        }
        await secureStore.clear().catch(() => {});
      }
    }
    return abandon();
  }

  return {
    userId: () => userId,
    resume(id: string) {
      userId = id;
    },
    begin: (tokens: Tokens) =>
      lock('tokens', async () => {
        const id = userIdOf(tokens);
        await secureStore.write({
          userId: id,
          refreshToken: tokens.refreshToken,
        });
        userId = id;
        keep(tokens.accessToken);
      }),
    /** Ends the session if the secure store no longer holds this user's sign-in. */
    async confirm() {
      const expected = userId;
      const saved = await secureStore.read().catch(() => undefined);
      if (
        saved !== undefined &&
        saved?.userId !== expected &&
        userId === expected
      ) {
        abandon();
      }
    },
    /** Answers the refresh token, for revoking. */
    end: () =>
      lock('tokens', async () => {
        const saved = await secureStore.read().catch(() => null);
        await secureStore.clear().catch(() => {});
        forget();
        return saved?.refreshToken;
      }),
    /** A token that should work. Pass one that the server has just turned down to get another. */
    async accessToken(rejected?: string) {
      if (
        access &&
        access.token !== rejected &&
        access.expiresAt > clock.now() + RENEW_BEFORE
      ) {
        return access.token;
      }
      renewing ??= lock('tokens', renew).finally(() => {
        renewing = null;
      });
      return renewing;
    },
  };
}
