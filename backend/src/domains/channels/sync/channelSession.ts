import type { ChannelConnector } from "@bielora/core/channels/connector";

import type { CompanyContext } from "../../../auth/context";
import {
  type ConnectionOptions,
  type OpenConnection,
  openConnection,
} from "../connection/openConnection";
import { requireProvider } from "../connection/providers";

export interface ChannelSession extends CompanyContext {
  channelId: string;
  connector: ChannelConnector;
  connection: OpenConnection;
}

export async function openChannelSession(
  context: CompanyContext,
  channelId: string,
  options?: ConnectionOptions,
): Promise<ChannelSession> {
  const connection = await openConnection(context, channelId, options);
  const connector = requireProvider(context.channelConnectors, connection.record.providerId);
  return { ...context, channelId, connector, connection };
}
