import { type ReactNode, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { Camera, CameraPermission, CameraViewProps } from '@/services/Camera';
import type { CodeInput } from '@/store/schemas/bookmarkCode';
import { createEmitter } from '@/utils/emitter';

import { FakeCameraImage } from './FakeCameraImage';

export type FakeCamera = Camera & {
  permission: CameraPermission;
  /** The answer to the permission prompt. With `pending`, the prompt stays open. */
  promptResult: Exclude<CameraPermission, 'undetermined'> | 'pending';
  promptCount: number;
  isAvailable: boolean;
  isRunning: boolean;
  isTorchOn: boolean;
  /** Emits one frame that contains `codes`. A label that stays in view is a sequence of such frames. */
  emitFrame: (codes: CodeInput[]) => void;
};

export function createFakeCamera(): FakeCamera {
  const frames = createEmitter<CodeInput[]>();
  let labelValue = 'BOILER-2';

  function FakeCameraView({ isTorchOn, onCodeDetected, onUnavailable }: CameraViewProps): ReactNode {
    const value = useSyncExternalStore(frames.subscribe, () => labelValue);
    const reportUnavailable = useEffectEvent(onUnavailable);
    const reportCodes = useEffectEvent((codes: CodeInput[]) => {
      for (const code of codes) onCodeDetected(code);
    });

    useEffect(() => {
      if (!camera.isAvailable || camera.permission !== 'granted') return reportUnavailable();

      Object.assign(camera, { isRunning: true, isTorchOn });
      const unsubscribe = frames.subscribe((codes) => reportCodes(codes));
      return () => {
        Object.assign(camera, { isRunning: false, isTorchOn: false });
        unsubscribe();
      };
    }, [isTorchOn]);

    return <FakeCameraImage labelValue={value} isTorchOn={isTorchOn} />;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    isAvailable: true,
    isRunning: false,
    isTorchOn: false,
    CameraView: FakeCameraView,
    getPermission: async () => camera.permission,
    requestPermission: async () => {
      if (camera.permission === 'granted' || camera.permission === 'blocked') return camera.permission;
      camera.promptCount += 1;
      if (camera.promptResult === 'pending') return new Promise(() => {});
      camera.permission = camera.promptResult;
      return camera.permission;
    },
    emitFrame: (codes) => {
      labelValue = codes[0]?.value ?? labelValue;
      frames.emit(codes);
    },
  };
  return camera;
}
