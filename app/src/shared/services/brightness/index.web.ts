import type { Brighten } from './types';

/** A browser can't set the brightness. */
export const brighten: Brighten = async () => () => {};
