import { useEffect } from "react";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { loadStockNumberSequence } from "../services/stockNumbers";

/** Fetches the device's stock number prefix while online, so that parts can be created offline. */
export function usePreparedStockNumbers(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    // Saving a part tries again and shows the error.
    loadStockNumberSequence().catch((error) =>
      console.warn("Could not load the stock number prefix:", error),
    );
  }, [isOnline]);
}
