import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useMemo, useRef, useState } from 'react';

import { FloatingToolbar } from '@/components/ui/FloatingToolbar';
import { IconButton } from '@/components/ui/IconButton';
import { opacity } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useBookmarkPicker } from '@/hooks/bookmarks/useBookmarkPicker';
import { usePinChooser } from '@/hooks/layouts/usePinChooser';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { fitRegion } from '@/map/fitRegion';
import { createMapPins, type LocatedBookmark, type MapPin } from '@/map/positions';
import type { MapMarker, MapViewHandle } from '@/services/Maps';
import { findRecord } from '@/utils/records';

import { AppMap } from './AppMap';
import { MapCallout } from './MapCallout';

export function BookmarkMap({ bookmarks }: { bookmarks: LocatedBookmark[] }): ReactNode {
  const { openBookmark } = useOpenScreen();
  const { t } = useLocale();
  const showBookmarkPicker = useBookmarkPicker();
  const showChooser = usePinChooser(openBookmark);
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedBookmarkId, setSelectedBookmarkId] = useState<string | null>(null);
  const selectedBookmark = findRecord(bookmarks, selectedBookmarkId);
  const pins = useMemo(() => createMapPins(bookmarks), [bookmarks]);
  const region = useMemo(() => fitRegion(bookmarks), [bookmarks]);

  function createMarker(pin: MapPin): MapMarker {
    const [firstBookmark] = pin.bookmarks;
    const isShared = pin.bookmarks.length > 1;
    return {
      id: pin.id,
      position: pin.position,
      label: isShared ? t('layouts.cluster', { count: pin.bookmarks.length }) : firstBookmark.title,
      opacity: selectedBookmark && !pin.bookmarks.includes(selectedBookmark) ? opacity.disabled : 1,
      onPress: () => {
        setSelectedBookmarkId(isShared ? null : firstBookmark.id);
        if (isShared) showChooser(pin.bookmarks);
      },
    };
  }

  return (
    <AppMap
      ref={mapRef}
      initialRegion={region}
      markers={pins.map(createMarker)}
      onPress={() => setSelectedBookmarkId(null)}
    >
      {/* The bottom left corner shows the map provider's attribution, which must stay visible. */}
      <FloatingToolbar corner="topRight">
        <IconButton
          icon={List}
          label={t('map.listPins')}
          onPress={() => showBookmarkPicker({ title: t('map.listPins'), bookmarks, onSelect: openBookmark })}
        />
        <IconButton
          icon={Maximize}
          label={t('map.showAllPins')}
          onPress={() => region && mapRef.current?.showRegion(region)}
        />
      </FloatingToolbar>
      {selectedBookmark && <MapCallout bookmark={selectedBookmark} onPress={() => openBookmark(selectedBookmark)} />}
    </AppMap>
  );
}
