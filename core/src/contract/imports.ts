import type { Refusals, Routes } from './route';

export const importRoutes = {} as const satisfies Routes;

export const importRefusals = {} as const satisfies Refusals;
