import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { spacing } from '@/constants/tokens';

type RecyclingListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>>; paddingBottom?: number };

/** The list for every collection that can grow long. It mounts only the visible rows. */
export function RecyclingList<Item>({ paddingBottom = spacing.lg, ...props }: RecyclingListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring would scroll new search results, and rows inserted at the top, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      {...props}
    />
  );
}
