import DeviceBrightness from '@adrianso/react-native-device-brightness';
import type { Brighten } from './types';

export const brighten: Brighten = async () => {
  // Android answers -1 for "follow the system", and takes it back.
  const before = await DeviceBrightness.getBrightnessLevel();
  await DeviceBrightness.setBrightnessLevel(1);
  return () => DeviceBrightness.setBrightnessLevel(before);
};
