import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { readSettings } from '../src/settings';
import { apiClient } from './support/client';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
after(server.close);
const { call } = server.anonymous;

async function codeFor(email: string) {
  await call('requestCode', { body: { email } });
  return server.lastCodeFor(email.trim().toLowerCase())!;
}
const verify = (email: string, code: string) =>
  call('verifyCode', { body: { email, code } });
const refresh = (refreshToken: string) =>
  call('refreshTokens', { body: { refreshToken } });

test('a code works once, beside a newer one, and claims the tickets of its address', async () => {
  const { congressId } = await seedCongress(server.context);
  await server.ticket(congressId, 'once@example.org');
  const first = await codeFor(' Once@Example.org ');
  await codeFor('once@example.org');
  const { accessToken } = await verify('once@example.org', first);
  const { congresses } = await apiClient(server.url, accessToken).call(
    'listCongresses',
  );
  assert.deepEqual(
    congresses.map(congress => congress.id),
    [congressId],
  );
  await assert.rejects(verify('once@example.org', first), {
    code: 'code_wrong',
  });
});

test("an expired code and another address's code are refused with the cause", async () => {
  const code = await codeFor('late@example.org');
  await assert.rejects(verify('other@example.org', code), {
    code: 'code_wrong',
    message: /wrong/,
  });
  server.advanceClock(10 * MINUTE);
  await assert.rejects(verify('late@example.org', code), {
    code: 'code_expired',
    message: /expired/,
  });
});

test('an address gets 5 codes and 25 wrong tries an hour, also all at once', async () => {
  const email = 'eager@example.org';
  const statuses = async (count: number, name: 'requestCode' | 'verifyCode') =>
    (
      await Promise.all(
        Array.from({ length: count }, () =>
          server.anonymous.send(name, { body: { email, code: '00000000' } }),
        ),
      )
    ).map(reply => reply.status);
  assert.equal(
    (await statuses(12, 'requestCode')).filter(status => status === 200).length,
    5,
  );
  assert.equal(
    (await statuses(40, 'verifyCode')).filter(status => status === 400).length,
    25,
  );
  await assert.rejects(verify(email, server.lastCodeFor(email)!), {
    code: 'too_many_tries',
  });
  server.advanceClock(HOUR);
  assert.ok((await verify(email, await codeFor(email))).accessToken);
});

test('a refresh token works until its successor is used, and none after sign-out', async () => {
  const user = await server.user('rotating@example.org');
  server.advanceClock(15 * MINUTE);
  await assert.rejects(user.call('getProfile'), { status: 401 });
  await refresh(user.refreshToken);
  const second = await refresh(user.refreshToken);
  const third = await refresh(second.refreshToken);
  await assert.rejects(refresh(user.refreshToken), { code: 'refresh_refused' });
  await call('signOut', { body: { refreshToken: third.refreshToken } });
  await assert.rejects(refresh(second.refreshToken), {
    code: 'refresh_refused',
  });
});

test('a profile is stored as typed, and text that no database holds is refused', async () => {
  const user = await server.user('typist@example.org');
  const name = "  O'Brien <b>😀  ";
  assert.equal(
    (await user.call('updateProfile', { body: { name } })).name,
    name,
  );
  for (const bad of ['a\0b', '\ud800', ' ']) {
    await assert.rejects(user.call('updateProfile', { body: { name: bad } }), {
      status: 400,
      message: /^name /,
    });
  }
});

test('a wrong setting is named at the start', () => {
  assert.throws(
    () => readSettings('data', { SMTP_URL: 'mail.example.org' }),
    /SMTP_URL is wrong/,
  );
});
