import { useSelector } from '@legendapp/state/react';
import { createContext } from 'react';

import type { Store } from '@/store/createStore';
import type { AppData } from '@/store/schemas/appData';

import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Re-renders when the identity of the selected value changes. Derive lists from it with `useMemo`. */
export function useStoreValue<Value>(selectValue: (data: AppData) => Value): Value {
  const { data$ } = useStore();
  return useSelector(() => selectValue(data$.get()));
}
