import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingToolbar } from '@/components/ui/FloatingToolbar';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

export function LayoutSwitcher({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <FloatingToolbar corner="topLeft">
      <Pressable
        role="button"
        aria-label={t('layouts.switch', { name })}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && { backgroundColor: palette.fill }]}
      >
        <Icon icon={Layers} size={sizes.mediumIcon} />
        <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon icon={ChevronDown} size={sizes.mediumIcon} />
      </Pressable>
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
