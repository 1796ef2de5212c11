import { compact, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useCommandCount } from "./useCommandCount";
import type { IconName } from "../../../components/ui/icons";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useIsSustained } from "../../../hooks/useIsSustained";
import { useOfflineStore } from "../../../store/offlineState";
import type { Tone } from "../../../theme/tokens";

/** Online, most edits and downloads end sooner, and showing the bar would only shift the screen. */
const SLOW_SYNC_DELAY_MS = 2000;

interface SyncSummary {
  message: string;
  tone: Tone;
  icon: IconName;
}

/** Says that the lists are partial or still downloading, or returns null. */
function useReplicaMessage(isOnline: boolean): string | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const statuses = Object.values(useOfflineStore((state) => state.statuses));
  const isPartial = statuses.some((status) => !status.isComplete);
  const isStillPartial = useIsSustained(isPartial, SLOW_SYNC_DELAY_MS);
  const downloads = compact(statuses.map((status) => status.progress));
  if (downloads.length > 0) {
    return t("offline.bar.progress", {
      received: formatNumber(sumBy(downloads, (download) => download.receivedCount)),
      total: formatNumber(sumBy(downloads, (download) => download.totalCount)),
    });
  }
  if (isPartial && !isOnline) return t("offline.bar.partial");
  if (isStillPartial) return t("offline.bar.downloading");
  return null;
}

/** What the sync bar says, or null when all is saved and current. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pendingCount = useCommandCount("pending");
  const rejectedCount = useCommandCount("rejected");
  const isStillPending = useIsSustained(pendingCount > 0, SLOW_SYNC_DELAY_MS);
  const showsPending = isOnline ? isStillPending : pendingCount > 0;
  const replicaMessage = useReplicaMessage(isOnline);
  const isStorageFull = useOfflineStore((state) =>
    Object.values(state.statuses).some((status) => status.isStorageFull),
  );

  const message = compact([
    !isOnline && t("offline.bar.offline"),
    rejectedCount > 0 && t("offline.bar.rejected", { count: rejectedCount }),
    showsPending && t("offline.bar.pending", { count: pendingCount }),
    replicaMessage ?? (isStorageFull && t("offline.bar.storageFull")),
  ]).join(" · ");
  if (!message) return null;
  if (rejectedCount > 0) return { message, tone: "danger", icon: "alert-circle-outline" };
  if (!isOnline) return { message, tone: "warning", icon: "cloud-off-outline" };
  if (isStorageFull && !replicaMessage) return { message, tone: "warning", icon: "alert-outline" };
  return { message, tone: "info", icon: "cloud-sync-outline" };
}
