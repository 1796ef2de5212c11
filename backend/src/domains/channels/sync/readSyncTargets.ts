import { type Channel, CHANNELS, isSyncActive } from "@bielora/core/channels/channel";

import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "../../../db/references";

/** A channel that the sync engine maintains, with the country of its company. */
export interface SyncTarget {
  channel: Channel;
  country: string;
}

/** Returns no targets for a closed company. */
export async function readSyncTargets(scope: CompanyScope): Promise<SyncTarget[]> {
  const connected = await getCollection(scope, CHANNELS).where("isConnected", "==", true).get();
  const channels = connected.docs.map((snapshot) => snapshot.data()).filter(isSyncActive);
  if (channels.length === 0) return [];
  const { country, closedAt } = await readRequired(getCompanyReference(scope));
  return closedAt ? [] : channels.map((channel) => ({ channel, country }));
}
