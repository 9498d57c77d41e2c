import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StateMessage } from '@/components/ui/StateMessage';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import type { ImportPlan } from '@/setup-file/planImport';
import { findRecord } from '@/utils/records';

/** Confirms the import and leads through the systems of the file that have no stored login. */
export function ImportResult({ plan }: { plan: ImportPlan }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const systems = useStoreValue((data) => data.systems);
  // Fixed at mount, so that a system stays listed, with a check mark, once it has its login.
  const [initialSystems] = useState(() =>
    systems.filter(({ id, secretRef }) => secretRef === null && findRecord(plan.records.systems, id)),
  );
  const listedSystems = systems.filter(({ id }) => findRecord(initialSystems, id));
  const nextSystem = listedSystems.find(({ secretRef }) => secretRef === null);

  function openEditor(systemId: string): void {
    navigation.navigate('SystemEditor', { systemId, isPasswordRequired: true });
  }

  // `navigate` would leave an open Viewer in the tab history, where Android's back button would reopen it.
  function openHome(): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <StateMessage
      icon={Check}
      tone="success"
      title={t(plan.collectionChanges.length > 0 ? 'setup.result.imported' : 'setup.result.upToDate')}
      message={t(nextSystem ? 'setup.result.loginsNeeded' : 'setup.result.ready')}
      actions={
        <>
          {nextSystem && <Button label={t('setup.result.enterLogin')} onPress={() => openEditor(nextSystem.id)} />}
          <Button
            label={t(nextSystem ? 'setup.result.later' : 'common.done')}
            variant={nextSystem ? 'plain' : 'primary'}
            onPress={openHome}
          />
        </>
      }
    >
      {listedSystems.length > 0 && (
        <Card>
          {listedSystems.map(({ id, name, secretRef }) =>
            secretRef === null ? (
              <ListRow
                key={id}
                title={name}
                subtitle={t('setup.result.loginNeeded')}
                leading={<Tile icon={KeyRound} />}
                hasChevron
                onPress={() => openEditor(id)}
              />
            ) : (
              <ListRow
                key={id}
                title={name}
                subtitle={t('setup.result.loginSaved')}
                leading={<Tile icon={Check} tone="success" />}
              />
            ),
          )}
        </Card>
      )}
    </StateMessage>
  );
}
