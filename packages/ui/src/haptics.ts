import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function triggerHaptic(effect: HapticEffect): void {
  // The promise rejects on devices without a haptic engine, where no feedback is the right result.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
