import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) =>
  createHash('sha256').update(data).digest();
const encode = (data: Uint8Array) => Buffer.from(data).toString('base64url');

const FLAGS = { present: 0x01, verified: 0x04, hasKey: 0x40 };

/** A device that holds one passkey. Like the phones' own, it keeps no counter. */
export function softAuthenticator(rpId: string, ownOrigin: string) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(32);
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (flags: number) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create(
      { challenge }: { challenge: string },
      { origin = ownOrigin, format = 'none' } = {},
    ) {
      const { x, y } = keys.publicKey.export({ format: 'jwk' });
      const coseKey = new Map<number, any>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const authData = Buffer.concat([
        header(FLAGS.present + FLAGS.verified + FLAGS.hasKey),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map<string, any>([
        ['fmt', format],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      return {
        id: encode(id),
        response: {
          clientDataJSON: encode(
            clientData('webauthn.create', challenge, origin),
          ),
          attestationObject: encode(isoCBOR.encode(attestation)),
        },
      };
    },
    get(
      { challenge }: { challenge: string },
      { origin = ownOrigin, verified = true } = {},
    ) {
      const client = clientData('webauthn.get', challenge, origin);
      const data = header(FLAGS.present + (verified ? FLAGS.verified : 0));
      const signed = Buffer.concat([data, sha256(client)]);
      return {
        id: encode(id),
        response: {
          clientDataJSON: encode(client),
          authenticatorData: encode(data),
          signature: encode(sign('sha256', signed, keys.privateKey)),
        },
      };
    },
  };
}
