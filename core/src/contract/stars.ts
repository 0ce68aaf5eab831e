import type { Refusals, Routes } from './route';

export const starRoutes = {} as const satisfies Routes;

export const starRefusals = {} as const satisfies Refusals;
