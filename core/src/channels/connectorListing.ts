import { ProviderError } from "./providerError";
import type { Part } from "../stock/part";
import type { Vehicle } from "../vehicles/vehicle";

type PublicPartFields = Pick<
  Part,
  | "sku"
  | "title"
  | "partType"
  | "condition"
  | "oeRef"
  | "iamRefs"
  | "side"
  | "grade"
  | "brand"
  | "weightGrams"
>;

/** A part as one channel shows it. It has no cost, notes, bin, plate or VIN. */
export interface Listing extends PublicPartFields {
  /** The channel price, markup included, in the company's currency. */
  priceCents: number;
  /** At least 1; a part with none available is withdrawn instead. */
  availableQuantity: number;
  /** Public URLs ending in `.jpg`, cover first. */
  photoUrls: string[];
  /** The `ChannelCategory.id` mapped to the part's type. */
  categoryId: string | null;
  vehicle: Pick<Vehicle, "id" | "make" | "model" | "year"> | null;
}

const REQUIREMENT_CHECKS = {
  photo: (listing) => listing.photoUrls.length > 0,
  category: (listing) => listing.categoryId !== null,
  vehicle: (listing) => listing.vehicle !== null,
  brand: (listing) => getListingBrand(listing) !== "",
} satisfies Record<string, (listing: Listing) => boolean>;

export type ListingRequirement = keyof typeof REQUIREMENT_CHECKS;

/** The part's brand, or the make of its donor vehicle. Empty if it has neither. */
export function getListingBrand(listing: Listing): string {
  return listing.brand || (listing.vehicle?.make ?? "");
}

/** Throws a non-retryable `ProviderError` for the first requirement that `listing` does not meet. */
export function assertListingComplete(
  listing: Listing,
  requirements: readonly ListingRequirement[],
): void {
  const missing = requirements.find((requirement) => !REQUIREMENT_CHECKS[requirement](listing));
  if (missing) throw new ProviderError(`listing-needs-${missing}`);
}
