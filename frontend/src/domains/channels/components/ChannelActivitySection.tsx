import type { Channel } from "@bielora/core/channels/channel";
import { SYNC_JOBS, type SyncJob } from "@bielora/core/channels/syncJob";
import type { QuerySpec } from "@bielora/core/common/query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { SyncJobItem } from "./SyncJobItem";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useQueryCount } from "../../../hooks/useQueryCount";
import { useThrottledValue } from "../hooks/useThrottledValue";

const LATEST_JOB_COUNT = 5;

const FILTERS_BY_STATUS = {
  listed: [["isListed", "==", true]],
  pending: [["state", "==", "pending"]],
  failed: [["state", "==", "failed"]],
} satisfies Record<string, QuerySpec<SyncJob>["where"]>;

interface JobCountRowProps {
  channelId: string;
  status: keyof typeof FILTERS_BY_STATUS;
  revision: string;
}

function JobCountRow({ channelId, status, revision }: JobCountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = useQueryCount(
    {
      collection: SYNC_JOBS,
      where: [["channelId", "==", channelId], ...FILTERS_BY_STATUS[status]],
    },
    revision,
  ).data;
  return (
    <DetailRow
      label={t(`channels.jobStatus.${status}`)}
      value={count === undefined ? "–" : formatNumber(count)}
    />
  );
}

export function ChannelActivitySection({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const latestJobs = usePagedQuery(
    {
      collection: SYNC_JOBS,
      where: [["channelId", "==", channel.id]],
      orderBy: ["updatedAt", "desc"],
    },
    LATEST_JOB_COUNT,
  );
  const revision = useThrottledValue(
    latestJobs.data?.map((job) => job.id + job.state).join() ?? "",
  );

  function renderJobs(jobs: SyncJob[]): ReactNode {
    if (jobs.length === 0) {
      return <AppText color="secondaryText">{t("channels.detail.noActivity")}</AppText>;
    }
    return jobs.map((job) => (
      <SyncJobItem
        key={job.id}
        job={job}
        variant="plain"
        title={job.title}
        onPress={() => router.navigate(`/stock/${job.partId}`)}
      />
    ));
  }

  return (
    <Section title={t("channels.detail.listings")}>
      <JobCountRow channelId={channel.id} status="listed" revision={revision} />
      <JobCountRow channelId={channel.id} status="pending" revision={revision} />
      <JobCountRow channelId={channel.id} status="failed" revision={revision} />
      <Divider />
      <RemoteContent source={latestJobs} skeletonRowCount={2}>
        {renderJobs}
      </RemoteContent>
    </Section>
  );
}
