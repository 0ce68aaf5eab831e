import type { Refusals, Routes } from './route';

export const assistantRoutes = {} as const satisfies Routes;

export const assistantRefusals = {} as const satisfies Refusals;
