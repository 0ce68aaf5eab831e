import { randomInt } from 'node:crypto';

/** Without the characters that people confuse: 0, O, 1 and I. */
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const randomCode = (length: number, alphabet = READABLE) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newQrCode = () => randomCode(10);
