import { API_CHANNEL, MANUAL_CHANNELS } from "@bielora/core/orders/order";
import { useTranslation } from "react-i18next";

import { useChannels } from "../../channels/hooks/useChannels";

const BUILT_IN_CHANNELS = [...MANUAL_CHANNELS, API_CHANNEL] as const;

interface ChannelNames {
  /** The values of `Order.channel` that a person can choose. */
  selectableChannels: string[];
  getChannelName(channelId: string): string;
}

export function useChannelNames(): ChannelNames {
  const { t } = useTranslation();
  const channels = useChannels().data ?? [];
  const salesChannels = channels.filter(
    (channel) => channel.kind !== "invoicing" && !channel.removedAt,
  );
  return {
    selectableChannels: [...MANUAL_CHANNELS, ...salesChannels.map((channel) => channel.id)],
    getChannelName(channelId) {
      const builtInChannel = BUILT_IN_CHANNELS.find((id) => id === channelId);
      if (builtInChannel) return t(`orders.channels.${builtInChannel}`);
      return (
        channels.find((channel) => channel.id === channelId)?.name ?? t("orders.channels.other")
      );
    },
  };
}
