import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export type HapticFeedback = keyof typeof FEEDBACK_PLAYERS;

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export function createNativeHaptics(): Haptics {
  return { playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback]() };
}
