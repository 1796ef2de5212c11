import type { OrderSyncJob, SyncJob } from "@bielora/core/channels/syncJob";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { OrderSyncJobItem } from "./OrderSyncJobItem";
import { SyncJobItem } from "./SyncJobItem";

interface FailedJobItemProps {
  job: SyncJob | OrderSyncJob;
  channelName: string;
  variant: "card" | "plain";
}

export function FailedJobItem({ job, channelName, variant }: FailedJobItemProps): ReactNode {
  if ("externalOrderId" in job) {
    return <OrderSyncJobItem job={job} channelName={channelName} variant={variant} />;
  }
  return (
    <SyncJobItem
      job={job}
      variant={variant}
      title={job.title}
      description={`${channelName} · ${job.sku}`}
      onPress={() => router.navigate(`/stock/${job.partId}`)}
    />
  );
}
