import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useFormFactor } from '@/hooks/useFormFactor';
import type { PaneSet } from '@/store/schemas/paneSet';

import { Pane } from './Pane';

function getPaneFrame(paneIndex: number, paneCount: number, isLandscape: boolean): ViewStyle {
  const columnCount = paneCount === 4 || (paneCount === 2 && isLandscape) ? 2 : 1;
  const widthPercent = 100 / columnCount;
  const heightPercent = 100 / (paneCount / columnCount);
  return {
    left: `${(paneIndex % columnCount) * widthPercent}%`,
    top: `${Math.floor(paneIndex / columnCount) * heightPercent}%`,
    width: `${widthPercent}%`,
    height: `${heightPercent}%`,
  };
}

/** Panes are positioned absolutely in one parent, so that no change of the arrangement remounts a web view. */
export function PaneGrid({ paneSet }: { paneSet: PaneSet }): ReactNode {
  const { isLandscape } = useFormFactor();
  const [maximized, setMaximized] = useState<{ arrangement: string; paneIndex: number } | null>(null);
  const arrangement = `${paneSet.id} ${paneSet.mode}`;
  const isMaximizedPaneGone =
    maximized && (maximized.arrangement !== arrangement || !paneSet.bookmarkIds[maximized.paneIndex]);
  if (isMaximizedPaneGone) setMaximized(null);

  return (
    <View style={styles.grid}>
      {paneSet.bookmarkIds.slice(0, paneSet.mode).map((bookmarkId, paneIndex) => {
        const isMaximized = maximized?.paneIndex === paneIndex;
        const isCovered = maximized !== null && !isMaximized;
        const frame = isMaximized
          ? getPaneFrame(0, 1, isLandscape)
          : getPaneFrame(paneIndex, paneSet.mode, isLandscape);
        return (
          <View
            key={paneIndex}
            aria-hidden={isCovered}
            collapsable={false}
            style={[styles.cell, frame, isCovered && styles.covered]}
          >
            <Pane
              paneSetId={paneSet.id}
              paneIndex={paneIndex}
              bookmarkId={bookmarkId}
              isMaximized={isMaximized}
              onToggleMaximized={
                paneSet.mode === 1 ? undefined : () => setMaximized(isMaximized ? null : { arrangement, paneIndex })
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: spacing.md, marginBottom: spacing.md },
  cell: { position: 'absolute', padding: spacing.xs },
  covered: { opacity: 0, pointerEvents: 'none' },
});
