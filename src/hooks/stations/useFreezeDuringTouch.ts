import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Covers the gap between the two touches of a double tap. */
const UNFREEZE_DELAY_MS = 600;

/** Returns `value`, or its last version before a touch began. Spread `touchProps` on the ScrollView that shows it. */
export function useFreezeDuringTouch<Value>(value: Value): { displayedValue: Value; touchProps: ScrollViewProps } {
  const [snapshot, setSnapshot] = useState<{ value: Value } | null>(null);
  const [isTouching, setIsTouching] = useState(false);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!snapshot || isTouching || isDragging) return undefined;
    const timer = setTimeout(() => setSnapshot(null), UNFREEZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot, isTouching, isDragging]);

  return {
    displayedValue: snapshot ? snapshot.value : value,
    touchProps: {
      onTouchStart: () => {
        setSnapshot(snapshot ?? { value });
        setIsTouching(true);
      },
      onTouchEnd: () => {
        setIsTouching(false);
        setIsDragging(false);
      },
      // A native scroll cancels the touch while the finger is still down.
      onTouchCancel: () => setIsTouching(false),
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => setIsDragging(false),
    },
  };
}
