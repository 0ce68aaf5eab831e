import type { Refusals, Routes } from './route';

export const peopleRoutes = {} as const satisfies Routes;

export const peopleRefusals = {} as const satisfies Refusals;
