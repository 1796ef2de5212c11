import type { CategoryMap } from "@bielora/core/channels/categoryMap";
import type { ChannelCategory } from "@bielora/core/channels/connector";

import { getConnectionReference } from "./connectionRecord";
import type { CompanyContext } from "../../../auth/context";
import { readRequired } from "../../../db/references";
import { openChannelSession } from "../sync/channelSession";
import { updateChannel } from "../updateChannel";

export async function listCategories(
  context: CompanyContext,
  { channelId }: { channelId: string },
): Promise<ChannelCategory[]> {
  const { connector, connection } = await openChannelSession(context, channelId);
  return connector.listCategories(connection);
}

export async function saveCategories(
  context: CompanyContext,
  { channelId, categories }: { channelId: string; categories: CategoryMap },
): Promise<void> {
  const reference = getConnectionReference(context, channelId);
  await readRequired(reference);
  await reference.update({ categories });
  await updateChannel(context, channelId, () => ({ resend: "changed" }));
}
