import type { Extension } from '../types';

export interface SocialServices {}

export const socialReducers = {};

/** The slices that redux-persist keeps. */
export const socialPersisted: (keyof typeof socialReducers)[] = [];

export const socialExtension: Extension = {};
