import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";
import { useIsPending } from "../../../hooks/useReplica";

interface PendingBadgeProps {
  collection: { name: string };
  id: string;
}

/** Renders only while an edit of the record has yet to reach the server. */
export function PendingBadge({ collection, id }: PendingBadgeProps): ReactNode {
  const { t } = useTranslation();
  const isPending = useIsPending(collection, id);
  if (!isPending) return null;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t("offline.pending")} />;
}
