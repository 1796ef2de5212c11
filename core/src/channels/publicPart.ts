import { isEqual, pick } from "es-toolkit";

import {
  getChannelPriceCents,
  getStockExclusionReason,
  type OfferTerms,
  UNRESTRICTED_TERMS,
} from "./offer";
import { getAvailableQuantity, type Part } from "../stock/part";
import type { Vehicle } from "../vehicles/vehicle";

const PUBLIC_PART_FIELDS = [
  "sku",
  "title",
  "condition",
  "oeRef",
  "iamRefs",
  "partType",
  "side",
  "grade",
  "brand",
  "weightGrams",
  "photos",
] as const;

/** Every Part field that `isOnOffer` and `toPublicPart` read. Usable as a Firestore field mask. */
export const CHANNEL_PART_FIELDS = [
  ...PUBLIC_PART_FIELDS,
  "vehicleId",
  "priceCents",
  "quantity",
  "reserved",
  "status",
  "isUnlisted",
] as const;
export type ChannelPart = Pick<Part, (typeof CHANNEL_PART_FIELDS)[number]>;

export const PUBLIC_VEHICLE_FIELDS = ["make", "model", "year", "fuel", "engineCode"] as const;
export type PublicVehicle = Pick<Vehicle, (typeof PUBLIC_VEHICLE_FIELDS)[number]>;

/** What may be shown outside the company. It has no cost, notes, bin, plate, VIN or people. */
export interface PublicPart extends Pick<Part, (typeof PUBLIC_PART_FIELDS)[number]> {
  /** Includes the channel's markup. */
  priceCents: number;
  availableQuantity: number;
  vehicle: PublicVehicle | null;
}

export function toPublicPart(
  part: ChannelPart,
  vehicle: PublicVehicle | null | undefined,
  terms: Pick<OfferTerms, "markupBps">,
): PublicPart {
  return {
    ...pick(part, PUBLIC_PART_FIELDS),
    priceCents: getChannelPriceCents(part.priceCents, terms),
    availableQuantity: getAvailableQuantity(part),
    vehicle: vehicle ? pick(vehicle, PUBLIC_VEHICLE_FIELDS) : null,
  };
}

function getVisibleState(part: ChannelPart | undefined): object | null {
  if (!part || getStockExclusionReason(part) !== null) return null;
  return { ...toPublicPart(part, null, UNRESTRICTED_TERMS), vehicleId: part.vehicleId };
}

/** False if no channel, whatever its terms, can distinguish `before` from `after`. */
export function hasVisibleChange(
  before: ChannelPart | undefined,
  after: ChannelPart | undefined,
): boolean {
  return !isEqual(getVisibleState(before), getVisibleState(after));
}
