import type { Refusals, Routes } from './route';

export const chatRoutes = {} as const satisfies Routes;

export const chatRefusals = {} as const satisfies Refusals;
