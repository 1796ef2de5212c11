import { type Channel, STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackfillProgress } from "./BackfillProgress";
import { ICON_BY_KIND } from "./channelIcons";
import { ChannelStatusBadge } from "./ChannelStatusBadge";
import { Chevron } from "./Chevron";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { translateError } from "../../../i18n/i18n";
import { useConditionsText } from "../hooks/useConditionsText";

export function ChannelItem({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatPercent } = useFormatters();
  const markupSign = channel.markupBps > 0 ? "+" : "";
  const markupText =
    channel.markupBps === 0 ? "" : ` · ${markupSign}${formatPercent(channel.markupBps)}`;
  const terms = useConditionsText(channel.conditions) + markupText;
  const href = channel.id === STORE_CHANNEL_ID ? "/channels/storefront" : `/channels/${channel.id}`;
  return (
    <ListItem
      variant="plain"
      title={channel.name}
      description={channel.kind === "invoicing" ? undefined : terms}
      leading={
        <IconTile icon={ICON_BY_KIND[channel.kind]} tone={channel.enabled ? "info" : "neutral"} />
      }
      trailing={<Chevron />}
      onPress={() => router.navigate(href)}
    >
      <Row>
        <ChannelStatusBadge channel={channel} />
        {channel.lastSyncAt && (
          <AppText variant="bodySmall" color="hintText">
            {t("channels.list.lastSync", { time: formatDateTime(channel.lastSyncAt) })}
          </AppText>
        )}
      </Row>
      {channel.lastError && <AppText color="error">{translateError(channel.lastError)}</AppText>}
      {channel.backfill && <BackfillProgress backfill={channel.backfill} />}
    </ListItem>
  );
}
