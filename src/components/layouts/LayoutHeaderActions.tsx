import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/contexts/LocaleContext';
import { useLayoutActions } from '@/hooks/layouts/useLayoutActions';
import { useSelectedLayout } from '@/hooks/layouts/useSelectedLayout';

export function LayoutHeaderActions(): ReactNode {
  const { layout, editLayout } = useSelectedLayout();
  const { importLayout } = useLayoutActions();
  const { t } = useLocale();
  // The empty state has its own import button.
  if (!layout) return null;

  return (
    <>
      <IconButton icon={Pencil} label={t('layouts.edit')} onPress={() => editLayout(layout.id)} />
      <IconButton icon={Plus} label={t('layouts.add')} variant="accent" onPress={() => importLayout(editLayout)} />
    </>
  );
}
