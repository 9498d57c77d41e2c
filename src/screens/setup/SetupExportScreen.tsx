import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ExportSummary } from '@/components/setup/ExportSummary';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import type { StackRouteProps } from '@/navigation/routes';

export function SetupExportScreen({ navigation }: StackRouteProps<'SetupExport'>): ReactNode {
  const { t } = useLocale();
  const data = useStoreValue((appData) => appData);

  return (
    <StackScreen title={t('setup.export.title')} dismissal="back">
      {data.systems.length > 0 ? (
        <ExportSummary data={data} />
      ) : (
        <StateMessage
          icon={Share}
          title={t('setup.export.empty.title')}
          message={t('setup.export.empty.message')}
          actions={
            <Button label={t('systems.add')} icon={Plus} onPress={() => navigation.navigate('SystemEditor', {})} />
          }
        />
      )}
    </StackScreen>
  );
}
