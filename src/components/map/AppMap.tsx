import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ColorSchemeContext, usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MapViewProps } from '@/services/Maps';

type AppMapProps = PropsWithChildren<Pick<MapViewProps, 'ref' | 'initialRegion' | 'markers' | 'onPress'>>;

/** The map with the app's colors and tile server. `children` float above it. Requires `maps.isAvailable`. */
export function AppMap({ children, ...mapProps }: AppMapProps): ReactNode {
  const { maps, files } = useServices();
  const { t } = useLocale();
  const palette = usePalette();
  const colorScheme = use(ColorSchemeContext);
  const isOffline = !useIsOnline();
  const urlTemplate = useStoreValue((data) => data.settings.tileUrlTemplate);
  const tileSource = urlTemplate === null ? null : { urlTemplate, cachePath: files.getTileCachePath(), isOffline };

  return (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          shape="bar"
          icon={WifiOff}
          title={t('map.offline.title')}
          message={t(tileSource ? 'map.offline.tileServer' : 'map.offline.defaultMap')}
        />
      )}
      <View style={[styles.container, { backgroundColor: palette.fill, borderColor: palette.border }]}>
        <maps.MapView {...mapProps} markerColor={palette.accent} colorScheme={colorScheme} tileSource={tileSource} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1, overflow: 'hidden' },
});
