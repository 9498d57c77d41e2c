import Factory from 'lucide-react-native/icons/factory';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/contexts/LocaleContext';
import type { HomeView } from '@/hooks/bookmarks/useHomeView';

type HomeViewControlProps = { view: HomeView; onChange: (view: HomeView) => void };

export function HomeViewControl({ view, onChange }: HomeViewControlProps): ReactNode {
  const { t } = useLocale();

  return (
    <SegmentedControl
      label={t('home.views.label')}
      segments={[
        { value: 'list', icon: List, label: t('home.views.list') },
        { value: 'map', icon: MapIcon, label: t('home.views.map') },
        { value: 'layout', icon: Factory, label: t('home.views.layout') },
      ]}
      value={view}
      onChange={onChange}
    />
  );
}
