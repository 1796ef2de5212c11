import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/feedback/EmptyState";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Button } from "../../../components/ui/Button";
import { RecordList } from "../../../components/ui/RecordList";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePermission } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";
import { FailedJobItem } from "../components/FailedJobItem";
import { getChannelName, useChannels } from "../hooks/useChannels";
import { useFailedOrderSyncJobs, useFailedSyncJobs } from "../hooks/useFailedSyncs";

function RetryAllButton(): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction(async () => {
    await callOperation("channels", "retryFailedSyncJobs", null);
    showToast(t("channels.failed.queued"));
  });
  return (
    <>
      <ErrorNotice error={retry.error} />
      <ButtonRow>
        <Button
          icon="refresh"
          label={t("channels.failed.retryAll")}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      </ButtonRow>
    </>
  );
}

export function FailedSyncsScreen(): ReactNode {
  const { t } = useTranslation();
  const channels = useChannels().data;
  const orderJobs = useFailedOrderSyncJobs();
  const listingJobs = useFailedSyncJobs();
  const canRetryAll = usePermission("channels.manage") && Boolean(listingJobs.data?.length);
  const source = {
    data: orderJobs.data && listingJobs.data && [...orderJobs.data, ...listingJobs.data],
    error: orderJobs.error ?? listingJobs.error,
    retry(): void {
      orderJobs.retry();
      listingJobs.retry();
    },
    loadMore(): void {
      orderJobs.loadMore();
      listingJobs.loadMore();
    },
  };
  return (
    <Screen
      title={t("channels.failed.title")}
      width="form"
      isScrollable={false}
      footer={canRetryAll && <RetryAllButton />}
    >
      <RecordList
        source={source}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t("channels.failed.emptyTitle")}
            description={t("channels.failed.emptyDescription")}
          />
        }
        renderRecord={(job) => (
          <FailedJobItem
            job={job}
            channelName={getChannelName(channels, job.channelId)}
            variant="card"
          />
        )}
      />
    </Screen>
  );
}
