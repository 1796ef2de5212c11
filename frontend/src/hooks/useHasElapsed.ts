import { useEffect, useState } from "react";

/** False until `durationMs` after the component has mounted. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);
  return hasElapsed;
}
