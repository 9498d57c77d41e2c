import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { formatSystemAddress } from '@/scada/address';
import type { ImportPlan } from '@/setup-file/planImport';

import { AddressChangeWarning } from './AddressChangeWarning';
import { CollectionChangeRow } from './CollectionChangeRow';

export function ImportPreview({ plan, onConfirm }: { plan: ImportPlan; onConfirm: () => void }): ReactNode {
  const { t } = useLocale();
  const { fileName, addressChanges, collectionChanges } = plan;
  const newSystems = addressChanges.filter(({ previousAddress }) => !previousAddress).map(({ system }) => system);

  return (
    <>
      <ScrollContent>
        {addressChanges.map(
          ({ system, previousAddress }) =>
            previousAddress && (
              <AddressChangeWarning key={system.id} system={system} previousAddress={previousAddress} />
            ),
        )}
        <AppText color="textMuted">{t('setup.preview.message', { fileName })}</AppText>
        {newSystems.length > 0 && (
          <>
            <SectionTitle title={t('setup.preview.newSystems', { count: newSystems.length })} />
            <Card>
              {newSystems.map((system) => (
                <ListRow
                  key={system.id}
                  title={system.name}
                  subtitle={formatSystemAddress(system)}
                  subtitleVariant="monoCaption"
                  leading={<Tile name={system.name} />}
                />
              ))}
            </Card>
          </>
        )}
        <SectionTitle title={t('setup.preview.changes')} />
        <Card>
          {collectionChanges.map((change) => (
            <CollectionChangeRow key={change.collectionName} {...change} />
          ))}
        </Card>
      </ScrollContent>
      <Footer>
        <Button label={t('setup.preview.confirm')} onPress={onConfirm} />
      </Footer>
    </>
  );
}
