import { useNavigation } from '@react-navigation/native';

import { useStoreValue } from '@/contexts/StoreContext';
import { useTrySave } from '@/hooks/useTrySave';
import { getSelectedLayout } from '@/store/layouts';
import type { Layout } from '@/store/schemas/layout';
import { updateViewState } from '@/store/viewState';

type LayoutSelection = {
  /** The layout that Home shows, or undefined if there are no layouts. */
  layout: Layout | undefined;
  selectLayout: (layoutId: string) => void;
  /** Selects the layout and opens it in the Layout Editor. */
  editLayout: (layoutId: string) => void;
};

export function useSelectedLayout(): LayoutSelection {
  const navigation = useNavigation();
  const layout = useStoreValue(getSelectedLayout);
  const trySave = useTrySave();

  function selectLayout(selectedLayoutId: string): void {
    void trySave((store) => updateViewState(store, { selectedLayoutId }));
  }

  function editLayout(layoutId: string): void {
    selectLayout(layoutId);
    navigation.navigate('LayoutEditor', { layoutId });
  }

  return { layout, selectLayout, editLayout };
}
