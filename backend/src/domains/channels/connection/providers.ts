import type { ProviderSummary } from "@bielora/core/channels/connectionForm";
import type { ChannelConnector } from "@bielora/core/channels/connector";
import type { Provider } from "@bielora/core/channels/provider";
import { DomainError } from "@bielora/core/common/errors";

import type { CompanyContext } from "../../../auth/context";
import { getCompanyReference, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";

export function findChannelConnector(
  { channelConnectors }: Dependencies,
  providerId: string,
): ChannelConnector | undefined {
  return channelConnectors.find((connector) => connector.descriptor.id === providerId);
}

/** Throws `connection-provider-missing` if this deployment does not include `providerId`. */
export function requireProvider<T extends Provider>(
  providers: readonly T[],
  providerId: string,
): T {
  const provider = providers.find(({ descriptor }) => descriptor.id === providerId);
  if (!provider) throw new DomainError("connection-provider-missing");
  return provider;
}

export function getAllProviders(dependencies: Dependencies): Provider[] {
  const { channelConnectors, invoicingConnectors, catalogueProviders } = dependencies;
  return [...channelConnectors, ...invoicingConnectors, ...catalogueProviders];
}

export function summarizeProvider(dependencies: Dependencies, provider: Provider): ProviderSummary {
  return {
    ...provider.descriptor,
    usesOAuth: provider.oauth !== undefined,
    requirements: findChannelConnector(dependencies, provider.descriptor.id)?.requirements ?? [],
  };
}

/** Returns every provider except the invoicing software of other countries. */
export async function listCompanyProviders(context: CompanyContext): Promise<Provider[]> {
  const { country } = await readRequired(getCompanyReference(context));
  const invoicingConnectors = context.invoicingConnectors.filter(
    (connector) => connector.country === country,
  );
  return getAllProviders({ ...context, invoicingConnectors });
}
