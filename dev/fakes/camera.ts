import type { Camera } from '@/services/Camera';

export type FakeCamera = Camera;

export function createFakeCamera(): FakeCamera {
  return {};
}
