import { useEffect, useRef } from "react";

import { type AsyncAction, useAsyncAction } from "./useAsyncAction";

export interface AbortableAction<Args extends unknown[]> extends AsyncAction<Args> {
  abort(): void;
}

/** A long action whose `signal` is aborted by `abort` and when the component unmounts. */
export function useAbortableAction<Args extends unknown[] = []>(
  action: (signal: AbortSignal, ...args: Args) => Promise<unknown>,
): AbortableAction<Args> {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const asyncAction = useAsyncAction((...args: Args) => {
    controllerRef.current = new AbortController();
    return action(controllerRef.current.signal, ...args);
  });
  return { ...asyncAction, abort: () => controllerRef.current?.abort() };
}
