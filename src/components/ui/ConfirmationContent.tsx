import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useFormFactor } from '@/hooks/useFormFactor';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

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
  const { isShortWindow, isLandscape } = useFormFactor();

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  const buttons = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
      {cancelLabel !== null && <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />}
    </>
  );

  return (
    <>
      <AppText color="textMuted">{message}</AppText>
      {details}
      {isShortWindow && isLandscape ? (
        <ButtonRow isReversed>{buttons}</ButtonRow>
      ) : (
        <View style={styles.buttons}>{buttons}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
});
