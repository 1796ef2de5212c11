import { type ReactNode, useLayoutEffect } from "react";

import { SyncBar } from "./SyncBar";
import { useSession } from "../../../hooks/useSession";
import { startOfflineRuntime } from "../../../store/offlineRuntime";
import { usePreparedStockNumbers } from "../../stock/hooks/usePreparedStockNumbers";

/** Runs the replica and the command queue for the screens inside it, under the sync bar. */
export function OfflineBoundary({ children }: { children: ReactNode }): ReactNode {
  const { userId, member } = useSession();
  const { companyId, role } = member;
  // A layout effect runs before the screens' own effects, which may already use the database.
  useLayoutEffect(
    () => startOfflineRuntime({ userId, companyId }, role),
    [userId, companyId, role],
  );
  usePreparedStockNumbers();
  return (
    <>
      <SyncBar />
      {children}
    </>
  );
}
