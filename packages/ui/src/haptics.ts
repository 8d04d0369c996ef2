import * as Haptics from 'expo-haptics';

const hapticEffects = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof hapticEffects;

export function triggerHaptic(effect: HapticEffect): void {
  // The promise rejects on devices without a haptic engine, where no feedback is the right result.
  hapticEffects[effect]().catch(() => undefined);
}
