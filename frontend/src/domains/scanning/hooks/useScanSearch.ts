import { useState } from "react";

import { playScanFeedback, resolveScan, type ScanResult } from "../services/resolveScan";

interface ScanSearch {
  value: string;
  onChange(value: string): void;
  onScan(code: string): Promise<void>;
}

/**
 * State for a `ScanField` that also searches. A label goes to `onResult` and clears the field; any
 * other code, such as a manufacturer's barcode, becomes the search text.
 */
export function useScanSearch(onResult: (result: ScanResult) => void): ScanSearch {
  const [value, setValue] = useState("");

  async function handleScan(code: string): Promise<void> {
    setValue(code);
    // The lookup rejects only when it needs the server; the search then covers the device's copy.
    const result = await resolveScan(code).catch(() => null);
    if (!result) return;
    setValue("");
    playScanFeedback(true);
    onResult(result);
  }

  return { value, onChange: setValue, onScan: handleScan };
}
