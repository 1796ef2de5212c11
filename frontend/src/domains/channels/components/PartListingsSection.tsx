import { type Channel, hasListings } from "@bielora/core/channels/channel";
import { getChannelPriceCents, getExclusionReason, isOnOffer } from "@bielora/core/channels/offer";
import { getSyncJobId, SYNC_JOBS } from "@bielora/core/channels/syncJob";
import { getAvailableQuantity, type Part } from "@bielora/core/stock/part";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncJobItem } from "./SyncJobItem";
import { Section } from "../../../components/layout/Section";
import { Badge } from "../../../components/ui/Badge";
import { ListItem } from "../../../components/ui/ListItem";
import { useDocument } from "../../../hooks/useDocument";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";
import { useChannels } from "../hooks/useChannels";

function ListingItem({ part, channel }: { part: Part; channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { country } = useSession().company;
  const job = useDocument(
    SYNC_JOBS,
    hasListings(channel) ? getSyncJobId(channel.id, part.id) : null,
  );
  const isForSale = getAvailableQuantity(part) > 0 && isOnOffer(part, channel, country);

  function getDescription(): string | undefined {
    if (isForSale) return formatMoney(getChannelPriceCents(part.priceCents, channel));
    return channel.conditions.includes(part.condition)
      ? undefined
      : t("channels.listings.conditionExcluded");
  }

  function renderBadge(): ReactNode {
    if (!isForSale) return <Badge label={t("channels.listings.notListed")} />;
    return hasListings(channel) ? (
      <Badge tone="warning" label={t("channels.jobStatus.pending")} />
    ) : (
      <Badge tone="success" label={t("channels.jobStatus.listed")} />
    );
  }

  const itemProps = { title: channel.name, description: getDescription() };
  if (job.data) return <SyncJobItem variant="plain" job={job.data} {...itemProps} />;
  return (
    <ListItem variant="plain" {...itemProps}>
      {renderBadge()}
    </ListItem>
  );
}

/** The state of `part` on each enabled channel, or nothing if the company has none. */
export function PartListingsSection({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const { country } = useSession().company;
  const channels = useChannels().data?.filter(
    ({ enabled, kind }) => enabled && kind !== "invoicing",
  );
  if (!channels?.length) return null;
  const isFullyReserved = getAvailableQuantity(part) === 0;
  const reason = getExclusionReason(part, country) ?? (isFullyReserved ? "reserved" : null);
  return (
    <Section
      title={t("common.navigation.channels")}
      description={reason ? t(`channels.listings.excluded.${reason}`) : undefined}
    >
      {channels.map((channel) => (
        <ListingItem key={channel.id} part={part} channel={channel} />
      ))}
    </Section>
  );
}
