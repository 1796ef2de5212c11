import type { CompanyContext } from "@bielora/backend/auth/context";
import { selectProvider } from "@bielora/backend/domains/catalogue/catalogueConnection";
import { saveConnection } from "@bielora/backend/domains/channels/connection/saveConnection";
import { CATALOGUE_CONNECTION_ID } from "@bielora/core/channels/connectionForm";

import { SAMPLE_CATALOGUE } from "../../fakes/catalogue";

export async function connectSampleCatalogue(context: CompanyContext): Promise<void> {
  await selectProvider(context, { providerId: SAMPLE_CATALOGUE.id });
  await saveConnection(context, { connectionId: CATALOGUE_CONNECTION_ID, values: {} });
}
