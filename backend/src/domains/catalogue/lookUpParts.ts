import type { CatalogueMatch, CatalogueQuery } from "@bielora/core/catalogue/provider";
import { CATALOGUE_CONNECTION_ID } from "@bielora/core/channels/connectionForm";
import { DomainError } from "@bielora/core/common/errors";

import type { CompanyContext } from "../../auth/context";
import { consumeRateLimit, type RateLimit } from "../../auth/rateLimit";
import { getConnectionReference } from "../channels/connection/connectionRecord";
import { openConnection } from "../channels/connection/openConnection";
import { requireProvider } from "../channels/connection/providers";

/** Per user. A catalogue licence can be billed by request. */
const LOOKUP_RATE_LIMIT: RateLimit = { name: "catalogue-lookup", maxCount: 200, windowMs: 600_000 };

export async function lookUpParts(
  context: CompanyContext,
  query: CatalogueQuery,
): Promise<CatalogueMatch[]> {
  const record = (await getConnectionReference(context, CATALOGUE_CONNECTION_ID).get()).data();
  if (!record?.connectedAt) throw new DomainError("catalogue-not-connected");
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, context.actorId);
  const provider = requireProvider(context.catalogueProviders, record.providerId);
  return provider.lookup(await openConnection(context, record.id), query);
}
