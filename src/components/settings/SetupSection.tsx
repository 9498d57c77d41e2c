import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';

import { SettingsSection } from './SettingsSection';

export function SetupSection(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <SettingsSection title={t('settings.sections.setup')}>
      <ListRow
        title={t('settings.export.title')}
        subtitle={t('settings.export.subtitle')}
        leading={<Tile icon={Share} />}
        hasChevron
        onPress={() => navigation.navigate('SetupExport')}
      />
      <ListRow
        title={t('settings.import.title')}
        subtitle={t('settings.import.subtitle')}
        leading={<Tile icon={Download} />}
        hasChevron
        onPress={() => navigation.navigate('SetupImport')}
      />
      <ListRow
        title={t('settings.labels.title')}
        subtitle={t('settings.labels.subtitle')}
        leading={<Tile icon={Printer} />}
        hasChevron
        onPress={() => navigation.navigate('Labels', {})}
      />
    </SettingsSection>
  );
}
