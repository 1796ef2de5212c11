import { getOrderReference, type Order } from "@bielora/core/orders/order";
import { previewTotals } from "@bielora/core/orders/orderLines";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OrderBadges } from "./OrderBadges";
import { AppText } from "../../../components/ui/AppText";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";

interface OrderListItemProps {
  order: Order;
  channelName: string;
  /** `plain` is for a customer's own screen, and so leaves out the customer's name. */
  variant?: "card" | "plain";
}

export function OrderListItem({
  order,
  channelName,
  variant = "card",
}: OrderListItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const totals = previewTotals(order);
  const lineTitles = order.lines.map((line) => line.title).join(", ");
  const isCard = variant === "card";
  const isDense = useIsWideLayout() && isCard;
  return (
    <ListItem
      variant={variant}
      title={isCard ? order.customerName || t("customers.walkIn") : lineTitles}
      onPress={() => router.navigate(`/orders/${order.id}`)}
      trailing={
        <>
          {totals && <AppText variant="titleSmall">{formatMoney(totals.totalCents)}</AppText>}
          {isDense && <OrderBadges order={order} />}
        </>
      }
    >
      {isCard && (
        <AppText color="secondaryText" numberOfLines={1}>
          {lineTitles}
        </AppText>
      )}
      <AppText variant="bodySmall" color="hintText" numberOfLines={1}>
        {[formatDate(order.createdAt), getOrderReference(order), channelName].join(" · ")}
      </AppText>
      {!isDense && <OrderBadges order={order} />}
    </ListItem>
  );
}
