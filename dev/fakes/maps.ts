import type { Maps } from '@/services/Maps';

export type FakeMaps = Maps;

export function createFakeMaps(): FakeMaps {
  return {};
}
