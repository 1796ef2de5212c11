import { CUSTOMERS } from "@bielora/core/customers/customer";
import { ORDERS } from "@bielora/core/orders/order";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { useDocument } from "../../../hooks/useDocument";
import { useReplicaRecord } from "../../../hooks/useReplica";
import { OrderForm } from "../components/OrderForm";

export function EditOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderSource = useDocument(ORDERS, id);
  const customerId = orderSource.data?.customerId ?? null;
  const customerSource = useReplicaRecord(CUSTOMERS, customerId);
  const isCustomerPending = customerId !== null && customerSource.data === undefined;
  return (
    <RecordScreen
      title={t("orders.edit")}
      source={isCustomerPending ? { ...customerSource, data: undefined } : orderSource}
    >
      {(order) => (
        <OrderForm
          order={order}
          values={{ fields: order, customer: customerSource.data ?? null }}
        />
      )}
    </RecordScreen>
  );
}
