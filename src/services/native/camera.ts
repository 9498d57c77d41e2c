import type { Camera } from '../Camera';

export function createNativeCamera(): Camera {
  return {};
}
