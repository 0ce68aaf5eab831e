import { useEffect, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { OpenSettings, QrCameraProps } from './types';

export const openSettings: OpenSettings = () => Linking.openSettings();

export function QrCamera({ onCode, onFault }: QrCameraProps) {
  const device = useCameraDevice('back');
  const [allowed, setAllowed] = useState(false);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes =>
      codes.forEach(({ value }) => value && onCode(value)),
  });
  useEffect(() => {
    Camera.requestCameraPermission().then(
      answer => (answer === 'granted' ? setAllowed(true) : onFault('denied')),
      () => onFault('denied'),
    );
  }, [onFault]);
  useEffect(() => {
    if (allowed && !device) {
      onFault('missing');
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
