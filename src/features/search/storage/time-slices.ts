import type { Clock } from '@/platform/platform-services';

const SLICE_DURATION_MS = 12;

/** Yields to the event loop whenever iterating and processing have run for a slice. */
export async function forEachInTimeSlices<Value>(
  clock: Clock,
  values: Iterable<Value>,
  processValue: (value: Value) => void,
) {
  let sliceStartMs = clock.getNowMs();
  for (const value of values) {
    processValue(value);
    if (clock.getNowMs() - sliceStartMs < SLICE_DURATION_MS) continue;
    await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
    sliceStartMs = clock.getNowMs();
  }
}
