import type { Programme } from './programme';

export const sessionQrPayload = (congressId: string, qrCode: string) =>
  `${congressId}:${qrCode}`;

/** The session whose printed code is exactly `payload`, even a cancelled one; otherwise null. */
export const sessionOfQrPayload = (programme: Programme, payload: string) =>
  [...programme.sessionById.values()].find(
    ({ qrCode }) =>
      sessionQrPayload(programme.venue.congress.id, qrCode) === payload,
  ) ?? null;
