import { useEffect, useEffectEvent, useState } from "react";

/**
 * Returns a function that queues a code for `handleScan`. Codes are handled one at a time, in scan
 * order. The queue is React state, so each call sees the state that the previous call set.
 */
export function useScanQueue(handleScan: (code: string) => Promise<void>): (code: string) => void {
  const [scans, setScans] = useState<{ code: string }[]>([]);
  const [nextScan] = scans;
  const handleScanEvent = useEffectEvent(handleScan);

  useEffect(() => {
    if (!nextScan) return;
    void handleScanEvent(nextScan.code).finally(() =>
      setScans((current) => current.filter((scan) => scan !== nextScan)),
    );
  }, [nextScan]);

  return (code) => setScans((current) => [...current, { code }]);
}
