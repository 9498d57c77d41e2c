import type { Store } from './createStore';
import type { Settings } from './schemas/settings';

export function updateSettings(store: Store, changes: Partial<Settings>): void {
  store.updateData(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
