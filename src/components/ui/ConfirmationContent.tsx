import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';

import { AppText } from './AppText';
import { Button } from './Button';

export type ConfirmationOptions = {
  message: string;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  confirmLabel: string;
  /** null omits the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type ConfirmationContentProps = ConfirmationOptions & { onConfirm: () => void; onClose: () => void };

export function ConfirmationContent(props: ConfirmationContentProps): ReactNode {
  const { message, details, confirmLabel, cancelLabel, isDestructive, onConfirm, onClose } = props;
  const { t } = useLocale();

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  return (
    <>
      <AppText color="textMuted">{message}</AppText>
      {details}
      <View style={styles.buttons}>
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
        {cancelLabel !== null && <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
});
