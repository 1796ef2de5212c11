import {
  buildChannel,
  type Channel,
  CHANNELS,
  WEBSITE_CHANNEL_ID,
} from "@bielora/core/channels/channel";
import { DomainError } from "@bielora/core/common/errors";

import { buildConnectionRecord, getConnectionReference } from "./connection/connectionRecord";
import { listCompanyProviders, requireProvider } from "./connection/providers";
import type { CompanyContext } from "../../auth/context";
import { tryConditionalWrite } from "../../db/conditionalWrite";
import { getCollection } from "../../db/references";

const MAX_CHANNEL_COUNT = 20;

function assertChannelAllowed(channel: Channel, storedChannels: Channel[]): void {
  const channels = storedChannels.filter(({ removedAt }) => removedAt === null);
  if (channels.length >= MAX_CHANNEL_COUNT) {
    throw new DomainError("channel-limit-reached", { maximum: MAX_CHANNEL_COUNT });
  }
  if (channel.kind === "invoicing" && channels.some(({ kind }) => kind === "invoicing")) {
    throw new DomainError("channel-invoicing-exists");
  }
}

/** Creates a disabled channel with an empty connection. Does nothing if `channelId` exists. */
export async function createChannel(
  context: CompanyContext,
  { channelId, providerId }: { channelId: string; providerId: string },
): Promise<void> {
  const provider = requireProvider(await listCompanyProviders(context), providerId);
  const { kind, name } = provider.descriptor;
  if (kind === "catalogue") throw new DomainError("invalid-input", { field: "providerId" });
  const identity = { id: channelId, companyId: context.companyId, providerId };
  const channel = buildChannel({ ...identity, kind, name, createdAt: context.getNow() });

  const collection = getCollection(context, CHANNELS);
  await context.firestore.runTransaction(async (transaction) => {
    const storedChannels = (await transaction.get(collection)).docs.map((stored) => stored.data());
    if (storedChannels.some(({ id }) => id === channelId)) return;
    assertChannelAllowed(channel, storedChannels);
    transaction.create(collection.doc(channelId), channel);
    transaction.create(getConnectionReference(context, channelId), buildConnectionRecord(identity));
  });
}

/** The channel starts enabled, so that creating it does not change what the API returns. */
export async function createWebsiteChannel(
  context: CompanyContext,
  { name }: { name: string },
): Promise<void> {
  const channel = buildChannel({
    id: WEBSITE_CHANNEL_ID,
    companyId: context.companyId,
    kind: "website",
    providerId: null,
    name,
    createdAt: context.getNow(),
  });
  const reference = getCollection(context, CHANNELS).doc(channel.id);
  await tryConditionalWrite(reference.create({ ...channel, enabled: true }));
}
