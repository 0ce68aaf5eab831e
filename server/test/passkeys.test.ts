import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@congress/core/time/zone';
import { softAuthenticator } from './support/authenticator';
import { apiClient } from './support/client';
import { startTestServer } from './support/testServer';

const HOST = 'congress.example.org';
const FINGERPRINT = Array(32).fill('ab').join(':');
const server = await startTestServer({
  env: {
    PUBLIC_URL: `https://${HOST}`,
    APPLE_APP_IDS: 'TEAMID1234.org.example.app',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});
const unconfigured = await startTestServer();
after(() => Promise.all([server.close(), unconfigured.close()]));

const REFUSED = { code: 'passkey_refused' };
const newDevice = (origin = `https://${HOST}`) =>
  softAuthenticator(HOST, origin);
const challenge = () => server.anonymous.call('startPasskeySignIn');
const signIn = (body: unknown) =>
  server.anonymous.call('signInWithPasskey', { body });

async function userWithPasskey(email: string, device = newDevice()) {
  const user = await server.user(email);
  await user.call('addPasskey', {
    body: device.create(await user.call('startPasskey')),
  });
  return { user, device };
}

test('a passkey signs its owner in until it is removed', async () => {
  const { user, device } = await userWithPasskey('ada@example.org');
  const { accessToken } = await signIn(device.get(await challenge()));
  const profile = await apiClient(server.url, accessToken).call('getProfile');
  assert.equal(profile.id, user.id);

  const { passkeys } = await user.call('listPasskeys');
  assert.equal(passkeys.length, 1);
  assert.ok(passkeys[0]!.lastUsedAt);
  const params = { passkeyId: passkeys[0]!.id };
  const other = await server.user('other@example.org');
  await other.call('removePasskey', { params });
  await signIn(device.get(await challenge()));

  await user.call('removePasskey', { params });
  await assert.rejects(signIn(device.get(await challenge())), {
    code: 'passkey_unknown',
  });
});

test("the Android app's origin follows from its certificate", async () => {
  const hash = Buffer.alloc(32, 0xab).toString('base64url');
  const { device } = await userWithPasskey(
    'android@example.org',
    newDevice(`android:apk-key-hash:${hash}`),
  );
  assert.ok(await signIn(device.get(await challenge())));
  const origin = `android:apk-key-hash:${Buffer.alloc(32).toString('base64url')}`;
  await assert.rejects(
    signIn(device.get(await challenge(), { origin })),
    REFUSED,
  );
});

test('a signed challenge works once, even when sent twice at a time', async () => {
  const { device } = await userWithPasskey('once@example.org');
  const signed = device.get(await challenge());
  const outcomes = await Promise.allSettled([signIn(signed), signIn(signed)]);
  assert.deepEqual(outcomes.map(outcome => outcome.status).sort(), [
    'fulfilled',
    'rejected',
  ]);
});

test('sign-in refuses another site, key or challenge, and an unverified user', async () => {
  const { user, device } = await userWithPasskey('strict@example.org');
  const { id } = device.get(await challenge());
  for (const body of [
    device.get(await challenge(), { origin: 'https://other.example.org' }),
    device.get(await challenge(), { verified: false }),
    device.get({ challenge: 'bWFkZSB1cA' }),
    device.get(await user.call('startPasskey')),
    { ...newDevice().get(await challenge()), id },
    {
      id,
      response: { clientDataJSON: 'x', authenticatorData: 'x', signature: 'x' },
    },
  ]) {
    await assert.rejects(signIn(body), REFUSED);
  }
  const late = device.get(await challenge());
  server.advanceClock(5 * MINUTE);
  await assert.rejects(signIn(late), REFUSED);
});

test("registration refuses another user's challenge or passkey, and attestations", async () => {
  const { user: owner, device } = await userWithPasskey('owner@example.org');
  const user = await server.user('second@example.org');
  const add = (body: unknown) => user.call('addPasskey', { body });
  const options = () => user.call('startPasskey');

  const ownersOptions = await owner.call('startPasskey');
  assert.equal(ownersOptions.excludeCredentials.length, 1);
  await assert.rejects(add(newDevice().create(ownersOptions)), REFUSED);
  await assert.rejects(add(device.create(await options())), /already/);
  await assert.rejects(
    add(newDevice().create(await options(), { format: 'android-key' })),
    /none was asked for/,
  );
  assert.deepEqual(await user.call('listPasskeys'), { passkeys: [] });
});

test('an account holds at most 20 passkeys', async () => {
  for (let count = 0; count < 20; count++) {
    await userWithPasskey('many@example.org');
  }
  await assert.rejects(userWithPasskey('many@example.org'), {
    code: 'too_many_passkeys',
  });
});

test("the phones' association files come from the settings", async () => {
  const read = async (name: string): Promise<any> => {
    const response = await fetch(`${server.url}/.well-known/${name}`);
    assert.match(response.headers.get('content-type')!, /^application\/json/);
    const absent = await fetch(`${unconfigured.url}/.well-known/${name}`);
    assert.equal(absent.status, 404);
    return response.json();
  };
  assert.deepEqual(await read('apple-app-site-association'), {
    webcredentials: { apps: ['TEAMID1234.org.example.app'] },
  });
  const [{ relation, target }] = await read('assetlinks.json');
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'org.conferencecongress.app',
    sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
  });
});

test('without PUBLIC_URL, passkeys work at localhost alone', async () => {
  await assert.rejects(unconfigured.anonymous.call('startPasskeySignIn'), {
    code: 'passkeys_unavailable',
  });
  const local = apiClient(`http://localhost:${unconfigured.port}`);
  assert.equal((await local.call('startPasskeySignIn')).rpId, 'localhost');
});
