import { useStoreValue } from '@/contexts/StoreContext';
import { findRecord } from '@/utils/records';

/** Empty if the system has been deleted. */
export function useSystemName(systemId: string): string {
  return useStoreValue((data) => findRecord(data.systems, systemId)?.name ?? '');
}
