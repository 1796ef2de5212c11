import type { Order } from "@bielora/core/orders/order";
import { isActionAllowed } from "@bielora/core/orders/orderState";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CancelOrderDialog } from "./CancelOrderDialog";
import { ShipOrderDialog } from "./ShipOrderDialog";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { callOperation } from "../../../services/callOperation";

/** The footer of a draft or confirmed order. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<"ship" | "cancel" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const confirmation = useAsyncAction(() =>
    callOperation("orders", "confirmOrder", { orderId: order.id, version: order.version }),
  );
  return (
    <>
      <ErrorNotice error={confirmation.error} />
      <ButtonRow>
        <Button
          isDestructive
          variant="secondary"
          label={t("orders.cancel.action")}
          isDisabled={confirmation.isRunning}
          onPress={() => setOpenDialog("cancel")}
        />
        {isActionAllowed(order, "confirm") && (
          <Button
            label={t("orders.confirm")}
            isLoading={confirmation.isRunning}
            onPress={confirmation.run}
          />
        )}
        {isActionAllowed(order, "ship") && (
          <Button label={t("orders.ship.action")} onPress={() => setOpenDialog("ship")} />
        )}
      </ButtonRow>
      {openDialog === "ship" && <ShipOrderDialog order={order} onClose={closeDialog} />}
      {openDialog === "cancel" && <CancelOrderDialog order={order} onClose={closeDialog} />}
    </>
  );
}
