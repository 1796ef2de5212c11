import { STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import type { Order } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OrderLineSummary } from "./OrderLineSummary";
import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Notice } from "../../../components/feedback/Notice";
import { callOperation } from "../../../services/callOperation";

export function CancelOrderDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isBuyerUnaware = order.externalId !== null && order.flag !== "cancellation-requested";
  const noticeKey = order.channel === STORE_CHANNEL_ID ? "storeNotice" : "channelNotice";
  return (
    <ConfirmDialog
      isDestructive
      title={t("orders.cancel.title")}
      message={t("orders.cancel.message")}
      confirmLabel={t("orders.cancel.action")}
      cancelLabel={t("orders.cancel.keep")}
      onConfirm={() => callOperation("orders", "cancelOrder", { orderId: order.id })}
      onClose={onClose}
    >
      <OrderLineSummary lines={order.lines} />
      {isBuyerUnaware && <Notice tone="warning" message={t(`orders.cancel.${noticeKey}`)} />}
    </ConfirmDialog>
  );
}
