import type { Refusals, Routes } from './route';

export const erasureRoutes = {} as const satisfies Routes;

export const erasureRefusals = {} as const satisfies Refusals;
