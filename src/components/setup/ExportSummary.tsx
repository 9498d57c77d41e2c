import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ProgressMessage } from '@/components/ui/ProgressMessage';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSetupExport } from '@/hooks/setup/useSetupExport';
import { COLLECTION_NAMES, MAX_FILE_SIZE_MB, type SetupData } from '@/setup-file/format';
import { joinDetails } from '@/utils/text';

import { CollectionRow } from './CollectionRow';

export function ExportSummary({ data }: { data: SetupData }): ReactNode {
  const { t, languageTag } = useLocale();
  const { files } = useServices();
  const { progress, failure, shareSetup } = useSetupExport();

  if (progress !== null) return <ProgressMessage title={t('setup.export.creating')} fraction={progress} />;

  const layoutsWithoutImage = data.layouts.filter(({ imageUri }) => files.resolveImageUri(imageUri) === null);
  return (
    <>
      <ScrollContent>
        {failure && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={t(`setup.export.${failure}.title`)}
            message={t(`setup.export.${failure}.message`, { maxSizeMb: MAX_FILE_SIZE_MB })}
          />
        )}
        <AppText color="textMuted">{t('setup.export.message')}</AppText>
        {layoutsWithoutImage.length > 0 && (
          <Banner
            tone="warning"
            icon={ImageOff}
            title={t('setup.export.missingImages', { count: layoutsWithoutImage.length })}
            message={joinDetails(...layoutsWithoutImage.map(({ name }) => name))}
          />
        )}
        <SectionTitle title={t('setup.export.included')} />
        <Card>
          {COLLECTION_NAMES.filter((name) => data[name].length > 0).map((name) => (
            <CollectionRow
              key={name}
              collectionName={name}
              trailing={
                <AppText variant="rowTitle" color="textMuted">
                  {data[name].length.toLocaleString(languageTag)}
                </AppText>
              }
            />
          ))}
        </Card>
        <Banner
          tone="neutral"
          icon={ShieldCheck}
          title={t('setup.export.excluded.title')}
          message={t('setup.export.excluded.message')}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('setup.export.share')} icon={Share} onPress={shareSetup} />
      </Footer>
    </>
  );
}
