import type { Extension } from '../types';

export const venueReducers = {};

/** The slices that redux-persist keeps. */
export const venuePersisted: (keyof typeof venueReducers)[] = [];

export const venueExtension: Extension = {};
