import { retry } from "es-toolkit";

/** Eventarc's minimum backoff. */
export const REDELIVERY_DELAY_MS = 10_000;

export interface Invocation {
  functionName: string;
  processId: number;
  /** The worker's unfinished events, if its trigger has the `retry` option. */
  retriedEvents: unknown[];
}

/** Applies a trigger's `retry` option, which the emulator ignores. */
export function deliverWithRetries(
  cloudFunction: (event: unknown) => Promise<void>,
  event: unknown,
): Promise<void> {
  return retry(() => cloudFunction(event), { delay: REDELIVERY_DELAY_MS, retries: 10 });
}
