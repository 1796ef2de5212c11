import type { OrderSyncJob } from "@bielora/core/channels/syncJob";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePermission } from "../../../hooks/useSession";
import { translateError } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";

interface OrderSyncJobItemProps {
  job: OrderSyncJob;
  channelName: string;
  variant: "card" | "plain";
}

export function OrderSyncJobItem({ job, channelName, variant }: OrderSyncJobItemProps): ReactNode {
  const { t } = useTranslation();
  const canManage = usePermission("channels.manage");
  const request = useAsyncAction((operation: "retryOrderSyncJob" | "dismissOrderSyncJob") =>
    callOperation("channels", operation, { jobId: job.id }),
  );
  const error = request.error ?? job.error;
  return (
    <ListItem
      variant={variant}
      title={t(`channels.orderJobs.${job.action}.title`, { reference: job.externalOrderId })}
      description={channelName}
    >
      {error && <AppText>{translateError(error)}</AppText>}
      <AppText variant="labelLarge">{t(`channels.orderJobs.${job.action}.advice`)}</AppText>
      {canManage && (
        <Row>
          {job.action === "ship" && (
            <Button
              variant="text"
              label={t("common.retry")}
              isDisabled={request.isRunning}
              onPress={() => request.run("retryOrderSyncJob")}
            />
          )}
          <Button
            variant="text"
            label={t("channels.orderJobs.dismiss")}
            isDisabled={request.isRunning}
            onPress={() => request.run("dismissOrderSyncJob")}
          />
        </Row>
      )}
    </ListItem>
  );
}
