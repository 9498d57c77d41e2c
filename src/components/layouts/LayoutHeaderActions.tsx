import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { getSelectedLayout } from '@/store/layouts';

export function LayoutHeaderActions(): ReactNode {
  const navigation = useNavigation();
  const layoutId = useStoreValue((data) => getSelectedLayout(data)?.id);
  const { t } = useLocale();
  if (layoutId === undefined) return null;

  return (
    <IconButton
      icon={Pencil}
      label={t('layouts.edit')}
      onPress={() => navigation.navigate('LayoutEditor', { layoutId })}
    />
  );
}
