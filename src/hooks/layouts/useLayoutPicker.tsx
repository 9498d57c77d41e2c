import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/OptionList';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { getPinnedBookmarks } from '@/layouts/pins';

import { useLayoutActions } from './useLayoutActions';

type LayoutPickerOptions = {
  selectedLayoutId?: string;
  onSelect: (layoutId: string) => void;
  onImport: (layoutId: string) => void;
};

/** Returns `showLayoutPicker`, which offers the layouts and an import. Without layouts, it starts the import. */
export function useLayoutPicker(): (options: LayoutPickerOptions) => void {
  const store = useStore();
  const { openOverlay } = useOverlays();
  const { importLayout } = useLayoutActions();
  const { t } = useLocale();

  return ({ selectedLayoutId, onSelect, onImport }) => {
    const { layouts, bookmarks } = store.getData();
    if (layouts.length === 0) {
      importLayout(onImport);
      return;
    }
    const options = layouts.map(({ id, name }) => ({
      value: id,
      label: name,
      description: t('layouts.pinCount', { count: getPinnedBookmarks(bookmarks, id).length }),
      leading: <Tile icon={Layers} />,
    }));

    openOverlay({
      presentation: 'sheet',
      title: t('layouts.choose'),
      renderContent: (closeOverlay) => (
        <>
          <OptionList options={options} selectedValue={selectedLayoutId} onSelect={onSelect} onClose={closeOverlay} />
          <Button
            label={t('layouts.add')}
            icon={Plus}
            variant="secondary"
            onPress={() => {
              closeOverlay();
              importLayout(onImport);
            }}
          />
        </>
      ),
    });
  };
}
