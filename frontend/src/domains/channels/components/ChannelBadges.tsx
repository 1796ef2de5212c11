import type { Channel } from "@bielora/core/channels/channel";
import { isOnOffer } from "@bielora/core/channels/offer";
import { getSyncJobId } from "@bielora/core/channels/syncJob";
import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import { partition } from "es-toolkit";
import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";
import { useSession } from "../../../hooks/useSession";
import { useChannels } from "../hooks/useChannels";
import { useFailedSyncJobs } from "../hooks/useFailedSyncs";

const MAX_MARKED_FAILURE_COUNT = 200;

const BadgeContext = createContext({ channels: [] as Channel[], failedJobIds: new Set<string>() });

/** Loads once, for a whole list, what its rows' `ChannelBadges` need. */
export function ChannelBadgesProvider({ children }: { children: ReactNode }): ReactNode {
  const channels = useChannels().data;
  const failedJobs = useFailedSyncJobs(MAX_MARKED_FAILURE_COUNT).data;
  const value = useMemo(
    () => ({
      channels: (channels ?? []).filter(({ kind }) => kind === "marketplace" || kind === "store"),
      failedJobIds: new Set(failedJobs?.map((job) => job.id)),
    }),
    [channels, failedJobs],
  );
  return <BadgeContext value={value}>{children}</BadgeContext>;
}

/** One badge for the channels that offer `part`, and one per failed sync. Place it in a `Row`. */
export function ChannelBadges({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const { country } = useSession().company;
  const { channels, failedJobIds } = useContext(BadgeContext);
  const [failedChannels, otherChannels] = partition(channels, (channel) =>
    failedJobIds.has(getSyncJobId(channel.id, part.id)),
  );
  const [firstChannel, ...moreChannels] = otherChannels.filter(
    (channel) => getAvailableQuantity(part) > 0 && isOnOffer(part, channel, country),
  );
  const countSuffix = moreChannels.length > 0 ? ` +${moreChannels.length}` : "";
  return (
    <>
      {firstChannel && (
        <Badge tone="info" icon="storefront-outline" label={firstChannel.name + countSuffix} />
      )}
      {failedChannels.map(({ id, name }) => (
        <Badge
          key={id}
          tone="danger"
          icon="alert-circle-outline"
          label={t("channels.listings.failedBadge", { channel: name })}
        />
      ))}
    </>
  );
}
