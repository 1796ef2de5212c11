import type { channelsContract } from "@bielora/core/channels/contract";

import { createApiKey, revokeApiKey } from "./apiKeys";
import { completeAuthorization, startAuthorization } from "./connection/authorization";
import { listCategories, saveCategories } from "./connection/categories";
import { getConnection } from "./connection/getConnection";
import { listCompanyProviders, summarizeProvider } from "./connection/providers";
import { loadConnectionOptions, saveConnection } from "./connection/saveConnection";
import { createChannel, createWebsiteChannel } from "./createChannel";
import { removeChannel } from "./removeChannel";
import {
  dismissOrderSyncJob,
  retryFailedSyncJobs,
  retryOrderSyncJob,
  retrySyncJob,
} from "./sync/retryJobs";
import { disableChannel, enableChannel, resendStock, saveChannelSettings } from "./updateChannel";
import type { Handlers } from "../../auth/context";

export const channelsHandlers: Handlers<typeof channelsContract> = {
  listProviders: async (context) =>
    (await listCompanyProviders(context)).map((provider) => summarizeProvider(context, provider)),
  createChannel,
  createWebsiteChannel,
  saveChannelSettings,
  enableChannel,
  disableChannel,
  resendStock,
  removeChannel,
  getConnection,
  startAuthorization,
  completeAuthorization,
  loadConnectionOptions,
  saveConnection,
  listCategories,
  saveCategories,
  retrySyncJob,
  retryOrderSyncJob,
  dismissOrderSyncJob,
  retryFailedSyncJobs,
  createApiKey,
  revokeApiKey,
};
