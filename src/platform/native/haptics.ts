import * as Haptics from 'expo-haptics';

import type { HapticPulse, HapticsService } from '../platform-services';

const PULSE_FUNCTIONS: Record<HapticPulse, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const haptics: HapticsService = {
  playPulse(pulse) {
    // A phone without a vibrator rejects; every pulse also has a visible signal.
    PULSE_FUNCTIONS[pulse]().catch(() => undefined);
  },
};
