import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { useEffect } from "react";

import { useIsOnline } from "../../../hooks/useIsOnline";
import { useOfflineStore } from "../../../store/offlineState";
import { loadStockNumberSequence, replaceCollidingPrefix } from "../services/stockNumbers";

/** Returns the stock number that the server last rejected as a duplicate. */
function findDuplicateSku(commands: readonly QueuedCommand[]): string | undefined {
  const errors = commands.flatMap((command) =>
    command.status === "rejected" ? [command.error] : [],
  );
  return errors.findLast(({ code }) => code === "stock-number-in-use")?.params.sku?.toString();
}

/** Fetches the device's stock number prefix while online, so that parts can be created offline. */
export function usePreparedStockNumbers(): void {
  const isOnline = useIsOnline();
  const duplicateSku = useOfflineStore((state) => findDuplicateSku(state.commands));
  useEffect(() => {
    if (!isOnline) return;
    const request = duplicateSku ? replaceCollidingPrefix(duplicateSku) : loadStockNumberSequence();
    // Saving a part tries again and shows the error.
    request.catch((error) => console.warn("Could not load the stock number prefix:", error));
  }, [isOnline, duplicateSku]);
}
