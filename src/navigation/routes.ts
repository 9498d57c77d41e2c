import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LabelScope } from '@/bookmarks/labels/selectLabels';
import type { CodeInput } from '@/store/schemas/bookmarkCode';

export type ViewerParams = {
  /** Differs for each open, so that opening the same screen twice loads it twice. */
  requestId: string;
  systemId: string;
  path: string;
  bookmarkId: string | null;
};

export type TabParamList = {
  Home: undefined;
  MultiWindow: undefined;
  Stations: undefined;
  Systems: { savedSystemId?: string } | undefined;
  Settings: undefined;
  Viewer: ViewerParams;
};

export type BookmarkDraft = { systemId?: string; title?: string; path?: string; code?: CodeInput };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SystemEditor: { systemId?: string; isPasswordRequired?: boolean };
  BookmarkEditor: { bookmarkId?: string; draft?: BookmarkDraft };
  Groups: undefined;
  Scanner: undefined;
  LayoutEditor: { layoutId: string };
  /** With `linkId`, the flow replaces that link. */
  DeviceLinking: { linkId?: string };
  StationLogin: { linkId: string };
  LoginHistory: undefined;
  SetupExport: undefined;
  SetupImport: undefined;
  Labels: { scope?: LabelScope };
  DiagnosticsLog: undefined;
  About: undefined;
};

export type StackRouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabRouteProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackRouteProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // oxlint-disable-next-line typescript/consistent-type-definitions -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
