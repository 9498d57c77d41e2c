import { useStoreValue } from '@/contexts/StoreContext';
import { useTrySave } from '@/hooks/useTrySave';
import type { Settings } from '@/store/schemas/settings';
import { updateSettings } from '@/store/settings';

export function useSettings(): { settings: Settings; saveSettings: (changes: Partial<Settings>) => Promise<boolean> } {
  const settings = useStoreValue((data) => data.settings);
  const trySave = useTrySave();

  return { settings, saveSettings: (changes) => trySave((store) => updateSettings(store, changes)) };
}
