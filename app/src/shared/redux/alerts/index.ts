import type { Extension } from '../types';

export interface AlertsServices {}

export const alertsReducers = {};

/** The slices that redux-persist keeps. */
export const alertsPersisted: (keyof typeof alertsReducers)[] = [];

export const alertsExtension: Extension = {};
