import type { Channel } from "@bielora/core/channels/channel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/ui/Badge";

const TONE_BY_STATUS = {
  notConnected: "warning",
  error: "danger",
  sending: "info",
  withdrawing: "info",
  on: "success",
  off: "neutral",
} as const;

function getChannelStatus(channel: Channel): keyof typeof TONE_BY_STATUS {
  if (channel.providerId !== null && !channel.isConnected) return "notConnected";
  if (channel.lastError) return "error";
  if (channel.backfill) return channel.enabled ? "sending" : "withdrawing";
  return channel.enabled ? "on" : "off";
}

export function ChannelStatusBadge({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const status = getChannelStatus(channel);
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`channels.status.${status}`)} />;
}
