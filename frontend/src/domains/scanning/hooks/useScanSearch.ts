import { useState } from "react";

import { useScanQueue } from "./useScanQueue";
import { playScanFeedback, resolveScan, type ScanResult } from "../services/resolveScan";

interface ScanSearch {
  value: string;
  onChange(value: string): void;
  onScan(code: string): void;
}

/**
 * State for a `ScanField` that also searches. A label goes to `onResult` and clears the field; any
 * other code, such as a manufacturer's barcode, becomes the search text.
 */
export function useScanSearch(onResult: (result: ScanResult) => void): ScanSearch {
  const [value, setValue] = useState("");

  const enqueueScan = useScanQueue(async (code) => {
    // The lookup rejects only when it needs the server; the search then covers the device's copy.
    const result = await resolveScan(code).catch(() => null);
    if (!result) return;
    // The field may already hold the start of the next code.
    setValue((current) => (current === code ? "" : current));
    playScanFeedback(true);
    onResult(result);
  });

  function handleScan(code: string): void {
    setValue(code);
    enqueueScan(code);
  }

  return { value, onChange: setValue, onScan: handleScan };
}
