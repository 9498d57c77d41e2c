import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LinkDetails } from '@/components/stations/LinkDetails';
import { LinkSections } from '@/components/stations/LinkSections';
import { StationOfflineBanner } from '@/components/stations/StationOfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/tokens';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useStore, useStoreValue } from '@/contexts/StoreContext';
import { useBluetoothNotice } from '@/hooks/stations/useBluetoothNotice';
import { useFreezeDuringTouch } from '@/hooks/stations/useFreezeDuringTouch';
import { useStationScan } from '@/hooks/stations/useStationScan';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TabRouteProps } from '@/navigation/routes';
import type { DeviceLink } from '@/store/schemas/deviceLink';
import { findRecord } from '@/utils/records';

export function StationsScreen({ navigation }: TabRouteProps<'Stations'>): ReactNode {
  const store = useStore();
  const { biometricKind, biometricIcon } = useBiometricKind();
  const { openOverlay } = useOverlays();
  const { t } = useLocale();
  const links = useStoreValue((data) => data.deviceLinks).filter(({ state }) => state !== 'pending');
  // Without links there is no scan, so iOS first asks for Bluetooth when the user starts linking.
  const liveState = { scanState: useStationScan(links.length > 0), isOnline: useIsOnline() };
  const { displayedValue, touchProps } = useFreezeDuringTouch(liveState);
  const { scanState, isOnline } = displayedValue;
  const notice = useBluetoothNotice(scanState.problem);

  function openLinking(replacedLink?: DeviceLink): void {
    navigation.navigate('DeviceLinking', { linkId: replacedLink?.id });
  }

  function showDetails(link: DeviceLink): void {
    openOverlay({
      presentation: 'sheet',
      title: link.stationName,
      subtitle: findRecord(store.getData().systems, link.systemId)?.name,
      renderContent: (closeOverlay) => <LinkDetails link={link} onRelink={openLinking} onClose={closeOverlay} />,
    });
  }

  if (links.length === 0) {
    return (
      <TabScreen title={t('tabs.stations')}>
        <StateMessage
          icon={biometricIcon}
          title={t('stations.empty.title')}
          message={t(`stations.empty.message.${biometricKind}`)}
          actions={<Button label={t('stations.linkStation')} icon={Plus} onPress={openLinking} />}
        />
      </TabScreen>
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon={History}
        label={t('stations.history.title')}
        onPress={() => navigation.navigate('LoginHistory')}
      />
      <IconButton icon={Plus} label={t('stations.linkStation')} variant="accent" onPress={openLinking} />
    </>
  );

  return (
    <TabScreen title={t('tabs.stations')} actions={headerActions}>
      <ScrollView {...touchProps} contentContainerStyle={styles.content}>
        {!isOnline && <StationOfflineBanner shape="card" />}
        {notice && (
          <Banner tone="warning" icon={notice.icon} title={notice.title} message={notice.message}>
            {notice.action && <Button {...notice.action} variant="warning" size="compact" />}
          </Banner>
        )}
        <LinkSections
          links={links}
          scanState={scanState}
          onLogIn={({ id }) => navigation.navigate('StationLogin', { linkId: id })}
          onRelink={openLinking}
          onShowDetails={showDetails}
        />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
