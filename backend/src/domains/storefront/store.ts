import { type Channel, CHANNELS, STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import { type PublicPart, toPublicPart } from "@bielora/core/channels/publicPart";
import { createFormatters, type Formatters } from "@bielora/core/common/formatters";
import type { Language } from "@bielora/core/common/language";
import { documentIdSchema } from "@bielora/core/common/validation";
import { type Company, getCompanyLanguage } from "@bielora/core/company/company";
import { PARTS } from "@bielora/core/stock/part";
import {
  getStoreUrl,
  slugSchema,
  type Storefront,
  STOREFRONTS,
} from "@bielora/core/storefront/storefront";
import { isShownInStore } from "@bielora/core/storefront/storeSearch";
import { createStoreTranslator, type StoreTranslator } from "@bielora/core/storefront/storeTexts";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { StoreError } from "./storeError";
import type { CompanyContext } from "../../auth/context";
import { createSystemContext } from "../../auth/systemContext";
import {
  getCollection,
  getCompanyReference,
  getRootCollection,
  readRequired,
} from "../../db/references";
import type { Dependencies } from "../../dependencies";

/** Reserves a slug, which is its id, for one company. */
interface StoreAddress {
  id: string;
  companyId: string;
}

/** An open store, in the language of one request. */
export interface Store extends CompanyContext, Formatters {
  company: Company;
  channel: Channel;
  storefront: Storefront;
  language: Language;
  t: StoreTranslator;
  /** The store's URL without a language. */
  rootUrl: string;
  /** The home page in `language`, without a trailing slash. */
  homeUrl: string;
}

export function getAddressReference(
  firestore: Firestore,
  slug: string,
): DocumentReference<StoreAddress> {
  return getRootCollection<StoreAddress>(firestore, "storeAddresses").doc(slug);
}

/** Throws a 404 unless the store is switched on. The default language is the company's. */
export async function openStore(
  dependencies: Dependencies,
  slug: string,
  requestedLanguage?: Language,
): Promise<Store> {
  const validSlug = slugSchema.safeParse(slug).data;
  const address =
    validSlug && (await getAddressReference(dependencies.firestore, validSlug).get()).data();
  if (!address) throw new StoreError(404, "pageNotFound");

  const context = createSystemContext(dependencies, address.companyId);
  const [company, channel, storefront] = await Promise.all([
    readRequired(getCompanyReference(context)),
    readRequired(getCollection(context, CHANNELS).doc(STORE_CHANNEL_ID)),
    readRequired(getCollection(context, STOREFRONTS).doc(STORE_CHANNEL_ID)),
  ]);
  if (company.closedAt || !channel.enabled) throw new StoreError(404, "pageNotFound");

  const language = requestedLanguage ?? getCompanyLanguage(company);
  const rootUrl = getStoreUrl(dependencies.functionsUrl, storefront.slug);
  return {
    ...context,
    ...createFormatters({ ...company, language }),
    company,
    channel,
    storefront,
    language,
    t: createStoreTranslator(language),
    rootUrl,
    homeUrl: `${rootUrl}/${language}`,
  };
}

/** Reads a part's current offer from Firestore, not from the search cache. Throws a 404 if it has none. */
export async function readOffer(
  store: Store,
  partId: string,
): Promise<{ part: PublicPart; vehicleId: string | null }> {
  const validId = documentIdSchema.safeParse(partId).data;
  const part = validId && (await getCollection(store, PARTS).doc(validId).get()).data();
  if (!part || !isShownInStore(part, store.channel, store.company.country)) {
    throw new StoreError(404, "partUnavailable");
  }
  const { vehicleId } = part;
  const vehicle = vehicleId ? await getCollection(store, VEHICLES).doc(vehicleId).get() : null;
  return { part: toPublicPart(part, vehicle?.data(), store.channel), vehicleId };
}
