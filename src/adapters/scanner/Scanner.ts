import type {ComponentType} from 'react';

export interface CameraViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(code: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
  isTorchOn: boolean;
}

export interface Scanner {
  /** Prompts if necessary, and resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Render it only once the permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
