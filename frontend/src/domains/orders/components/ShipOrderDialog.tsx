import { type Order, shipmentSchema } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OrderLineSummary } from "./OrderLineSummary";
import { FormDialog } from "../../../components/forms/FormDialog";
import { TextField } from "../../../components/forms/TextField";
import { AppText } from "../../../components/ui/AppText";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";

export function ShipOrderDialog({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const form = useZodForm(shipmentSchema, { carrier: "", trackingNumber: "" });
  return (
    <FormDialog
      title={t("orders.ship.title")}
      form={form}
      submitLabel={t("orders.ship.action")}
      onSubmit={(shipment) =>
        callOperation("orders", "shipOrder", { orderId: order.id, ...shipment })
      }
      onClose={onClose}
    >
      <AppText color="secondaryText">{t("orders.ship.message")}</AppText>
      <OrderLineSummary lines={order.lines} />
      <TextField
        control={form.control}
        name="carrier"
        autoFocus={isWide}
        label={t("orders.fields.carrier")}
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="trackingNumber"
        kind="code"
        label={t("orders.fields.trackingNumber")}
        hint={t("orders.ship.hint")}
      />
    </FormDialog>
  );
}
