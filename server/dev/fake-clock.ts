import type { Clock } from '../src/clock/clock.js';
import { addMilliseconds } from '../src/clock/durations.js';

/** Follows the system clock until `setTime` or `advanceTime` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Date | undefined;

  now(): Date {
    return this.fixedTime ?? new Date();
  }

  setTime(time: Date | string): void {
    this.fixedTime = new Date(time);
  }

  advanceTime(durationMs: number): void {
    this.fixedTime = addMilliseconds(this.now(), durationMs);
  }

  resetTime(): void {
    this.fixedTime = undefined;
  }
}
