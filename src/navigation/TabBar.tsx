import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { sizes, spacing } from '@/constants/tokens';
import { useBiometricKind } from '@/contexts/BiometricKindContext';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useLocale } from '@/contexts/LocaleContext';
import { useFormFactor } from '@/hooks/useFormFactor';

const RAIL_WIDTH = 96;

/** A side rail in a wide window, and otherwise a bottom bar. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const { isTablet, isWideWindow } = useFormFactor();
  const { biometricIcon } = useBiometricKind();
  const focusedRouteName = state.routes[state.index]?.name;
  if (focusedRouteName === 'Viewer') return null;

  const tabs = [
    { routeName: 'Home', icon: House, label: t('tabs.home') },
    { routeName: 'MultiWindow', icon: LayoutGrid, label: t('tabs.multiWindow') },
    { routeName: 'Stations', icon: biometricIcon, label: t('tabs.stations') },
    { routeName: 'Systems', icon: Server, label: t('tabs.systems') },
    { routeName: 'Settings', icon: Settings, label: t('tabs.settings') },
  ];
  const buttons = tabs
    .filter(({ routeName }) => state.routeNames.includes(routeName))
    .map(({ routeName, icon, label }) => (
      <BarButton
        key={routeName}
        role="tab"
        variant={isTablet ? 'rail' : 'bar'}
        icon={icon}
        label={label}
        isSelected={routeName === focusedRouteName}
        onPress={() => navigation.navigate(routeName)}
      />
    ));

  if (!isWideWindow) return <BottomBar role="tablist">{buttons}</BottomBar>;
  const railInsets = {
    width: insets.left + RAIL_WIDTH,
    paddingLeft: insets.left + spacing.sm,
    paddingTop: insets.top + (isTablet ? sizes.row : 0) + spacing.sm,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[isTablet && styles.tabletRail, railInsets, { backgroundColor: palette.background }]}>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  tabletRail: { gap: spacing.md },
});
