import type { ReactNode } from 'react';

import { SetupSection } from '@/components/settings/SetupSection';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useLocale } from '@/contexts/LocaleContext';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();

  return (
    <TabScreen title={t('tabs.settings')}>
      <ScrollContent>
        <SetupSection />
      </ScrollContent>
    </TabScreen>
  );
}
