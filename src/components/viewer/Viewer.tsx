import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BarButton } from '@/components/ui/BarButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { useLocale } from '@/contexts/LocaleContext';
import { useDialogs } from '@/hooks/useDialogs';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useScreenDescription } from '@/hooks/viewer/useScreenDescription';
import { useViewerActions } from '@/hooks/viewer/useViewerActions';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import type { ViewerParams } from '@/navigation/routes';
import type { System } from '@/store/schemas/system';
import { joinDetails } from '@/utils/text';

import { SessionView } from './SessionView';
import { ShowBarsButton } from './ShowBarsButton';
import { ViewerHeader } from './ViewerHeader';
import { WebContentFrame } from './WebContentFrame';

/** Leaves time for a command that the user gave just before closing the Viewer. */
const UNLOAD_DELAY_MS = 3000;

type ViewerProps = { system: System; request: ViewerParams; isOpen: boolean };

export function Viewer({ system, request, isOpen }: ViewerProps): ReactNode {
  const navigation = useNavigation();
  const { showActionSheet } = useDialogs();
  const { t } = useLocale();
  const { isLandscape } = useFormFactor();
  const viewer = useViewerSession(system, request.path, request.requestId);
  const screen = useScreenDescription(viewer, request.bookmarkId);
  const actions = useViewerActions(viewer, screen);
  const [hiddenBarsRequestId, setHiddenBarsRequestId] = useState<string | null>(null);
  const areBarsHidden = hiddenBarsRequestId === request.requestId && viewer.display.type !== 'error';
  const hasToolbar = !areBarsHidden && !isLandscape;

  // A closed page would keep polling, sounding alarms and opening dialogs, and would delay the next screen.
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(viewer.session.unloadPage, UNLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, viewer.session]);

  function showMenu(): void {
    showActionSheet({
      title: screen.title,
      subtitle: viewer.state.page?.url ?? viewer.state.history.at(-1),
      actions: [
        { label: t('viewer.hideBars'), icon: Maximize, onPress: () => setHiddenBarsRequestId(request.requestId) },
        {
          label: t('viewer.editSystem'),
          icon: Server,
          onPress: () => navigation.navigate('SystemEditor', { systemId: system.id }),
        },
      ],
    });
  }

  return (
    <WebContentFrame>
      <SafeAreaView edges={hasToolbar ? ['top', 'left', 'right'] : undefined} style={styles.content}>
        {!areBarsHidden && (
          <ViewerHeader viewer={viewer} screen={screen} actions={isLandscape ? actions : []} onShowMenu={showMenu} />
        )}
        <SessionView viewer={viewer} profileId={system.profileId} screen={screen}>
          {areBarsHidden && (
            <ShowBarsButton
              title={joinDetails(screen.title, screen.otherHost ?? system.name)}
              onPress={() => setHiddenBarsRequestId(null)}
            />
          )}
        </SessionView>
      </SafeAreaView>
      {hasToolbar && (
        <BottomBar role="toolbar">
          {actions.map((action) => (
            <BarButton key={action.label} {...action} />
          ))}
        </BottomBar>
      )}
    </WebContentFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
