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
import type { ListingApi, ListingContext } from "../common/listingMethods";
import type { ListingState } from "../common/listingState";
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
    notes: buildTextDescription(listing, connection, getCompanyLanguage(company)),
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
  { client, state }: ListingContext<OvokoClient>,
  units: Unit[],
): Promise<void> {
  for (const unit of units) {
    await state.save({ withdrawnIds: union(getWithdrawnIds(state), [unit.id]).join(",") });
    await setUnitStatus(client, unit, UNIT_STATUS.reserved);
  }
}

/** Offers one unit at a time: once its sale has been imported, the next one is created. */
async function publishUnit(
  context: ListingContext<OvokoClient>,
  units: Unit[],
  listing: Listing,
): Promise<void> {
  const { client, connection, state } = context;
  const { vehicle } = listing;
  if (!vehicle) throw new ProviderError("listing-needs-vehicle");
  // Ovoko puts the unit of a cancelled order back on sale, beside its successor.
  await withdrawUnits(context, units.filter(isOnSale).slice(1));
  const form = buildPartForm(connection, listing, await ensureCar(client, connection, vehicle));
  const unit = units.find(isOnSale) ?? units.find((candidate) => canRelist(candidate, state));
  if (unit) {
    await client.send({ path: "/crm/updatePart", form: { ...form, part_id: unit.id } });
    if (!isOnSale(unit)) await setUnitStatus(client, unit, UNIT_STATUS.inStock);
    await state.save({ withdrawnIds: without(getWithdrawnIds(state), unit.id).join(",") });
  } else {
    const identity = {
      external_id: await allocateExternalId(state, units),
      status: UNIT_STATUS.inStock,
    };
    await client.fetchJson(
      { path: "/crm/importPart", form: { ...form, ...identity } },
      z.object({ part_id: idSchema }),
    );
  }
}

export const OVOKO_LISTING_API: ListingApi<OvokoClient, Unit[]> = {
  fetchRemote: ({ client, state }) => fetchUnits(client, state),
  getUnsoldQuantity: (_context, units) =>
    units.length > 0 && !units.some(isOnSale) ? 0 : undefined,
  publishRemote: publishUnit,
  withdrawRemote: (context, units) => withdrawUnits(context, units.filter(isOnSale)),
};
