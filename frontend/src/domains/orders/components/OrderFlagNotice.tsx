import type { Order } from "@bielora/core/orders/order";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { callOperation } from "../../../services/callOperation";

export function OrderFlagNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dismissal = useAsyncAction(() =>
    callOperation("orders", "dismissOrderFlag", { orderId: order.id }),
  );
  if (!order.flag) return null;
  return (
    <>
      <Notice
        tone="warning"
        message={t(`orders.flags.${order.flag}.message`, { skus: order.flaggedSkus.join(", ") })}
        action={
          // A draft's flag clears when the draft is confirmed or cancelled.
          order.state !== "draft" && (
            <Button
              variant="secondary"
              label={t("orders.dismissFlag")}
              isLoading={dismissal.isRunning}
              onPress={dismissal.run}
            />
          )
        }
      />
      <ErrorNotice error={dismissal.error} />
    </>
  );
}
