import type { Refusals, Routes } from './route';

export const consoleRoutes = {} as const satisfies Routes;

export const consoleRefusals = {} as const satisfies Refusals;
