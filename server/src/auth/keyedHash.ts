import { createHmac } from 'node:crypto';
import type { Context } from '../context';

/** Stands in for a code, token or address in the database. */
export const keyedHash = ({ secret }: Context, ...values: string[]) =>
  createHmac('sha256', secret)
    .update(JSON.stringify(values))
    .digest('base64url');
