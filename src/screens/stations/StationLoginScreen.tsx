import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StationLogin } from '@/components/stations/StationLogin';
import { StationOfflineBanner } from '@/components/stations/StationOfflineBanner';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackRouteProps } from '@/navigation/routes';
import { findRecord } from '@/utils/records';

export function StationLoginScreen({ navigation, route }: StackRouteProps<'StationLogin'>): ReactNode {
  const { linkId } = route.params;
  const palette = usePalette();
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const link = useStoreValue(({ deviceLinks }) => findRecord(deviceLinks, linkId));

  function closeScreen(): void {
    navigation.popTo('Tabs');
  }

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      {!isOnline && <StationOfflineBanner shape="bar" />}
      {link ? (
        <StationLogin
          key={linkId}
          link={link}
          onRelink={() => navigation.replace('DeviceLinking', { linkId })}
          onClose={closeScreen}
        />
      ) : (
        <StateMessage
          icon={Unlink}
          tone="neutral"
          title={t('stationLogin.linkDeleted.title')}
          message={t('stationLogin.linkDeleted.message')}
          actions={<Button label={t('common.done')} onPress={closeScreen} />}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
