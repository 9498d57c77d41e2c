import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tile } from '@/components/ui/Tile';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useSetAppLockEnabled } from '@/hooks/settings/useSetAppLockEnabled';
import { useSettings } from '@/hooks/settings/useSettings';

import { SettingsSection } from './SettingsSection';

export function PrivacySection(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { biometricKind, biometricIcon } = useBiometricKind();
  const { settings, saveSettings } = useSettings();
  const setAppLockEnabled = useSetAppLockEnabled();

  return (
    <SettingsSection title={t('settings.sections.privacy')}>
      <SwitchRow
        title={t('settings.appLock.title')}
        subtitle={t(`settings.appLock.${biometricKind}`)}
        leading={<Tile icon={biometricIcon} />}
        value={settings.appLock}
        onValueChange={setAppLockEnabled}
      />
      <SwitchRow
        title={t('settings.diagnostics.title')}
        subtitle={t('settings.diagnostics.subtitle')}
        leading={<Tile icon={Activity} />}
        value={settings.diagnosticsEnabled}
        onValueChange={(diagnosticsEnabled) => saveSettings({ diagnosticsEnabled })}
      />
      <ListRow
        title={t('diagnostics.title')}
        subtitle={t('settings.diagnostics.logSubtitle')}
        leading={<Tile icon={ScrollText} />}
        hasChevron
        onPress={() => navigation.navigate('DiagnosticsLog')}
      />
    </SettingsSection>
  );
}
