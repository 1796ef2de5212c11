import type { ConnectionSummary } from "@bielora/core/channels/connectionForm";
import type { Credentials, Provider } from "@bielora/core/channels/provider";

import { decryptCredentials, getConnectionReference } from "./connectionRecord";
import {
  findChannelConnector,
  getAllProviders,
  requireProvider,
  summarizeProvider,
} from "./providers";
import type { CompanyContext } from "../../../auth/context";

export function getWebhookUrl(context: CompanyContext, channelId: string): string {
  return `${context.functionsUrl}/webhook/channels/${context.companyId}/${channelId}`;
}

export function getStoredSecretKeys(provider: Provider, credentials: Credentials): string[] {
  return provider.descriptor.fields
    .filter((field) => field.type === "secret" && credentials[field.key])
    .map((field) => field.key);
}

export async function getConnection(
  context: CompanyContext,
  { connectionId }: { connectionId: string },
): Promise<ConnectionSummary | null> {
  const record = (await getConnectionReference(context, connectionId).get()).data();
  if (!record) return null;
  const provider = requireProvider(getAllProviders(context), record.providerId);
  const instructions = findChannelConnector(context, record.providerId)?.webhook?.instructions;
  return {
    id: record.id,
    provider: summarizeProvider(context, provider),
    settings: record.settings,
    storedSecretKeys: getStoredSecretKeys(provider, decryptCredentials(context, record)),
    isAuthorized: !provider.oauth || record.encryptedCredentials !== null,
    isConnected: record.connectedAt !== null,
    categories: record.categories,
    manualWebhook: instructions ? { url: getWebhookUrl(context, record.id), instructions } : null,
  };
}
