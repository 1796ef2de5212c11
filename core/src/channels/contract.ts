import { z } from "zod";

import { apiKeyFieldsSchema } from "./apiKey";
import { categoryMapSchema } from "./categoryMap";
import { channelSettingsSchema, WEBSITE_CHANNEL_ID } from "./channel";
import {
  CATALOGUE_CONNECTION_ID,
  type ConnectionSummary,
  type ProviderSummary,
} from "./connectionForm";
import type { ChannelCategory } from "./connector";
import { MAX_SETTING_LENGTH, type SettingOption } from "./provider";
import type { Contract } from "../common/operation";
import { createTextSchema, documentIdSchema } from "../common/validation";

const access = "channels.manage";

/** The id of a channel with a provider. The app generates it, so that creation is idempotent. */
const providerChannelSchema = z.object({ channelId: z.uuid() });

/** Excludes the own store, which the storefront's operations manage. */
const channelSchema = z.object({ channelId: z.uuid().or(z.literal(WEBSITE_CHANNEL_ID)) });

const connectionSchema = z.object({
  connectionId: z.uuid().or(z.literal(CATALOGUE_CONNECTION_ID)),
});

const connectionValuesSchema = connectionSchema.extend({
  values: z.record(z.string().max(100), createTextSchema(MAX_SETTING_LENGTH)),
});

/** A channel id and a part id together can exceed the length that `documentIdSchema` allows. */
const jobSchema = z.object({ jobId: z.string().regex(/^(?!__)[\w~-]{1,400}$/) });

export const channelsContract = {
  listProviders: { access, input: z.null(), output: z.custom<ProviderSummary[]>() },
  createChannel: {
    access,
    input: providerChannelSchema.extend({ providerId: documentIdSchema }),
    output: z.void(),
  },
  createWebsiteChannel: {
    access,
    input: channelSettingsSchema.pick({ name: true }),
    output: z.void(),
  },
  saveChannelSettings: {
    access,
    input: channelSchema.extend({ settings: channelSettingsSchema }),
    output: z.void(),
  },
  enableChannel: { access, input: channelSchema, output: z.void() },
  disableChannel: {
    access,
    input: channelSchema.extend({ withdrawsListings: z.boolean() }),
    output: z.void(),
  },
  resendStock: { access, input: providerChannelSchema, output: z.void() },
  removeChannel: { access, input: providerChannelSchema, output: z.void() },

  getConnection: { access, input: connectionSchema, output: z.custom<ConnectionSummary | null>() },
  startAuthorization: {
    access,
    input: connectionSchema.extend({ platform: z.enum(["web", "native"]) }),
    output: z.object({ authorizationUrl: z.string(), returnUrl: z.string() }),
  },
  completeAuthorization: {
    access,
    input: z.object({ state: createTextSchema(100), code: createTextSchema(4000).min(1) }),
    output: z.object({ connectionId: z.string() }),
  },
  loadConnectionOptions: {
    access,
    input: connectionValuesSchema,
    output: z.custom<Record<string, SettingOption[]>>(),
  },
  saveConnection: { access, input: connectionValuesSchema, output: z.void() },
  listCategories: { access, input: providerChannelSchema, output: z.custom<ChannelCategory[]>() },
  saveCategories: {
    access,
    input: providerChannelSchema.extend({ categories: categoryMapSchema }),
    output: z.void(),
  },

  retrySyncJob: { access, input: jobSchema, output: z.void() },
  retryOrderSyncJob: { access, input: jobSchema, output: z.void() },
  dismissOrderSyncJob: { access, input: jobSchema, output: z.void() },
  retryFailedSyncJobs: { access, input: z.null(), output: z.void() },

  createApiKey: {
    access,
    input: apiKeyFieldsSchema,
    output: z.object({ keyId: z.string(), key: z.string() }),
  },
  revokeApiKey: { access, input: z.object({ keyId: documentIdSchema }), output: z.void() },
} satisfies Contract;
