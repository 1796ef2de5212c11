import type { ErrorDetails } from "@bielora/core/common/errors";
import { useRef, useState } from "react";

import { toDomainError } from "../services/errors";

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. Ignored while a previous call is running, so a double tap runs once. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  error: ErrorDetails | null;
  clearError(): void;
}

export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);
  // State updates are deferred, so two taps in one frame would both see `isRunning` as false.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (thrown) {
      setError(toDomainError(thrown));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
