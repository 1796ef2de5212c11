import type { Backfill } from "@bielora/core/channels/channel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LabelledProgress } from "../../../components/ui/LabelledProgress";
import { useFormatters } from "../../../hooks/useFormatters";

export function BackfillProgress({ backfill }: { backfill: Backfill }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // Parts added during the backfill can take the scanned count past the initial total.
  const totalCount = Math.max(backfill.totalCount, backfill.scannedCount);
  const label = t("channels.detail.progress", {
    done: formatNumber(backfill.scannedCount),
    total: formatNumber(totalCount),
  });
  return (
    <LabelledProgress label={label} fraction={backfill.scannedCount / Math.max(totalCount, 1)} />
  );
}
