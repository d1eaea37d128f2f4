import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

export const haptics: HapticsService = {
  notifySuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifyError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  notifySelection: () => void Haptics.selectionAsync(),
};
