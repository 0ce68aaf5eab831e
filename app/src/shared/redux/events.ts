import { createAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '@congress/core/contract/events';

/** Every stored congress is in memory, after a start or a sign-in. */
export const storedDataLoaded = createAction('app/storedDataLoaded');
export const foregrounded = createAction('app/foregrounded');
/** A sign-out, or another user's sign-in. Every slice returns to its initial state. */
export const userCleared = createAction('app/userCleared');
export const socketEventReceived = createAction<ServerEvent>('socket/event');
/** A tap on this device, before it is saved. */
export const starTapped = createAction<{
  congressId: string;
  id: string;
  starred: boolean;
}>('stars/tapped');
