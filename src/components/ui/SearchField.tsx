import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = { label: string; value: string; onChangeText: (value: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <Icon icon={Search} color="textMuted" size={sizes.mediumIcon} />
      <BareInput
        role="searchbox"
        aria-label={label}
        kind="identifier"
        placeholder={label}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} variant="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, borderRadius: radius.pill },
});
