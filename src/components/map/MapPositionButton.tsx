import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import type { MapPosition } from '@/services/Maps';

import { MapPositionPicker } from './MapPositionPicker';

type MapPositionButtonProps = { position: MapPosition | null; onChange: (position: MapPosition) => void };

/** Renders nothing in a build without a map. */
export function MapPositionButton({ position, onChange }: MapPositionButtonProps): ReactNode {
  const { maps } = useServices();
  const { openOverlay } = useOverlays();
  const { t } = useLocale();
  if (!maps.isAvailable) return null;

  function choosePosition(): void {
    openOverlay({
      presentation: 'fullSheet',
      title: t('map.position.choose'),
      subtitle: t('map.position.instruction'),
      renderContent: (closeOverlay) => (
        <MapPositionPicker
          initialPosition={position}
          onConfirm={(newPosition) => {
            closeOverlay();
            onChange(newPosition);
          }}
        />
      ),
    });
  }

  return (
    <Button
      label={t('map.position.choose')}
      icon={MapPin}
      variant="secondary"
      size="compact"
      onPress={choosePosition}
    />
  );
}
