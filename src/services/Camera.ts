import type { ComponentType } from 'react';

import type { CodeInput } from '@/store/schemas/bookmarkCode';

/** After `denied`, the OS prompts again. `blocked` can be changed only in the settings of the OS. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type CameraViewProps = {
  isTorchOn: boolean;
  /** Called for every frame that contains a code. On iOS, once for each code in the frame. */
  onCodeDetected: (code: CodeInput) => void;
  /** The device has no rear camera, or it could not be started. */
  onUnavailable: () => void;
};

export type Camera = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. Requires the permission. The camera runs for as long as the view is mounted. */
  CameraView: ComponentType<CameraViewProps>;
};
