import { createRecordConverter } from "@bielora/core/common/collection";
import type { Part } from "@bielora/core/stock/part";
import { type DocumentSnapshot, onDocumentWritten } from "firebase-functions/firestore";
import { onRequest } from "firebase-functions/https";
import { z } from "zod";

import { createApiApp } from "./channels/apiApp";
import { createDonorTrigger } from "./channels/donorTrigger";
import { createWebhookApp } from "./channels/webhookApp";
import type { ScheduledTask } from "./scheduledTask";
import { createSystemContext } from "../auth/systemContext";
import type { DependenciesProvider } from "../dependencies";
import { getAuthorizationReturnUrl } from "../domains/channels/connection/authorization";
import { JOB_LEASE_SECONDS } from "../domains/channels/sync/sendSyncJob";
import { sweepChannels } from "../domains/channels/sync/sweepChannels";
import { syncPartChange } from "../domains/channels/sync/syncPartChange";

export const CHANNEL_TASKS: ScheduledTask[] = [
  // With one job, a slow provider would delay the next sweep of every channel.
  { name: "sweepChannels", intervalMinutes: 1, jobCount: 5, run: sweepChannels },
];

const PART_TRIGGER_OPTIONS = {
  document: "companies/{companyId}/parts/{partId}",
  // A lost event would leave a sold part listed.
  retry: true,
  timeoutSeconds: JOB_LEASE_SECONDS,
} as const;

/** `code` is absent when the user denies access. The bounds keep the redirect header under 16 kB. */
const callbackQuerySchema = z.object({
  state: z.string().max(100).catch(""),
  code: z
    .string()
    .regex(/^[ -~]{1,4000}$/)
    .catch(""),
});

function toPart(snapshot: DocumentSnapshot | undefined): Part | undefined {
  const fields = snapshot?.data();
  if (!snapshot || !fields) return undefined;
  return createRecordConverter<Part>().fromFirestore({ id: snapshot.id, data: () => fields });
}

export function createChannelFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {
    // The memory holds the stock cache, and a page of 1,000 parts for each request.
    api: onRequest({ memory: "2GiB", concurrency: 20 }, createApiApp(getDependencies)),
    webhook: onRequest({ timeoutSeconds: 120 }, createWebhookApp(getDependencies)),
    oauthCallback: onRequest(async (request, response) => {
      const callback = callbackQuerySchema.parse(request.query);
      response.redirect(await getAuthorizationReturnUrl(getDependencies(), callback));
    }),
    syncDonor: createDonorTrigger(getDependencies),
    syncPart: onDocumentWritten(PART_TRIGGER_OPTIONS, async ({ params, data }) => {
      // Removing a part writes a tombstone, so a deleted document has no listing to withdraw.
      const after = toPart(data?.after);
      if (!after) return;
      const context = createSystemContext(getDependencies(), params.companyId);
      await syncPartChange(context, { before: toPart(data?.before), after });
    }),
  };
}
