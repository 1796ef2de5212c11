import type { ChannelConnection } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { ProviderError } from "@bielora/core/channels/providerError";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import { getCompanyLanguage } from "@bielora/core/company/company";
import { compact, union, without } from "es-toolkit";
import { z } from "zod";

import { getCurrency, type OvokoClient } from "./api";
import { ensureCar } from "./cars";
import { allocateExternalId, fetchUnits, type Unit, UNIT_STATUS } from "./units";
import { buildTextDescription } from "../common/listingDescription";
import { ListingState } from "../common/listingState";
import { getRequiredValue, idSchema } from "../common/schemas";
import type { UrlParameters } from "../http/client";

function buildPartForm(
  connection: ChannelConnection,
  listing: Listing,
  carId: string,
): UrlParameters {
  const { settings, company } = connection;
  return {
    car_id: carId,
    category_id: listing.categoryId ?? undefined,
    quality: getRequiredValue(settings, `${listing.condition}QualityId`),
    notes: buildTextDescription(listing, settings, getCompanyLanguage(company)),
    manufacturer_code: listing.oeRef,
    "optional_codes[]": listing.iamRefs,
    price: formatFixedPoint(listing.priceCents, 2),
    original_currency: getCurrency(connection),
    photo: listing.photoUrls[0],
    "photos[]": listing.photoUrls,
  };
}

/** Withdrawn units have the status "reserved"; these ids tell them from a buyer's reservation. */
function getWithdrawnIds(state: ListingState): string[] {
  return compact((state.values.withdrawnIds ?? "").split(","));
}

function isOnSale(unit: Unit): boolean {
  return unit.status === UNIT_STATUS.inStock;
}

function canRelist({ id, status }: Unit, state: ListingState): boolean {
  const isWithdrawn = status === UNIT_STATUS.reserved && getWithdrawnIds(state).includes(id);
  return isWithdrawn || status === UNIT_STATUS.returned;
}

async function setUnitStatus(client: OvokoClient, unit: Unit, status: string): Promise<void> {
  await client.send({ path: "/crm/changePartStatus", form: { part_id: unit.id, status } });
}

async function withdrawUnits(
  client: OvokoClient,
  state: ListingState,
  units: Unit[],
): Promise<void> {
  for (const unit of units) {
    await state.save({ withdrawnIds: union(getWithdrawnIds(state), [unit.id]).join(",") });
    await setUnitStatus(client, unit, UNIT_STATUS.reserved);
  }
}

/** Offers one unit at a time: once its sale has been imported, the next one is created. */
export async function publishListing(
  client: OvokoClient,
  connection: ChannelConnection,
  listing: Listing,
): Promise<void> {
  const { sku, vehicle, availableQuantity } = listing;
  if (!vehicle) throw new ProviderError("listing-needs-vehicle");
  const state = await ListingState.load(connection, sku);
  const units = await fetchUnits(client, state, sku);
  const isSoldOut = units.length > 0 && !units.some(isOnSale);
  if (isSoldOut && state.hasSameQuantity(listing)) return;

  await state.markMayExist();
  // Ovoko puts the unit of a cancelled order back on sale, beside its successor.
  await withdrawUnits(client, state, units.filter(isOnSale).slice(1));
  const form = buildPartForm(connection, listing, await ensureCar(client, connection, vehicle));
  const unit = units.find(isOnSale) ?? units.find((candidate) => canRelist(candidate, state));
  if (unit) {
    await client.send({ path: "/crm/updatePart", form: { ...form, part_id: unit.id } });
    if (!isOnSale(unit)) await setUnitStatus(client, unit, UNIT_STATUS.inStock);
    await state.save({ withdrawnIds: without(getWithdrawnIds(state), unit.id).join(",") });
  } else {
    const identity = {
      external_id: await allocateExternalId(state, sku, units),
      status: UNIT_STATUS.inStock,
    };
    await client.fetchJson(
      { path: "/crm/importPart", form: { ...form, ...identity } },
      z.object({ part_id: idSchema }),
    );
  }
  await state.saveQuantity(availableQuantity);
}

export async function withdrawListing(
  client: OvokoClient,
  connection: ChannelConnection,
  sku: string,
): Promise<void> {
  const state = await ListingState.load(connection, sku);
  if (!state.mayExist) return;
  await state.saveQuantity(0);
  const units = await fetchUnits(client, state, sku);
  await withdrawUnits(client, state, units.filter(isOnSale));
}
