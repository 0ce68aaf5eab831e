import type { Connectivity } from './types';

const EVENTS = ['online', 'offline'];

export const connectivity: Connectivity = {
  defaultServerUrl: window.location.origin,
  watch(onChange) {
    EVENTS.forEach(event => window.addEventListener(event, onChange));
    return () =>
      EVENTS.forEach(event => window.removeEventListener(event, onChange));
  },
};
