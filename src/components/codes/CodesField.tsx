import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findBookmarksByCode } from '@/bookmarks/codes';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { MAX_CODES_PER_BOOKMARK } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useCodeEntry } from '@/hooks/scanner/useCodeEntry';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

import { CodeRow } from './CodeRow';

type CodesFieldProps = {
  /** null for a bookmark that is not saved yet. */
  bookmarkId: string | null;
  codes: CodeInput[];
  onChange: (codes: CodeInput[]) => void;
};

export function CodesField({ bookmarkId, codes, onChange }: CodesFieldProps): ReactNode {
  const { t } = useLocale();
  const appData = useStoreValue((data) => data);
  const { scanCode, typeCode } = useCodeEntry(codes, (code) => onChange([...codes, code]));

  const rows = useMemo(
    () =>
      codes.map((code) => ({
        code,
        otherBookmarks: findBookmarksByCode(appData, code.value).filter(({ id }) => id !== bookmarkId),
      })),
    [appData, bookmarkId, codes],
  );
  const hasSharedCode = rows.some(({ otherBookmarks }) => otherBookmarks.length > 0);

  return (
    <View style={styles.field}>
      <SectionTitle title={t('scanner.field.title')} />
      {rows.length > 0 && (
        <Card>
          {rows.map((row) => (
            <CodeRow
              key={row.code.value}
              {...row}
              onRemove={() => onChange(codes.filter((code) => code !== row.code))}
            />
          ))}
        </Card>
      )}
      {codes.length < MAX_CODES_PER_BOOKMARK ? (
        <ButtonRow>
          <Button
            label={t('scanner.field.scan')}
            accessibilityLabel={t('scanner.title')}
            icon={ScanLine}
            variant="secondary"
            size="compact"
            onPress={scanCode}
          />
          <Button
            label={t('scanner.field.type')}
            accessibilityLabel={t('scanner.typedCode.title')}
            icon={Keyboard}
            variant="secondary"
            size="compact"
            onPress={typeCode}
          />
        </ButtonRow>
      ) : (
        <Banner
          tone="neutral"
          icon={Info}
          title={t('scanner.field.limitReached')}
          message={t('scanner.errors.limit', { maxCount: MAX_CODES_PER_BOOKMARK })}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t(hasSharedCode ? 'scanner.field.sharedHint' : 'scanner.field.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
