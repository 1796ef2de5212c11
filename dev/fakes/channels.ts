import type { ChannelConnector } from "@bielora/core/channels/connector";

export function createFakeChannelConnectors(_fakesUrl: string): ChannelConnector[] {
  return [];
}
