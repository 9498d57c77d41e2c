import { useNavigation } from '@react-navigation/native';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { APP_VERSION } from '@/constants/appVersion';
import { useLocale } from '@/contexts/LocaleContext';
import { useStore } from '@/contexts/StoreContext';
import { useClearAllData } from '@/hooks/settings/useClearAllData';
import { useSupportFiles } from '@/hooks/settings/useSupportFiles';

import { SettingsSection } from './SettingsSection';

export function AppSection(): ReactNode {
  const navigation = useNavigation();
  const store = useStore();
  const { t } = useLocale();
  const { shareUnreadableData } = useSupportFiles();
  const confirmAndClearAllData = useClearAllData();
  const [hasUnreadableData] = useState(() => store.getUnreadableText() !== undefined);

  return (
    <SettingsSection title={t('settings.sections.app')}>
      <ListRow
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version: APP_VERSION })}
        leading={<Tile icon={Info} />}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
      {hasUnreadableData && (
        <ListRow
          title={t('settings.unreadableData.title')}
          subtitle={t('settings.unreadableData.subtitle')}
          leading={<Tile icon={DatabaseZap} tone="warning" />}
          onPress={shareUnreadableData}
        />
      )}
      <ListRow
        title={t('settings.clearData.action')}
        titleColor="danger"
        leading={<Tile icon={Trash} tone="danger" />}
        onPress={confirmAndClearAllData}
      />
    </SettingsSection>
  );
}
