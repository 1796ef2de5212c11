import { isOnOffer } from "@bielora/core/channels/offer";
import {
  type ChannelPart,
  PUBLIC_VEHICLE_FIELDS,
  type PublicVehicle,
  toPublicPart,
} from "@bielora/core/channels/publicPart";
import { formatDecimalAmount, type StockItem } from "@bielora/core/channels/stockApi";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import { getPartId, PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { compact, uniq } from "es-toolkit";

import { ApiError } from "./apiError";
import type { ApiContext } from "./authenticateApiKey";
import { getCollection } from "../../../db/references";

export type ApiPart = ChannelPart & { updatedAt: Date };

export interface PartPage {
  parts: ApiPart[];
  /** Includes the donor of each part. */
  vehiclesById: Map<string, PublicVehicle | undefined>;
  nextCursor: string | null;
}

export function isVisibleToKey({ apiKey, terms, company }: ApiContext, part: ApiPart): boolean {
  return apiKey.allowsChanges ? part.status !== "deleted" : isOnOffer(part, terms, company.country);
}

export async function readDonorVehicles(
  context: ApiContext,
  parts: ApiPart[],
): Promise<PartPage["vehiclesById"]> {
  const vehicles = getCollection(context, VEHICLES).withConverter(null);
  const references = uniq(compact(parts.map((part) => part.vehicleId))).map((id) =>
    vehicles.doc(id),
  );
  if (references.length === 0) return new Map();
  const fieldMask = [...PUBLIC_VEHICLE_FIELDS];
  const snapshots = await context.firestore.getAll(...references, { fieldMask });
  return new Map(
    snapshots.map((vehicle) => [vehicle.id, vehicle.data() as PublicVehicle | undefined]),
  );
}

export function toStockItem(
  { apiKey, company, terms, functionsUrl }: ApiContext,
  part: ApiPart,
  vehiclesById: PartPage["vehiclesById"],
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
