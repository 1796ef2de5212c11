import { CATALOGUE_CONNECTION_ID } from "@bielora/core/channels/connectionForm";

import type { CompanyContext } from "../../auth/context";
import { tryConditionalWrite } from "../../db/conditionalWrite";
import {
  buildConnectionRecord,
  getConnectionReference,
} from "../channels/connection/connectionRecord";
import { requireProvider } from "../channels/connection/providers";

/** Creates the empty connection that `saveConnection` completes. Keeps an existing one. */
export async function selectProvider(
  context: CompanyContext,
  { providerId }: { providerId: string },
): Promise<void> {
  requireProvider(context.catalogueProviders, providerId);
  const reference = getConnectionReference(context, CATALOGUE_CONNECTION_ID);
  const identity = { id: reference.id, companyId: context.companyId, providerId };
  await tryConditionalWrite(reference.create(buildConnectionRecord(identity)));
}

export async function disconnectProvider(context: CompanyContext): Promise<void> {
  await getConnectionReference(context, CATALOGUE_CONNECTION_ID).delete();
}
