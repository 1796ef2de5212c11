import { formatDelta, type StockMove } from "@bielora/core/stock/stockMove";
import type { ReactNode } from "react";

import { Badge } from "../../../components/ui/Badge";

export function DeltaBadge({ move }: { move: StockMove }): ReactNode {
  if (move.delta === 0) {
    const icon = move.reservedDelta > 0 ? "lock-outline" : "lock-open-variant-outline";
    return <Badge icon={icon} label={String(Math.abs(move.reservedDelta))} />;
  }
  return <Badge tone={move.delta > 0 ? "success" : "info"} label={formatDelta(move.delta)} />;
}
