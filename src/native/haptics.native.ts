import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Feel } from './haptics';

const FEELS: Record<Feel, () => Promise<void>> = {
  tap: () => selectionAsync(),
  thump: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function feel(kind: Feel): void {
  void FEELS[kind]();
}
