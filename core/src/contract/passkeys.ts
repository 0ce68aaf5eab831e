import type { Refusals, Routes } from './route';

export const passkeyRoutes = {} as const satisfies Routes;

export const passkeyRefusals = {} as const satisfies Refusals;
