import type { AlertsServices } from '../../src/shared/redux/alerts';
import { memoryFiles } from './memoryFiles';
import { memoryNotifications } from './memoryNotifications';

export const createAlertsDevice = (_now: () => number) =>
  ({
    notifications: memoryNotifications(),
    files: memoryFiles(),
  }) satisfies AlertsServices;
