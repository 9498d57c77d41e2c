import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNewCodeError } from '@/bookmarks/codeValidation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';

import { ScanResultPanel } from './ScanResultPanel';

type UnknownCodePanelProps = {
  codeValue: string;
  onAssign: () => void;
  onCreateBookmark: () => void;
  onScanAgain: () => void;
};

export function UnknownCodePanel({
  codeValue,
  onAssign,
  onCreateBookmark,
  onScanAgain,
}: UnknownCodePanelProps): ReactNode {
  const { t } = useLocale();
  const hasBookmarks = useStoreValue(({ bookmarks }) => bookmarks.length > 0);
  const error = getNewCodeError(t, [], codeValue);

  return (
    <ScanResultPanel title={t('scanner.unknown.title')} codeValue={codeValue}>
      <AppText color={error ? 'warning' : 'textMuted'}>{error ?? t('scanner.unknown.message')}</AppText>
      <View style={styles.buttons}>
        {!error && hasBookmarks && <Button label={t('scanner.unknown.assign')} onPress={onAssign} />}
        {!error && (
          <Button
            label={t('scanner.unknown.create')}
            variant={hasBookmarks ? 'secondary' : 'primary'}
            onPress={onCreateBookmark}
          />
        )}
        <Button label={t('scanner.scanAgain')} variant={error ? 'secondary' : 'plain'} onPress={onScanAgain} />
      </View>
    </ScanResultPanel>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
