import { ORDERS } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { OrderListItem } from "../../orders/components/OrderListItem";
import { useChannelNames } from "../../orders/hooks/useChannelNames";

const PAGE_SIZE = 10;

export function CustomerOrdersSection({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { getChannelName } = useChannelNames();
  const source = usePagedQuery(
    {
      collection: ORDERS,
      where: [["customerId", "==", customerId]],
      orderBy: ["createdAt", "desc"],
    },
    PAGE_SIZE,
  );
  return (
    <Section title={t("common.navigation.orders")}>
      <RemoteContent source={source} skeletonRowCount={2}>
        {(orders) =>
          orders.map((order) => (
            <OrderListItem
              key={order.id}
              variant="plain"
              order={order}
              channelName={getChannelName(order.channel)}
            />
          ))
        }
      </RemoteContent>
      {source.data?.length === 0 && (
        <AppText color="secondaryText">{t("customers.orders.empty")}</AppText>
      )}
      {source.hasMore && (
        <Button variant="text" label={t("common.showMore")} onPress={source.loadMore} />
      )}
    </Section>
  );
}
