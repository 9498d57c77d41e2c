import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/services/ImageProcessor';

/** Pass `handleLayout` to a view's `onLayout`. `viewSize` is null until then, and is kept while the view is hidden. */
export function useViewSize(): { viewSize: Size | null; handleLayout: (event: LayoutChangeEvent) => void } {
  const [viewSize, setViewSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setViewSize({ width, height });
  }

  return { viewSize, handleLayout };
}
