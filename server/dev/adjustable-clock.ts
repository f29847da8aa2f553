import type { Clock } from '../src/common/clock.js';

/** Runs at normal speed from a time that demo data and tests can set. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceMinutes(minutes: number): void {
    this.offsetMs += minutes * 60_000;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
