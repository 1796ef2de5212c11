const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules one retry at a time, with exponential backoff. */
export class RetryTimer {
  private delayMs = FIRST_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(retry, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Cancels the scheduled retry and restarts the backoff. */
  reset(): void {
    clearTimeout(this.timeout);
    this.delayMs = FIRST_DELAY_MS;
  }
}
