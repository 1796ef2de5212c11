import { isInvoiceable } from "@bielora/core/invoices/invoiceContent";
import { getOrderReference, type Order, ORDERS } from "@bielora/core/orders/order";
import { OPEN_ORDER_STATES } from "@bielora/core/orders/orderState";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { useDocument } from "../../../hooks/useDocument";
import { CreateInvoiceButton } from "../../invoices/components/CreateInvoiceButton";
import { OrderInvoiceSection } from "../../invoices/components/OrderInvoiceSection";
import { OrderActions } from "../components/OrderActions";
import { OrderFlagNotice } from "../components/OrderFlagNotice";
import { OrderLineItem } from "../components/OrderLineItem";
import { OrderOverviewSection } from "../components/OrderOverviewSection";
import { OrderRecipientSection } from "../components/OrderRecipientSection";
import { OrderTotals } from "../components/OrderTotals";

function renderFooter(order: Order): ReactNode {
  // The key clears the error of a refused confirmation once the draft has been edited.
  if (OPEN_ORDER_STATES.includes(order.state))
    return <OrderActions key={order.version} order={order} />;
  if (!isInvoiceable(order) || order.invoiceId) return null;
  return (
    <ButtonRow>
      <CreateInvoiceButton orderId={order.id} variant="primary" />
    </ButtonRow>
  );
}

function OrderDetail({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const editAction = {
    icon: "pencil-outline",
    label: t("common.edit"),
    onPress: () => router.navigate(`/orders/${order.id}/edit`),
  } as const;
  return (
    <Screen
      title={t("orders.reference", { reference: getOrderReference(order) })}
      actions={order.state === "draft" ? [editAction] : []}
      footer={renderFooter(order)}
    >
      <OrderFlagNotice order={order} />
      <Columns minColumnWidth={340}>
        <>
          <OrderOverviewSection order={order} />
          <OrderRecipientSection recipient={order.recipient} />
        </>
        <>
          <Section title={t("orders.lines.title")}>
            {order.lines.map((line, index) => (
              <OrderLineItem key={index} line={line} />
            ))}
            <Divider />
            <OrderTotals order={order} />
          </Section>
          <OrderInvoiceSection order={order} />
        </>
      </Columns>
    </Screen>
  );
}

export function OrderDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t("orders.title")} source={useDocument(ORDERS, id)}>
      {(order) => <OrderDetail order={order} />}
    </RecordScreen>
  );
}
