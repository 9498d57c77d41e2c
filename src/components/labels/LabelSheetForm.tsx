import { useLocales } from 'expo-localization';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useMemo, useState } from 'react';

import { getDefaultPaperFormat, LABEL_SIZES_MM, LABELS_PER_PAGE } from '@/bookmarks/labels/labelGeometry';
import { getDefaultLabelScope, type LabelScope, selectLabels } from '@/bookmarks/labels/selectLabels';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { ProgressMessage } from '@/components/ui/ProgressMessage';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useLabelSheet } from '@/hooks/setup/useLabelSheet';
import { joinDetails } from '@/utils/text';

import { LabelPreview } from './LabelPreview';
import { LabelScopeFields } from './LabelScopeFields';
import { OmittedLabelsBanner } from './OmittedLabelsBanner';

const PAPER_FORMATS = ['a4', 'letter'] as const;

export function LabelSheetForm({ initialScope }: { initialScope: LabelScope | undefined }): ReactNode {
  const { t } = useLocale();
  const [{ regionCode }] = useLocales();
  const data = useStoreValue((appData) => appData);
  const [scope, setScope] = useState(() => initialScope ?? getDefaultLabelScope(data, 'system'));
  const [paperFormat, setPaperFormat] = useState(getDefaultPaperFormat(regionCode));
  const { labels, omittedLabels } = useMemo(() => selectLabels(data, scope), [data, scope]);
  const { progress, printSheet, shareSheet } = useLabelSheet(labels, paperFormat);
  const [firstLabel] = labels;

  if (progress !== null) return <ProgressMessage title={t('labels.creating')} fraction={progress} />;

  return (
    <>
      <ScrollContent>
        {omittedLabels.length > 0 && <OmittedLabelsBanner labels={omittedLabels} />}
        {firstLabel ? (
          <LabelPreview
            label={firstLabel}
            caption={joinDetails(
              t('labels.labelCount', { count: labels.length }),
              t('labels.pageCount', { count: Math.ceil(labels.length / LABELS_PER_PAGE) }),
            )}
          />
        ) : (
          <Banner
            tone="neutral"
            icon={Info}
            title={t('labels.emptyScope.title')}
            message={t('labels.emptyScope.message')}
          />
        )}
        <SectionTitle title={t('labels.scopeTitle')} />
        <LabelScopeFields scope={scope} onChange={setScope} />
        <SectionTitle title={t('labels.paperTitle')} />
        <SegmentedControl
          label={t('labels.paperTitle')}
          segments={PAPER_FORMATS.map((value) => ({ value, label: t(`labels.paper.${value}`) }))}
          value={paperFormat}
          onChange={setPaperFormat}
        />
        <AppText variant="caption" color="textMuted">
          {t('labels.paperHint', { width: LABEL_SIZES_MM.width, height: LABEL_SIZES_MM.height })}
        </AppText>
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button label={t('labels.share')} variant="secondary" isDisabled={!firstLabel} onPress={shareSheet} />
          <Button label={t('labels.print')} isDisabled={!firstLabel} onPress={printSheet} />
        </ButtonRow>
      </Footer>
    </>
  );
}
