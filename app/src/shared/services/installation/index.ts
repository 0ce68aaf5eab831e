import type { Installation } from './types';

export const installation: Installation = {
  worksOffline: true,
  keepData() {},
  isUpdateWaiting: () => false,
  onUpdateWaiting: () => () => {},
  applyUpdate() {},
};
