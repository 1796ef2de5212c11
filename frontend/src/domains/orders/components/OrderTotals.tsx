import type { OrderFields } from "@bielora/core/orders/order";
import { previewTotals } from "@bielora/core/orders/orderLines";
import type { ReactNode } from "react";
import type { DeepPartial } from "react-hook-form";

import { TotalsSummary } from "../../invoices/components/TotalsSummary";

/** Renders nothing while an amount of `order` is missing or malformed. */
export function OrderTotals({ order }: { order: DeepPartial<OrderFields> }): ReactNode {
  const totals = previewTotals(order);
  return (
    totals && <TotalsSummary totals={totals} pricesIncludeVat={order.pricesIncludeVat ?? false} />
  );
}
