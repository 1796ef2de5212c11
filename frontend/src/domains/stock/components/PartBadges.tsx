import { type Part, PARTS } from "@bielora/core/stock/part";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";
import { PendingBadge } from "../../offline/components/PendingBadge";

/** Marks whatever is unusual about a part. Place it in a `Row`. */
export function PartStatusBadges({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PendingBadge collection={PARTS} id={part.id} />
      {part.status === "archived" && <Badge label={t("stock.archived")} />}
      {part.quantity === 0 && <Badge tone="danger" label={t("stock.outOfStock")} />}
      {part.reserved > 0 && (
        <Badge tone="warning" label={t("stock.reservedCount", { quantity: part.reserved })} />
      )}
      {part.isUnlisted && <Badge icon="eye-off-outline" label={t("stock.heldBack")} />}
    </>
  );
}

export function LocationBadge({ location }: { location: string }): ReactNode {
  return location !== "" && <Badge icon="map-marker-outline" label={location} />;
}
