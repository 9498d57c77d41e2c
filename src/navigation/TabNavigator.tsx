import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useFormFactor } from '@/hooks/useFormFactor';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MultiWindowScreen } from '@/screens/multi-window/MultiWindowScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StationsScreen } from '@/screens/stations/StationsScreen';
import { SystemsScreen } from '@/screens/systems/SystemsScreen';
import { ViewerScreen } from '@/screens/viewer/ViewerScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/**
 * The Viewer is a tab without a button, because a popped stack route would unmount its web view.
 * `detachInactiveScreens` must stay enabled: without it, an inactive tab gets `display: 'none'`,
 * and iOS destroys its native views.
 */
export function TabNavigator(): ReactNode {
  const { isTablet, isWideWindow } = useFormFactor();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWideWindow ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {isTablet && <Tab.Screen name="MultiWindow" component={MultiWindowScreen} />}
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Systems" component={SystemsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
      <Tab.Screen name="Viewer" component={ViewerScreen} />
    </Tab.Navigator>
  );
}
