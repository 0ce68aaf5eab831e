import type { Refusals, Routes } from './route';

export const meetingRoutes = {} as const satisfies Routes;

export const meetingRefusals = {} as const satisfies Refusals;
