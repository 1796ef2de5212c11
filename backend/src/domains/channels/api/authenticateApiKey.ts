import { API_KEYS, type ApiKey } from "@bielora/core/channels/apiKey";
import { CHANNELS, WEBSITE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { type OfferTerms, UNRESTRICTED_TERMS } from "@bielora/core/channels/offer";
import type { Company } from "@bielora/core/company/company";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { compact, maxBy } from "es-toolkit";

import { ApiError } from "./apiError";
import type { CompanyContext } from "../../../auth/context";
import { createSystemContext } from "../../../auth/systemContext";
import { getCollection, getCompanyReference, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";
import { getKeyHashReference } from "../apiKeys";

export interface ApiContext extends CompanyContext {
  apiKey: ApiKey;
  company: Company;
  /** `updatedAt` is the time at which the terms or the company's VAT basis last changed. */
  terms: OfferTerms & { updatedAt?: Date };
}

function createUnauthorizedError(): ApiError {
  return new ApiError(401, "unauthorized", "The API key is missing, unknown or revoked");
}

/** Reads the key on every request, without a cache, so that a revocation applies at once. */
export async function authenticateApiKey(
  dependencies: Dependencies,
  key: string | undefined,
): Promise<ApiContext> {
  const keyHash = key && (await getKeyHashReference(dependencies.firestore, key).get()).data();
  if (!keyHash) throw createUnauthorizedError();

  const context = createSystemContext(dependencies, keyHash.companyId);
  const keyReference = getCollection(context, API_KEYS).doc(keyHash.keyId);
  const [apiKey, company, websiteChannel] = await Promise.all([
    readRequired(keyReference),
    readRequired(getCompanyReference(context)),
    getCollection(context, CHANNELS).doc(WEBSITE_CHANNEL_ID).get(),
  ]);
  if (apiKey.revokedAt || company.closedAt) throw createUnauthorizedError();

  const now = context.getNow();
  if (!apiKey.lastUsedAt || differenceInMinutes(now, apiKey.lastUsedAt) >= 1) {
    await keyReference.update({ lastUsedAt: now });
  }
  // A two-way sync reads prices without markup; writing them back would otherwise compound it.
  const channel = apiKey.allowsChanges ? undefined : websiteChannel.data();
  const changeTimes = compact([channel?.updatedAt, company.vatBasisChangedAt]);
  const updatedAt = maxBy(changeTimes, (time) => time.getTime());
  return { ...context, apiKey, company, terms: { ...(channel ?? UNRESTRICTED_TERMS), updatedAt } };
}
