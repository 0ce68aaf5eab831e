import type { AlertsServices } from '../../src/shared/redux/alerts';

export const createAlertsDevice = (_now: () => number) =>
  ({}) satisfies AlertsServices;
