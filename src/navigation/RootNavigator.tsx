import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BookmarkEditorScreen } from '@/screens/bookmarks/BookmarkEditorScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { LabelsScreen } from '@/screens/labels/LabelsScreen';
import { LayoutEditorScreen } from '@/screens/layouts/LayoutEditorScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DiagnosticsLogScreen } from '@/screens/settings/DiagnosticsLogScreen';
import { SetupExportScreen } from '@/screens/setup/SetupExportScreen';
import { SetupImportScreen } from '@/screens/setup/SetupImportScreen';
import { DeviceLinkingScreen } from '@/screens/stations/DeviceLinkingScreen';
import { LoginHistoryScreen } from '@/screens/stations/LoginHistoryScreen';
import { StationLoginScreen } from '@/screens/stations/StationLoginScreen';
import { SystemEditorScreen } from '@/screens/systems/SystemEditorScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// A native modal presentation would cover dialogs, toasts and the app lock.
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  // Since iOS 26 the back swipe starts anywhere on the screen, so it would compete with panning a layout.
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="LoginHistory" component={LoginHistoryScreen} />
      <Stack.Screen name="SetupExport" component={SetupExportScreen} />
      <Stack.Screen name="SetupImport" component={SetupImportScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="DiagnosticsLog" component={DiagnosticsLogScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
        <Stack.Screen name="SystemEditor" component={SystemEditorScreen} />
        <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
        <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="DeviceLinking" component={DeviceLinkingScreen} />
        <Stack.Screen name="StationLogin" component={StationLoginScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
