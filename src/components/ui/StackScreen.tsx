import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';

type StackScreenProps = PropsWithChildren<{
  title: string;
  /** `close` for a route that slides up, `back` for one that slides in from the side. */
  dismissal: 'close' | 'back';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Buttons at the bottom. They stay above the keyboard. */
  footer?: ReactNode;
}>;

/** The frame of a route above the tabs: safe areas, a title bar and a footer. */
export function StackScreen({ title, dismissal, actions, footer, children }: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const { t } = useLocale();

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: palette.background }]}>
      <View style={styles.header}>
        <IconButton
          icon={dismissal === 'close' ? X : ArrowLeft}
          label={t(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
        <AppText role="heading" variant="button" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor: palette.background }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
