import type { HapticPulse, PlatformServices } from '@/platform/platform-services';

import type { Milestone } from './session-rules';

/**
 * Android's pulses barely differ in strength, so the patterns differ in rhythm: one beat, three
 * quick beats, and three slow double beats (`success` is itself two beats).
 */
const PATTERNS: Record<Milestone, { pulse: HapticPulse; repeatDelaysMs: number[] }> = {
  bead: { pulse: 'light', repeatDelaysMs: [] },
  mala: { pulse: 'heavy', repeatDelaysMs: [180, 360] },
  goal: { pulse: 'success', repeatDelaysMs: [550, 1100] },
};

export function playHapticPattern(
  { clock, haptics, lifecycle }: Pick<PlatformServices, 'clock' | 'haptics' | 'lifecycle'>,
  milestone: Milestone,
) {
  // Timers started in the background would all fire together on the return to the foreground.
  if (!lifecycle.isForeground()) return;
  const { pulse, repeatDelaysMs } = PATTERNS[milestone];
  haptics.playPulse(pulse);
  for (const delayMs of repeatDelaysMs) clock.startTimer(() => haptics.playPulse(pulse), delayMs);
}
