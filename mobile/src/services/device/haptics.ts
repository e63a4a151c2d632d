import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../haptics';

export const deviceHaptics: HapticsService = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => void selectionAsync(),
};
