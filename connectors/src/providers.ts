import type { CatalogueProvider } from "@bielora/core/catalogue/provider";
import type { ChannelConnector } from "@bielora/core/channels/connector";

export function createChannelConnectors(_environment: NodeJS.ProcessEnv): ChannelConnector[] {
  return [];
}

export function createCatalogueProviders(): CatalogueProvider[] {
  return [];
}
