import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { dismissKeyboard } from '@/components/ui/dismissKeyboard';
import { OverlayFrame, type OverlayPresentation } from '@/components/ui/OverlayFrame';

import { useIsAppLocked } from './AppLockContext';
import { useRequiredContext } from './useRequiredContext';

type OverlayOptions = {
  presentation: OverlayPresentation;
  title: string;
  subtitle?: string;
  /** Called once. The content keeps its own state and reads the store through hooks. */
  renderContent: (closeOverlay: () => void) => ReactNode;
  /** Called once, however the overlay is closed. */
  onClose?: () => void;
};

type Overlays = {
  openOverlay: (options: OverlayOptions) => void;
  closeAllOverlays: () => void;
  hasOpenOverlay: () => boolean;
};

type OpenOverlay = { id: number; options: OverlayOptions; content: ReactNode; closeOverlay: () => void };

const OverlayContext = createContext<Overlays | null>(null);

/**
 * Draws sheets and dialogs as ordinary views above its children. A native modal would cover
 * toasts and the app lock, and iOS cannot present two at once.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [stack, setStack] = useState<OpenOverlay[]>([]);
  const openOverlays = useRef(new Map<number, OpenOverlay>());
  const nextId = useRef(0);
  const isAppLocked = useIsAppLocked();
  const topOverlay = stack.at(-1);

  const overlays = useMemo<Overlays>(
    () => ({
      openOverlay: (options) => {
        const id = nextId.current++;
        function closeOverlay(): void {
          if (!openOverlays.current.delete(id)) return;
          setStack([...openOverlays.current.values()]);
          options.onClose?.();
        }
        dismissKeyboard();
        openOverlays.current.set(id, { id, options, content: options.renderContent(closeOverlay), closeOverlay });
        setStack([...openOverlays.current.values()]);
      },
      hasOpenOverlay: () => openOverlays.current.size > 0,
      closeAllOverlays: () => {
        for (const { closeOverlay } of openOverlays.current.values()) closeOverlay();
      },
    }),
    [],
  );

  useEffect(() => {
    if (!topOverlay || isAppLocked) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [topOverlay, isAppLocked]);

  return (
    <OverlayContext value={overlays}>
      <View style={styles.content} aria-hidden={topOverlay !== undefined} collapsable={false}>
        {children}
      </View>
      {stack.map(({ id, options, content, closeOverlay }) => (
        <OverlayFrame
          key={id}
          presentation={options.presentation}
          title={options.title}
          subtitle={options.subtitle}
          isTopmost={id === topOverlay?.id}
          onClose={closeOverlay}
        >
          {content}
        </OverlayFrame>
      ))}
    </OverlayContext>
  );
}

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
