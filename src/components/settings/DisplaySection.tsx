import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { TileServerRow } from '@/components/map/TileServerRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useSettings } from '@/hooks/settings/useSettings';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

export function DisplaySection(): ReactNode {
  const { t } = useLocale();
  const { settings, saveSettings } = useSettings();

  return (
    <SettingsSection title={t('settings.sections.display')}>
      <OptionRow
        title={t('settings.defaultHome.title')}
        icon={House}
        options={[
          { value: 'list', label: t('settings.defaultHome.list') },
          { value: 'map', label: t('settings.defaultHome.map') },
          { value: 'layout', label: t('settings.defaultHome.layout') },
        ]}
        value={settings.defaultHome}
        onChange={(defaultHome) => saveSettings({ defaultHome })}
      />
      <OptionRow
        title={t('settings.appearance.title')}
        icon={SunMoon}
        options={[
          { value: 'system', label: t('settings.sameAsDevice') },
          { value: 'light', label: t('settings.appearance.light') },
          { value: 'dark', label: t('settings.appearance.dark') },
        ]}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
      <OptionRow
        title={t('settings.language.title')}
        icon={Languages}
        options={[
          { value: 'system', label: t('settings.sameAsDevice') },
          { value: 'en', label: t('settings.language.en') },
          { value: 'de', label: t('settings.language.de') },
        ]}
        value={settings.language}
        onChange={(language) => saveSettings({ language })}
      />
      <SwitchRow
        title={t('settings.keepDisplayOn.title')}
        subtitle={t('settings.keepDisplayOn.subtitle')}
        leading={<Tile icon={Lightbulb} />}
        value={settings.keepDisplayOn}
        onValueChange={(keepDisplayOn) => saveSettings({ keepDisplayOn })}
      />
      <TileServerRow />
    </SettingsSection>
  );
}
