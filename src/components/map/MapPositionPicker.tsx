import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { fitRegion } from '@/map/fitRegion';
import { formatPosition, isLocated, roundPosition } from '@/map/positions';
import type { MapPosition } from '@/services/Maps';

import { AppMap } from './AppMap';

type MapPositionPickerProps = { initialPosition: MapPosition | null; onConfirm: (position: MapPosition) => void };

/** Without `initialPosition`, the map starts where the other bookmarks are. */
export function MapPositionPicker({ initialPosition, onConfirm }: MapPositionPickerProps): ReactNode {
  const { t } = useLocale();
  const bookmarks = useStoreValue((data) => data.bookmarks);
  const [position, setPosition] = useState(initialPosition);
  const label = position ? formatPosition(position) : t('map.position.none');

  return (
    <>
      <AppMap
        initialRegion={fitRegion(initialPosition ? [initialPosition] : bookmarks.filter(isLocated))}
        markers={position ? [{ id: 'draft', position, label }] : []}
        onPress={(pressedPosition) => setPosition(roundPosition(pressedPosition))}
      />
      <Footer>
        <AppText variant={position ? 'monoCaption' : 'caption'} color="textMuted" style={styles.position}>
          {label}
        </AppText>
        <Button
          label={t('map.position.confirm')}
          isDisabled={!position}
          onPress={() => position && onConfirm(position)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  position: { textAlign: 'center' },
});
