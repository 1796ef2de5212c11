import { getLineAmount } from "@bielora/core/invoices/totals";
import type { OrderLine } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLocalRecord } from "../../../hooks/useReplica";
import { useVatLabel } from "../hooks/useVatLabel";

/** A read-only line, with the stock number and bin that a picker needs. */
export function OrderLineItem({ line }: { line: OrderLine }): ReactNode {
  const { formatMoney, formatNumber } = useFormatters();
  const part = useLocalRecord(PARTS, line.partId);
  const vatLabel = useVatLabel(line);
  return (
    <ListItem
      variant="plain"
      title={line.title}
      description={`${formatNumber(line.qty)} × ${formatMoney(line.unitPriceCents)} · ${vatLabel}`}
      trailing={<AppText variant="labelLarge">{formatMoney(getLineAmount(line))}</AppText>}
      onPress={line.partId ? () => router.navigate(`/stock/${line.partId}`) : undefined}
    >
      {part && (
        <Row>
          <AppText isMonospace variant="bodySmall" color="secondaryText">
            {part.sku}
          </AppText>
          {part.location !== "" && <Badge icon="map-marker-outline" label={part.location} />}
        </Row>
      )}
    </ListItem>
  );
}
