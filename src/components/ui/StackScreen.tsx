import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/constants/tokens';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useFormFactor } from '@/hooks/useFormFactor';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { StickyFooterHeightContext } from './ScrollContent';

type StackScreenProps = PropsWithChildren<{
  title: string;
  /** `close` for a route that slides up, `back` for one that slides in from the side. */
  dismissal: 'close' | 'back';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Buttons at the bottom. They stay above the keyboard, except in a short window, where they would cover the field. */
  footer?: ReactNode;
}>;

/** The frame of a route above the tabs: safe areas, a title bar and a footer. */
export function StackScreen({ title, dismissal, actions, footer, children }: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const { t } = useLocale();
  const isFooterSticky = !useFormFactor().isShortWindow;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: palette.background }]}>
      <View style={styles.header}>
        <IconButton
          icon={dismissal === 'close' ? X : ArrowLeft}
          label={t(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
        <AppText
          role="heading"
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.fill}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.fill}>
        <StickyFooterHeightContext value={isFooterSticky ? footerHeight : 0}>{children}</StickyFooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={{ backgroundColor: palette.background }}
        >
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
