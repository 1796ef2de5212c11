import { type Channel, CHANNELS } from "@bielora/core/channels/channel";

import { usePagedQuery } from "../../../hooks/usePagedQuery";
import type { RemoteData } from "../../../hooks/useSubscription";

const MAX_CHANNEL_COUNT = 200;

/** All channels, oldest first. Removed ones are included, since orders still refer to them. */
export function useChannels(): RemoteData<Channel[]> {
  return usePagedQuery({ collection: CHANNELS, orderBy: ["createdAt", "asc"] }, MAX_CHANNEL_COUNT);
}

export function getChannelName(channels: Channel[] | undefined, channelId: string): string {
  return channels?.find((channel) => channel.id === channelId)?.name ?? "";
}
