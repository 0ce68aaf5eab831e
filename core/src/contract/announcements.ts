import type { Refusals, Routes } from './route';

export const announcementRoutes = {} as const satisfies Routes;

export const announcementRefusals = {} as const satisfies Refusals;
