import type { Maps } from '../Maps';

export function createNativeMaps(): Maps {
  return {};
}
