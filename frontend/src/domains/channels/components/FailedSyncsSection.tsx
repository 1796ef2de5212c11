import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailedJobItem } from "./FailedJobItem";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { getChannelName, useChannels } from "../hooks/useChannels";
import { LATEST_FAILURE_COUNT } from "../hooks/useFailedSyncCount";
import { useFailedOrderSyncJobs, useFailedSyncJobs } from "../hooks/useFailedSyncs";

/** The latest failed jobs with their reasons, or nothing. */
export function FailedSyncsSection(): ReactNode {
  const { t } = useTranslation();
  const channels = useChannels().data;
  const { data: orderJobs = [] } = useFailedOrderSyncJobs(LATEST_FAILURE_COUNT);
  const { data: listingJobs = [] } = useFailedSyncJobs(LATEST_FAILURE_COUNT);
  const jobs = [...orderJobs, ...listingJobs].slice(0, LATEST_FAILURE_COUNT);
  if (jobs.length === 0) return null;
  return (
    <Section
      title={t("channels.failed.title")}
      action={
        <Button
          variant="text"
          label={t("channels.failed.showAll")}
          onPress={() => router.navigate("/channels/failed")}
        />
      }
    >
      {jobs.map((job) => (
        <FailedJobItem
          key={job.id}
          job={job}
          channelName={getChannelName(channels, job.channelId)}
          variant="plain"
        />
      ))}
    </Section>
  );
}
