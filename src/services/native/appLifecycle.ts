import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, AppState, type AppStateStatus, Platform } from 'react-native';

import type { Unsubscribe } from '@/utils/emitter';

import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

const MAX_BLUR_INTENSITY = 1;

// React Native's type declarations omit its `performance` global.
declare const performance: { now: () => number; rnStartupTiming: { startTime?: number | null } };

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

function subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    defaultHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  // The library's app switcher functions exist on iOS only. Android has FLAG_SECURE instead.
  if (Platform.OS === 'android') {
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  }
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createNativeAppLifecycle(): AppLifecycle {
  let launchTime = performance.rnStartupTiming.startTime ?? null;

  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
      return () => subscription.remove();
    },
    subscribeToUncaughtErrors,
    consumeStartupDurationMs: () => {
      const durationMs = launchTime === null ? null : performance.now() - launchTime;
      launchTime = null;
      return durationMs;
    },
    setAppSwitcherProtection,
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
