import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '@/lib/services';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

function playFeedback(kind: 'step' | keyof typeof NOTIFICATION_TYPES): void {
  const feedback = kind === 'step' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
  feedback.catch(() => {
    // Haptics only repeat what the screen shows, so a failure needs no handling.
  });
}

export const deviceHaptics: HapticsService = { playFeedback };
