export type CameraFault = 'denied' | 'missing';

export interface QrCameraProps {
  /** Called for as long as a code is in view. */
  onCode(payload: string): void;
  onFault(fault: CameraFault): void;
}

/** Null where an app can't open them, as in a browser. */
export type OpenSettings = (() => void) | null;
