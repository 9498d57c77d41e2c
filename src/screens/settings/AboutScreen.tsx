import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { Image, type ImageSourcePropType, StyleSheet, View } from 'react-native';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Tile } from '@/components/ui/Tile';
import { APP_VERSION } from '@/constants/appVersion';
import { radius, spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

const APP_ICON: ImageSourcePropType = require('../../../assets/icon.png');
const APP_ICON_SIZE = 96;

const PRIVACY_TOPICS = [
  { topic: 'account', icon: CloudOff },
  { topic: 'secrets', icon: KeyRound },
  { topic: 'rights', icon: UserCheck },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocale();

  return (
    <StackScreen title={t('settings.about.title')} dismissal="back">
      <ScrollContent>
        <View style={styles.header}>
          <Image aria-hidden source={APP_ICON} style={styles.appIcon} />
          <AppText variant="title">{t('app.name')}</AppText>
          <AppText selectable variant="monoCaption" color="textMuted">
            {t('settings.about.version', { version: APP_VERSION })}
          </AppText>
          <AppText color="textMuted" style={styles.description}>
            {t('settings.about.description')}
          </AppText>
        </View>
        <SettingsSection title={t('settings.about.dataTitle')}>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              title={t(`settings.about.${topic}.title`)}
              subtitle={t(`settings.about.${topic}.subtitle`)}
              leading={<Tile icon={icon} />}
            />
          ))}
        </SettingsSection>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: radius.sheet, marginBottom: spacing.md },
  description: { textAlign: 'center', marginTop: spacing.sm },
});
