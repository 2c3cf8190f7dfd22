import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect } from '../types';

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(effect: HapticEffect): void {
  void PLAYERS[effect]();
}
