import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageUp from 'lucide-react-native/icons/image-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/contexts/LocaleContext';
import { useLayoutActions } from '@/hooks/layouts/useLayoutActions';
import { useDialogs } from '@/hooks/useDialogs';
import type { Layout } from '@/store/schemas/layout';

export function LayoutMenuButton({ layout }: { layout: Layout }): ReactNode {
  const { promptForName, replaceImage, confirmDeletion } = useLayoutActions();
  const { showActionSheet } = useDialogs();
  const { t } = useLocale();

  function showMenu(): void {
    showActionSheet({
      title: layout.name,
      actions: [
        { label: t('common.rename'), icon: Pencil, onPress: () => promptForName(layout) },
        { label: t('layouts.editor.replaceImage'), icon: ImageUp, onPress: () => replaceImage(layout) },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: () => confirmDeletion(layout) },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions', { name: layout.name })} onPress={showMenu} />;
}
