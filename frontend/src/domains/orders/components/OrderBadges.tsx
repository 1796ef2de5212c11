import type { Order, OrderState } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { Badge } from "../../../components/ui/Badge";
import type { Tone } from "../../../theme/tokens";

const TONE_BY_STATE: Record<OrderState, Tone> = {
  draft: "warning",
  confirmed: "info",
  shipped: "success",
  cancelled: "neutral",
};

export function OrderBadges({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Badge label={t(`orders.states.${order.state}`)} tone={TONE_BY_STATE[order.state]} />
      {order.invoiceId && <Badge icon="file-document-outline" label={t("orders.invoiced")} />}
      {order.flag && (
        <Badge tone="danger" icon="alert-outline" label={t(`orders.flags.${order.flag}.label`)} />
      )}
    </Row>
  );
}
