import type { Order } from "@bielora/core/orders/order";
import { uniq } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OrderLinesEditor } from "./OrderLinesEditor";
import { OrderTotals } from "./OrderTotals";
import { FormScreen } from "../../../components/forms/FormScreen";
import { MoneyField } from "../../../components/forms/NumberField";
import { SelectField } from "../../../components/forms/SelectField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { CustomerPicker } from "../../customers/components/CustomerPicker";
import { useChannelNames } from "../hooks/useChannelNames";
import { type OrderEditorValues, useOrderEditor } from "../hooks/useOrderEditor";
import { saveDraftOrder } from "../services/saveDraftOrder";

interface OrderFormProps {
  /** The stored draft, or null for a new order. */
  order: Order | null;
  /** Read on mount, and again when the user reloads after a version conflict. */
  values: OrderEditorValues;
}

export function OrderForm({ order, values }: OrderFormProps): ReactNode {
  const { t } = useTranslation();
  const { selectableChannels, getChannelName } = useChannelNames();
  const [orderId] = useState(() => order?.id ?? randomUUID());
  const [loadedVersion, setLoadedVersion] = useState(order?.version ?? null);
  const editor = useOrderEditor(values);
  const { control } = editor.form;
  const currentFields = useWatch({ control });
  const channels = uniq([...selectableChannels, values.fields.channel]);

  function reloadOrder(): void {
    editor.resetValues(values);
    setLoadedVersion(order?.version ?? null);
  }

  return (
    <FormScreen
      width="page"
      title={t(order ? "orders.edit" : "orders.add")}
      form={editor.form}
      submitLabel={t("orders.saveDraft")}
      onSubmit={(fields) => saveDraftOrder(orderId, loadedVersion, fields)}
      onSaved={order ? undefined : () => router.replace(`/orders/${orderId}`)}
      onReload={reloadOrder}
    >
      <Section>
        <Columns minColumnWidth={260}>
          <CustomerPicker customer={editor.customer} onChange={editor.changeCustomer} />
          {!order?.externalId && (
            <SelectField
              control={control}
              name="channel"
              label={t("orders.fields.channel")}
              options={channels.map((value) => ({ value, label: getChannelName(value) }))}
            />
          )}
        </Columns>
      </Section>
      <Columns minColumnWidth={340}>
        <OrderLinesEditor editor={editor} />
        <Section>
          <Columns minColumnWidth={110}>
            <MoneyField
              control={control}
              name="shippingCents"
              label={t("orders.fields.shipping")}
            />
            <MoneyField
              control={control}
              name="discountCents"
              label={t("orders.fields.discount")}
            />
          </Columns>
          <OrderTotals order={currentFields} />
        </Section>
      </Columns>
    </FormScreen>
  );
}
