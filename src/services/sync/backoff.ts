const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface Backoff {
  /** Runs `retry` after a delay that doubles with each call. */
  schedule(retry: () => void): void;
  /** Cancels the scheduled retry and restores the initial delay. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let attemptCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(retry) {
      const delayMs = Math.min(
        INITIAL_DELAY_MS * 2 ** attemptCount,
        MAX_DELAY_MS,
      );
      attemptCount += 1;
      clearTimeout(timer);
      // Jitter spreads the retries of the phones that one outage disconnected.
      timer = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
    },
    reset() {
      attemptCount = 0;
      clearTimeout(timer);
    },
  };
}
