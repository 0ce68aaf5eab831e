import { createReducer } from '@reduxjs/toolkit';
import { socketEventReceived } from '../events';

/** Rises whenever connections or blocks may have changed. They aren't stored on the device. */
export const contactsVersionReducer = createReducer(0, builder =>
  builder.addCase(socketEventReceived, (version, { payload: { type } }) =>
    type === 'contacts.changed' || type === 'ready' ? version + 1 : version,
  ),
);
