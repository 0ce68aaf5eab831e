import { useEffect, useEffectEvent, useRef } from 'react';
import jsQR from 'jsqr';
import type { OpenSettings, QrCameraProps } from './types';

const LOOK_EVERY_MS = 200;
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export const openSettings: OpenSettings = null;

function readCode(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  const { videoWidth: width, videoHeight: height } = video;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || width === 0) {
    return null;
  }
  Object.assign(canvas, { width, height });
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height);
}

// Async, because a page without HTTPS has no `mediaDevices` at all.
const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });

export function QrCamera({ onCode, onFault }: QrCameraProps) {
  const ref = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  useEffect(() => {
    const video = ref.current!;
    const canvas = document.createElement('canvas');
    const camera = openCamera().then(
      stream => (video.srcObject = stream),
      (error: Error) => {
        onFault(error.name === 'NotAllowedError' ? 'denied' : 'missing');
        return null;
      },
    );
    const timer = setInterval(() => {
      const code = readCode(video, canvas);
      if (code?.data) {
        found(code.data);
      }
    }, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      camera.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, [onFault]);
  return (
    <video ref={ref} autoPlay muted playsInline aria-hidden style={FILL} />
  );
}
