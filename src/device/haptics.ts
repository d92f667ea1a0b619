import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export type HapticFeedback = keyof typeof FEEDBACK_TYPES;

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export function createNativeHaptics(): Haptics {
  return { playFeedback: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]) };
}
