import { isOnOffer } from "@bielora/core/channels/offer";
import { type ChannelPart, toPublicPart } from "@bielora/core/channels/publicPart";
import { formatDecimalAmount, type StockItem } from "@bielora/core/channels/stockApi";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import { getPartId, PARTS } from "@bielora/core/stock/part";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { compact } from "es-toolkit";

import { ApiError } from "./apiError";
import type { ApiContext } from "./authenticateApiKey";
import { readRecordsById } from "../../../db/readRecordsById";
import { getCollection } from "../../../db/references";

export type ApiPart = ChannelPart & { updatedAt: Date };

export function isVisibleToKey({ apiKey, terms, company }: ApiContext, part: ApiPart): boolean {
  return apiKey.allowsChanges ? part.status !== "deleted" : isOnOffer(part, terms, company.country);
}

export function readDonorVehicles(
  context: ApiContext,
  parts: ApiPart[],
): Promise<Map<string, Vehicle>> {
  return readRecordsById(context, VEHICLES, compact(parts.map((part) => part.vehicleId)));
}

export function toStockItem(
  { apiKey, company, terms, functionsUrl }: ApiContext,
  part: ApiPart,
  vehiclesById: Map<string, Vehicle>,
): StockItem {
  const vehicle = part.vehicleId ? vehiclesById.get(part.vehicleId) : null;
  const { priceCents, availableQuantity, photos, ...fields } = toPublicPart(part, vehicle, terms);
  return {
    ...fields,
    available: availableQuantity,
    price: formatDecimalAmount(priceCents),
    currency: company.currency,
    priceIncludesVat: company.pricesIncludeVat,
    photos: photos.map((photoId) => getPhotoUrl(functionsUrl, company.id, photoId)),
    updatedAt: part.updatedAt.toISOString(),
    ...(apiKey.allowsChanges && {
      quantity: part.quantity,
      listed: !part.isUnlisted,
      archived: part.status === "archived",
    }),
  };
}

export async function getStockItem(
  context: ApiContext,
  { sku }: { sku: string },
): Promise<StockItem> {
  const part = (await getCollection(context, PARTS).doc(getPartId(sku)).get()).data();
  if (!part || !isVisibleToKey(context, part)) {
    throw new ApiError(404, "not-found", `No part with sku ${JSON.stringify(sku)} is on offer`);
  }
  return toStockItem(context, part, await readDonorVehicles(context, [part]));
}
