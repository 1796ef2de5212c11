import { useEffect, useState } from "react";

/** True once `condition` has been true for `durationMs`. */
export function useIsSustained(condition: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);
  return condition && hasElapsed;
}
