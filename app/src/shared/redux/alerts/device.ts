import type { AlertsServices } from '.';
import { files } from '../../services/files';
import { notifications } from '../../services/notifications';

export const alertsDevice: AlertsServices = { notifications, files };
