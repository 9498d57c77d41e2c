import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useSortedBookmarks } from '@/hooks/bookmarks/useSortedBookmarks';
import { getPinnedBookmarks, type LayoutPin } from '@/layouts/pins';
import { findRecord } from '@/utils/records';

import { LayoutCanvas } from './LayoutCanvas';

const DRAFT_PIN_ID = 'draft';

type PinPositionPickerProps = { initialPin: LayoutPin; onConfirm: (pin: LayoutPin) => void };

/** Moves one pin to each tap. The stored pins of the layout are shown for orientation. */
export function PinPositionPicker({ initialPin, onConfirm }: PinPositionPickerProps): ReactNode {
  const { layoutId } = initialPin;
  const { t } = useLocale();
  const layout = useStoreValue((data) => findRecord(data.layouts, layoutId));
  const bookmarks = useSortedBookmarks();
  const [pin, setPin] = useState(initialPin);
  const pins = useMemo(
    () => [...getPinnedBookmarks(bookmarks, layoutId), { ...pin, id: DRAFT_PIN_ID, title: t('layouts.field.pin') }],
    [bookmarks, layoutId, pin, t],
  );
  if (!layout) return null;

  return (
    <>
      <LayoutCanvas
        layout={layout}
        pins={pins}
        selectedPinId={DRAFT_PIN_ID}
        onImageTap={(position) => setPin({ layoutId, ...position })}
      />
      <Footer>
        <Button label={t('map.position.confirm')} onPress={() => onConfirm(pin)} />
      </Footer>
    </>
  );
}
