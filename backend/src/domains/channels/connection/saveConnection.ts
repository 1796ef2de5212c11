import { type Channel, CHANNELS } from "@bielora/core/channels/channel";
import {
  CATALOGUE_CONNECTION_ID,
  type ConnectionValues,
  createConnectionSchema,
  fillConnectionValues,
  hasRemoteOptions,
} from "@bielora/core/channels/connectionForm";
import type { ChannelPricing } from "@bielora/core/channels/connector";
import type { SettingField, SettingOption, Provider } from "@bielora/core/channels/provider";
import { getVatMarkupBps, rebaseMarkupBps } from "@bielora/core/channels/vatMarkup";
import { DomainError } from "@bielora/core/common/errors";
import { parseInput } from "@bielora/core/common/validation";
import type { Company } from "@bielora/core/company/company";
import { omit, pickBy } from "es-toolkit";

import {
  decryptCredentials,
  getConnectionReference,
  updateStoredCredentials,
} from "./connectionRecord";
import { getStoredSecretKeys, getWebhookUrl } from "./getConnection";
import { type ConnectionDraft, type OpenConnection, openConnection } from "./openConnection";
import { findChannelConnector, getAllProviders, requireProvider } from "./providers";
import type { CompanyContext } from "../../../auth/context";
import { getCollection, readRequired } from "../../../db/references";
import { runChannelTask } from "../sync/runChannelTask";
import { updateChannel } from "../updateChannel";

interface ConnectionInput {
  connectionId: string;
  values: ConnectionValues;
}

interface DraftConnection {
  provider: Provider;
  draft: ConnectionDraft;
  connection: OpenConnection;
}

/** Validates the fields that `isIncluded` selects, and opens the connection with their values. */
async function openDraftConnection(
  context: CompanyContext,
  input: ConnectionInput,
  isIncluded: (field: SettingField) => boolean = () => true,
): Promise<DraftConnection> {
  const record = await readRequired(getConnectionReference(context, input.connectionId));
  const provider = requireProvider(getAllProviders(context), record.providerId);
  const fields = provider.descriptor.fields.filter(isIncluded);
  const storedSecretKeys = getStoredSecretKeys(provider, decryptCredentials(context, record));
  const values = parseInput(
    createConnectionSchema(fields, storedSecretKeys),
    fillConnectionValues(fields, input.values),
  );

  // Stored secrets and remote ids belong to the stored address and must never reach another one.
  const hasNewAddress = fields.some(
    ({ type, key }) =>
      type === "url" && record.settings[key] && record.settings[key] !== values[key],
  );
  if (hasNewAddress) throw new DomainError("connection-address-fixed");

  const secretKeys = fields.filter(({ type }) => type === "secret").map(({ key }) => key);
  const draft = {
    settings: omit(values, secretKeys),
    secrets: pickBy(
      values,
      (value, key) => secretKeys.includes(key) && value !== "",
    ) as ConnectionValues,
  };
  return { provider, draft, connection: await openConnection(context, record.id, { draft }) };
}

export async function loadConnectionOptions(
  context: CompanyContext,
  input: ConnectionInput,
): Promise<Record<string, SettingOption[]>> {
  const { provider, connection } = await openDraftConnection(
    context,
    input,
    (field) => !hasRemoteOptions(field),
  );
  return (await provider.loadOptions?.(connection)) ?? {};
}

/** Gives a new connection its VAT markup, and rebases the markup if the provider's basis changed. */
function getPricingChanges(
  channel: Channel,
  company: Company,
  { pricesIncludeVat }: ChannelPricing,
): Partial<Channel> {
  const markupBps = rebaseMarkupBps(
    channel.markupBps,
    channel.isConnected ? getVatMarkupBps(company, channel.pricesIncludeVat) : 0,
    getVatMarkupBps(company, pricesIncludeVat),
  );
  return { pricesIncludeVat, markupBps };
}

/** A failure only sets the channel's `lastError`, because polling delivers the orders too. */
async function registerWebhook(
  context: CompanyContext,
  channelId: string,
  providerId: string,
): Promise<void> {
  const webhook = findChannelConnector(context, providerId)?.webhook;
  if (!webhook?.register) return;
  const channel = await readRequired(getCollection(context, CHANNELS).doc(channelId));
  await runChannelTask(context, channel, async () =>
    webhook.register?.(await openConnection(context, channelId), getWebhookUrl(context, channelId)),
  );
}

/** Tests the values at the provider, and stores them only if it accepts them. */
export async function saveConnection(
  context: CompanyContext,
  input: ConnectionInput,
): Promise<void> {
  const { provider, draft, connection } = await openDraftConnection(context, input);
  const { company, record, connectedAt } = connection;
  await provider.testConnection(connection);
  const pricing = await findChannelConnector(context, record.providerId)?.getPricing(connection);
  if (pricing && pricing.currency !== company.currency) {
    throw new DomainError("channel-currency-mismatch", {
      currency: pricing.currency,
      companyCurrency: company.currency,
    });
  }

  await updateStoredCredentials(context, record.id, async (stored) => ({
    ...stored,
    ...draft.secrets,
  }));
  await getConnectionReference(context, record.id).update({
    settings: draft.settings,
    connectedAt,
  });
  if (record.id === CATALOGUE_CONNECTION_ID) return;
  await updateChannel(context, record.id, (channel) => ({
    changes: {
      ...(pricing && getPricingChanges(channel, company, pricing)),
      isConnected: true,
      lastError: null,
    },
    resend: "changed",
  }));
  await registerWebhook(context, record.id, record.providerId);
}
