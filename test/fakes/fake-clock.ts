import type { Clock } from '@/platform/platform-services';

/** Stands still until a test advances it. */
export class FakeClock implements Clock {
  /** A Tuesday morning in India, outside Rahu Kaal, three days before Diwali. */
  nowMs = Date.parse('2027-10-26T09:41:00+05:30');
  timeZone = 'Asia/Kolkata';
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  getNowMs = () => this.nowMs;
  getTimeZone = () => this.timeZone;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Moves the time without firing timers, as happens while the app is suspended. */
  setTime(isoInstant: string) {
    this.nowMs = Date.parse(isoInstant);
  }

  advanceTime(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((left, right) => left.dueMs - right.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      timer.callback();
    }
    this.nowMs = endMs;
  }

  clearTimers() {
    this.timers.clear();
  }
}
