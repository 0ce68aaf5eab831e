import type { Role } from '@congress/core/people';
import { accountFor, updateProfile } from '../../src/accounts/users';
import { issueTokens } from '../../src/auth/tokens';
import { openContext } from '../../src/context';
import { startServer } from '../../src/http/server';
import { readSettings } from '../../src/settings';
import { issueTickets } from '../../src/tickets/tickets';
import { apiClient } from './client';
import { scratchDatabase, scratchFolder } from './scratch';

export interface TestServerOptions {
  env?: Record<string, string>;
  webRoot?: string;
  /** What the server's clock shows at the start. It runs on from there. */
  now?: number | string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['user']>>;

/** The real server on a free port, with an empty database. Only its clock is ours. */
export async function startTestServer({
  env,
  webRoot,
  now,
}: TestServerOptions = {}) {
  const database = await scratchDatabase();
  const settings = readSettings(scratchFolder(), { ...database.env, ...env });
  const printed: string[] = [];
  let skew = now === undefined ? 0 : new Date(now).getTime() - Date.now();
  const context = await openContext(settings, {
    now: () => Date.now() + skew,
    print: line => printed.push(line),
  });
  let server = await startServer(context, { port: 0, webRoot });
  const { port } = server;
  const url = `http://127.0.0.1:${port}`;

  /** A signed-in user with a finished profile. */
  async function user(
    email: string,
    profile: Parameters<typeof updateProfile>[2] = {},
  ) {
    const { id, tokens } = await context.write(async transaction => {
      const userId = await accountFor(transaction, email);
      await updateProfile(transaction, userId, {
        name: email.split('@')[0],
        visible: true,
        ...profile,
      });
      return {
        id: userId,
        tokens: await issueTokens(context, transaction, userId),
      };
    });
    return { id, email, ...tokens, ...apiClient(url, tokens.accessToken) };
  }

  const ticket = (congressId: string, email: string, role?: Role) =>
    context.write(transaction =>
      issueTickets(transaction, {
        congressId,
        emails: [email],
        role,
        notify: false,
      }),
    );

  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.close().then(context.close));

  return {
    url,
    port,
    context,
    printed,
    /** The settings that point a command at this server's database. */
    env: database.env,
    anonymous: apiClient(url),
    user,
    ticket,
    async member(
      congressId: string,
      email: string,
      role?: Role,
      profile?: Parameters<typeof user>[1],
    ) {
      await ticket(congressId, email, role);
      return user(email, profile);
    },
    lastCodeFor: (email: string) =>
      printed
        .findLast(line => line.includes(`code for ${email}:`))
        ?.match(/\d{8}$/)?.[0],
    advanceClock(milliseconds: number) {
      skew += milliseconds;
    },
    async restart() {
      await server.close();
      server = await startServer(context, { port, webRoot });
    },
    /** Leaves the database to other processes. `close` drops it. */
    stop,
    close: () => stop().then(database.drop),
  };
}
