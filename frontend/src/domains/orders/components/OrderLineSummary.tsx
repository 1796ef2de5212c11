import type { OrderLine } from "@bielora/core/orders/order";
import type { ReactNode } from "react";

import { AppText } from "../../../components/ui/AppText";
import { useFormatters } from "../../../hooks/useFormatters";

/** Lists quantities and titles in a confirmation dialog. */
export function OrderLineSummary({ lines }: { lines: OrderLine[] }): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <AppText variant="labelLarge">
      {lines.map((line) => `${formatNumber(line.qty)} × ${line.title}`).join("\n")}
    </AppText>
  );
}
