import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import type { Tone } from '@/constants/palettes';

const FEEDBACK_TYPES: Partial<Record<Tone, NotificationFeedbackType>> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

/** Vibrates when a result of this `tone` appears. */
export function useResultHaptics(tone: Tone): void {
  useEffect(() => {
    const feedbackType = FEEDBACK_TYPES[tone];
    if (feedbackType) void notificationAsync(feedbackType);
  }, [tone]);
}
