import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/ColorSchemeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ViewerModel } from '@/hooks/viewer/useViewerSession';
import type { ScreenDescription } from '@/scada/viewer/describeScreen';

import { SessionBanner } from './SessionBanner';
import { SessionError } from './SessionError';
import { SessionProgress } from './SessionProgress';
import { VerifyingBadge } from './VerifyingBadge';

type SessionViewProps = PropsWithChildren<{
  viewer: ViewerModel;
  screen: ScreenDescription;
  profileId: string;
  /** For a pane. */
  isCompact?: boolean;
}>;

/** A web view with every state of its session. `children` float above it. */
export function SessionView({ viewer, screen, profileId, isCompact = false, children }: SessionViewProps): ReactNode {
  const { session, state, display } = viewer;
  const { attachDriver, pageScript } = session;
  const { WebView } = useServices();
  const palette = usePalette();
  const isInteractive = display.type === 'page';
  const isDimmed = display.type === 'stale' || display.type === 'verifying';

  return (
    <View style={styles.fill}>
      <ScrollView bounces={false} style={styles.banner}>
        <SessionBanner viewer={viewer} otherHost={screen.otherHost} />
      </ScrollView>
      <View style={styles.fill}>
        <View
          testID="web-content"
          aria-hidden={!isInteractive}
          collapsable={false}
          style={[styles.fill, !isInteractive && styles.untouchable]}
        >
          <WebView
            key={state.webViewGeneration}
            ref={attachDriver}
            profileId={profileId}
            pageScript={pageScript}
            delegate={session}
          />
        </View>
        {!isInteractive && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: isDimmed ? palette.scrim : palette.background }]}>
            {display.type === 'progress' && (
              <SessionProgress system={viewer.system} step={display.step} isCompact={isCompact} />
            )}
            {display.type === 'error' && (
              <SessionError viewer={viewer} error={display.error} bookmark={screen.bookmark} isCompact={isCompact} />
            )}
            {display.type === 'verifying' && <VerifyingBadge />}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With a very large font, a login notice would otherwise leave no room for the form.
  banner: { flexGrow: 0, maxHeight: '50%' },
  untouchable: { pointerEvents: 'none' },
});
