import { type BulkChange, planBulkChange } from "@bielora/core/stock/bulkChange";
import type { Part } from "@bielora/core/stock/part";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../store/toast";
import { savePartPatches } from "../services/savePartPatches";

interface BulkChangeAction {
  applyChange(change: BulkChange): Promise<void>;
  /** The number of parts, then the progress of a large change. */
  statusText: string;
}

/**
 * `parts` must not change while the caller is mounted: a retry then resends the same absolute
 * values, so no price is scaled twice. Unmounting stops a large change after its current page.
 */
export function useBulkChange(parts: readonly Part[], onApplied: () => void): BulkChangeAction {
  const { t } = useTranslation();
  const [statusText, setStatusText] = useState<string>(() =>
    t("stock.bulk.selected", { count: parts.length }),
  );
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function applyChange(change: BulkChange): Promise<void> {
    const patches = planBulkChange(parts, change);
    abortController.current = new AbortController();
    const count = await savePartPatches(patches, {
      signal: abortController.current.signal,
      onProgress: (saved) =>
        setStatusText(t("stock.bulk.progress", { saved, total: patches.length })),
    });
    showToast(t("stock.bulk.changed", { count }));
    onApplied();
  }

  return { applyChange, statusText };
}
