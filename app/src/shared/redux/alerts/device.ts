import type { AlertsServices } from '.';

export const alertsDevice: AlertsServices = {};
