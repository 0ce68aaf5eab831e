import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  openSettings as openSystemSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { OpenSettings, QrCameraProps } from './types';

/** Android lists its cameras a moment after the library is first loaded. */
const LISTED_WITHIN_MS = 5000;

export const openSettings: OpenSettings = () => openSystemSettings();

let asking: Promise<PermissionStatus> | null = null;

/** Android's question sends the app to the background and back, which mounts the camera anew. */
const askForCamera = () =>
  (asking ??= request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  ).finally(() => {
    asking = null;
  }));

export function QrCamera({ onCode, onFault }: QrCameraProps) {
  const device = useCameraDevice('back');
  const [allowed, setAllowed] = useState(false);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes =>
      codes.forEach(({ value }) => value && onCode(value)),
  });
  useEffect(() => {
    askForCamera().then(
      answer =>
        answer === RESULTS.GRANTED
          ? setAllowed(true)
          : onFault(answer === RESULTS.UNAVAILABLE ? 'missing' : 'denied'),
      () => onFault('denied'),
    );
  }, [onFault]);
  useEffect(() => {
    if (allowed && !device) {
      const timer = setTimeout(() => onFault('missing'), LISTED_WITHIN_MS);
      return () => clearTimeout(timer);
    }
  }, [allowed, device, onFault]);
  return allowed && device ? (
    <Camera
      isActive
      device={device}
      codeScanner={codeScanner}
      onError={() => onFault('missing')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
