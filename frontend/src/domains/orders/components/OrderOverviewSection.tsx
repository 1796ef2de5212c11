import type { Order } from "@bielora/core/orders/order";
import { getReservationDeadline } from "@bielora/core/storefront/storeOrder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OrderBadges } from "./OrderBadges";
import { Notice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { useChannelNames } from "../hooks/useChannelNames";

const TIMESTAMP_FIELDS = ["createdAt", "confirmedAt", "shippedAt", "cancelledAt"] as const;

export function OrderOverviewSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getChannelName } = useChannelNames();
  const deadline = getReservationDeadline(order);
  return (
    <Section>
      <OrderBadges order={order} />
      {deadline && (
        <Notice message={t("orders.reservedUntil", { time: formatDateTime(deadline) })} />
      )}
      {order.customerId ? (
        <LinkItem
          href={`/customers/${order.customerId}`}
          icon="account-outline"
          title={order.customerName}
        />
      ) : (
        <ListItem
          variant="plain"
          title={t("customers.walkIn")}
          leading={<IconTile icon="walk" tone="neutral" />}
        />
      )}
      <DetailRow label={t("orders.fields.channel")} value={getChannelName(order.channel)} />
      {TIMESTAMP_FIELDS.map((field) => (
        <DetailRow
          key={field}
          label={t(`orders.fields.${field}`)}
          value={order[field] && formatDateTime(order[field])}
        />
      ))}
      <DetailRow label={t("orders.fields.carrier")} value={order.carrier} />
      <DetailRow
        isMonospace
        label={t("orders.fields.trackingNumber")}
        value={order.trackingNumber}
      />
    </Section>
  );
}
