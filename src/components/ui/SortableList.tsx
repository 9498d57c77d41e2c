import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { ANIMATION_DURATION_MS, sizes, spacing } from '@/constants/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { readableColumn } from './readableColumn';

const DRAGGED_ROW_SCALE = 1.02;

type SortableListProps<Item> = PropsWithChildren<{
  items: Item[];
  /** The row to scroll into view at mount. */
  initialIndex?: number;
  /** Each row must also offer a way to move it without dragging. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** The row returns to `fromIndex` if the result is false. */
  onMove: (fromIndex: number, toIndex: number) => Promise<boolean>;
}>;

/** A scrolling list whose rows are dragged by a handle. It mounts every row. `children` follow the rows. */
export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>): ReactNode {
  const { items, initialIndex = 0, renderRow, onMove, children } = props;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isInitialScrollPending = useRef(initialIndex > 0);
  // The grid keeps the dragged order until `items` changes, so a rejected move remounts it.
  const [rejectedMoveCount, setRejectedMoveCount] = useState(0);

  function handleContentSizeChange(_width: number, height: number): void {
    if (!isInitialScrollPending.current || height < items.length * sizes.row) return;
    isInitialScrollPending.current = false;
    const meanRowHeight = height / items.length;
    scrollViewRef.current?.scrollTo({ y: (initialIndex - 1) * meanRowHeight, animated: false });
  }

  async function handleDragEnd({ fromIndex, toIndex }: SortableGridDragEndParams<Item>): Promise<void> {
    if (fromIndex !== toIndex && !(await onMove(fromIndex, toIndex))) setRejectedMoveCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[readableColumn, styles.content]}
      onContentSizeChange={handleContentSizeChange}
    >
      <Sortable.Grid
        key={rejectedMoveCount}
        data={items}
        customHandle
        rowGap={spacing.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={DRAGGED_ROW_SCALE}
        activationAnimationDuration={ANIMATION_DURATION_MS}
        dropAnimationDuration={ANIMATION_DURATION_MS}
        scrollableRef={scrollViewRef}
        onDragEnd={handleDragEnd}
        renderItem={({ item, index }) => (
          <Card>
            <View style={styles.row}>
              {renderRow(item, index)}
              <Sortable.Handle style={styles.handle}>
                <Icon icon={GripVertical} color="textMuted" size={sizes.mediumIcon} />
              </Sortable.Handle>
            </View>
          </Card>
        )}
      />
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  // The handle also covers the row's own start padding.
  row: { paddingLeft: spacing.xxl },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
