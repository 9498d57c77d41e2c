import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLockContext } from '@/contexts/AppLockContext';
import { usePalette } from '@/contexts/ColorSchemeContext';
import { useAppLock } from '@/hooks/app/useAppLock';
import type { AppExitMonitor } from '@/lock/createAppExitMonitor';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so unsaved input and web sessions survive. */
export function AppLockBoundary({
  exitMonitor,
  children,
}: PropsWithChildren<{ exitMonitor: AppExitMonitor }>): ReactNode {
  const palette = usePalette();
  const { lockState, isContentHidden, unlockApp } = useAppLock(exitMonitor);
  const isLocked = lockState !== 'unlocked';

  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      <View aria-hidden={isContentHidden} collapsable={false} style={[styles.fill, isContentHidden && styles.hidden]}>
        <AppLockContext value={isLocked}>{children}</AppLockContext>
      </View>
      {isLocked && <LockScreen lockState={lockState} onUnlock={unlockApp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would destroy the native views, and the web sessions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
