import { useNavigation } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/contexts/LocaleContext';

export function FirstRunMessage(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <StateMessage
      icon={Factory}
      title={t('home.noSystem.title')}
      message={t('home.noSystem.message')}
      actions={
        <>
          <Button icon={Plus} label={t('systems.add')} onPress={() => navigation.navigate('SystemEditor', {})} />
          <Button
            variant="plain"
            label={t('home.noSystem.importSetup')}
            onPress={() => navigation.navigate('SetupImport')}
          />
        </>
      }
    />
  );
}
