import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';

/** The host that passkeys are bound to, and the apps that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** It comes from the settings: a host named by the request could be a phishing site's. */
export function relyingPartyFor(
  { PUBLIC_URL, ANDROID_CERT_SHA256 }: Settings,
  request: FastifyRequest,
): RelyingParty {
  if (PUBLIC_URL) {
    const { hostname, origin } = new URL(PUBLIC_URL);
    return {
      id: hostname,
      origins: [
        origin,
        // The iOS app's origin has no port.
        `https://${hostname}`,
        ...ANDROID_CERT_SHA256.map(androidOrigin),
      ],
    };
  }
  if (request.hostname !== 'localhost') {
    throw new Refusal(
      'passkeys_unavailable',
      'Without the setting PUBLIC_URL, passkeys work only at localhost.',
    );
  }
  return {
    id: 'localhost',
    origins: [new URL(`http://localhost:${request.socket.localPort}`).origin],
  };
}

/** The phones read these before they let an app use this host's passkeys. */
export function serveAppAssociations(
  fastify: FastifyInstance,
  { APPLE_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings,
) {
  const serve = (name: string, content: object) =>
    fastify.get(`/.well-known/${name}`, async () => content);
  if (APPLE_APP_IDS.length > 0) {
    serve('apple-app-site-association', {
      webcredentials: { apps: APPLE_APP_IDS },
    });
  }
  if (ANDROID_CERT_SHA256.length > 0) {
    serve('assetlinks.json', [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(fingerprint =>
            fingerprint.toUpperCase(),
          ),
        },
      },
    ]);
  }
}
