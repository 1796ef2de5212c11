import type { SyncJob } from "@bielora/core/channels/syncJob";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";

const TONE_BY_STATUS = {
  pending: "warning",
  failed: "danger",
  listed: "success",
  withdrawn: "neutral",
} as const;

export function SyncJobBadge({ job }: { job: SyncJob }): ReactNode {
  const { t } = useTranslation();
  const sentStatus = job.isListed ? "listed" : "withdrawn";
  const status = job.state === "sent" ? sentStatus : job.state;
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`channels.jobStatus.${status}`)} />;
}
