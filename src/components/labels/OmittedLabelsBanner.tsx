import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Label } from '@/bookmarks/labels/selectLabels';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/contexts/LocaleContext';
import { joinDetails } from '@/utils/text';

export function OmittedLabelsBanner({ labels }: { labels: Label[] }): ReactNode {
  const { t } = useLocale();

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('labels.omitted.title', { count: labels.length })}
      message={t('labels.omitted.message', { titles: joinDetails(...labels.map(({ title }) => title)) })}
    />
  );
}
