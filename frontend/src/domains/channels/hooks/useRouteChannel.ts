import { type Channel, CHANNELS } from "@bielora/core/channels/channel";
import { useLocalSearchParams } from "expo-router";

import { useDocument } from "../../../hooks/useDocument";
import type { RemoteData } from "../../../hooks/useSubscription";

/** The channel that the route's `id` names. `data` is null if it was removed. */
export function useRouteChannel(): RemoteData<Channel | null> {
  const source = useDocument(CHANNELS, useLocalSearchParams<{ id: string }>().id);
  return source.data?.removedAt ? { ...source, data: null } : source;
}
