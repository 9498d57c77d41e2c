import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLifecycleState } from '@/hooks/useLifecycleState';
import type { CameraPermission } from '@/services/Camera';

type CameraPermissionState = {
  /** null until the OS has answered. */
  permission: CameraPermission | null;
  requestPermission: () => void;
};

/** Prompts on first use, and reads the permission again when the app returns to the foreground. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const lifecycleState = useLifecycleState();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const requestPermission = useCallback(() => void camera.requestPermission().then(setPermission), [camera]);

  useEffect(() => {
    if (lifecycleState === 'active') void camera.getPermission().then(setPermission);
  }, [camera, lifecycleState]);

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  return { permission, requestPermission };
}
