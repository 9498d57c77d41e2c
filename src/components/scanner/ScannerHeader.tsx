import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_HEADER_FONT_SCALE, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

/** The scrim keeps the title and the status bar legible over a bright camera image. */
export function ScannerHeader({ onClose }: { onClose: () => void }): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: palette.scrim }}>
      <View style={styles.row}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <AppText role="heading" variant="button" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('scanner.title')}
        </AppText>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
});
