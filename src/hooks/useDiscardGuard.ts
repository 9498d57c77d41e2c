import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocale } from '@/contexts/LocaleContext';

import { useDialogs } from './useDialogs';

/** Asks before an editor with unsaved changes is removed. Call `disableGuard` after a save, then navigate. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const { t } = useLocale();
  const isDisabled = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return showConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
