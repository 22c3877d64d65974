import type { Clock } from '@/platform/platform-services';

import { assertNotAborted } from './concurrency';

const STALL_TIMEOUT_MS = 10_000;

/** `transferSignal` aborts with `signal`, or after 10 s without a call of `reportProgress`. */
export async function runWithStallTimeout<Result>(
  clock: Clock,
  signal: AbortSignal,
  runTransfer: (transferSignal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let cancelTimer = clock.startTimer(abortTransfer, STALL_TIMEOUT_MS);
  function restartTimer() {
    cancelTimer();
    cancelTimer = clock.startTimer(abortTransfer, STALL_TIMEOUT_MS);
  }

  signal.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer(controller.signal, restartTimer);
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abortTransfer);
  }
}
