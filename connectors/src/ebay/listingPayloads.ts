import { getListingBrand, type Listing } from "@bielora/core/channels/connectorListing";
import type { ProviderConnection } from "@bielora/core/channels/provider";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import type { PartCondition } from "@bielora/core/stock/part";
import { getPartTypeName, getSideName } from "@bielora/core/stock/partNames";

import { type EbaySite, getSite } from "./sites";
import { buildHtmlDescription } from "../common/listingDescription";
import { findManufacturer } from "../common/productSafety";
import { getRequiredValue } from "../common/schemas";
import { truncateText } from "../common/text";

const MAX_TITLE_LENGTH = 80;
const MAX_IMAGE_COUNT = 24;
const MAX_ASPECT_VALUE_LENGTH = 50;

const CONDITIONS: Record<PartCondition, string> = {
  new: "NEW",
  // eBay displays this value as plain "Used" in the parts categories.
  used: "USED_EXCELLENT",
  reman: "SELLER_REFURBISHED",
};

/** eBay identifies an item specific by its name in the site's language. */
const ASPECT_NAMES = {
  brand: { en: "Brand", de: "Hersteller", es: "Marca", fr: "Marque", it: "Marca" },
  type: { en: "Type", de: "Produktart", es: "Tipo", fr: "Type", it: "Tipo" },
  partNumber: {
    en: "Manufacturer Part Number",
    de: "Herstellernummer",
    es: "Número de pieza del fabricante",
    fr: "Numéro de pièce fabricant",
    it: "MPN",
  },
  oeRef: {
    en: "Reference OE/OEM Number",
    de: "OE/OEM Referenznummer(n)",
    es: "Referencia OE/OEM",
    fr: "Numéro de référence OE/OEM",
    it: "Numero di riferimento OE/OEM",
  },
  side: {
    en: "Placement on Vehicle",
    de: "Einbauposition",
    es: "Colocación en vehículo",
    fr: "Emplacement sur le véhicule",
    it: "Posizione sul veicolo",
  },
};

function buildAspects(listing: Listing, { language }: EbaySite): Record<string, string[]> {
  const values = {
    [ASPECT_NAMES.brand[language]]: getListingBrand(listing),
    [ASPECT_NAMES.type[language]]: getPartTypeName(listing.partType, language),
    [ASPECT_NAMES.partNumber[language]]: listing.oeRef,
    [ASPECT_NAMES.oeRef[language]]: listing.oeRef,
    [ASPECT_NAMES.side[language]]: listing.side ? getSideName(listing.side, language) : "",
  };
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== "")
      .map(([name, value]) => [name, [truncateText(value, MAX_ASPECT_VALUE_LENGTH)]]),
  );
}

export function buildInventoryItem(listing: Listing, site: EbaySite): object {
  return {
    availability: { shipToLocationAvailability: { quantity: listing.availableQuantity } },
    condition: CONDITIONS[listing.condition],
    product: {
      title: truncateText(listing.title, MAX_TITLE_LENGTH),
      aspects: buildAspects(listing, site),
      imageUrls: listing.photoUrls.slice(0, MAX_IMAGE_COUNT),
    },
    ...(listing.weightGrams && {
      packageWeightAndSize: { weight: { unit: "GRAM", value: listing.weightGrams } },
    }),
  };
}

/** Returns the fields common to `createOffer` and `updateOffer`. */
export function buildOffer(
  connection: ProviderConnection,
  listing: Listing,
  merchantLocationKey: string,
): object {
  const { settings } = connection;
  const { currency, language } = getSite(connection);
  const manufacturer = findManufacturer(settings, listing);
  return {
    availableQuantity: listing.availableQuantity,
    categoryId: listing.categoryId,
    includeCatalogProductDetails: false,
    listingDescription: buildHtmlDescription(listing, connection, language),
    listingDuration: "GTC",
    listingPolicies: {
      fulfillmentPolicyId: getRequiredValue(settings, "fulfillmentPolicyId"),
      paymentPolicyId: getRequiredValue(settings, "paymentPolicyId"),
      returnPolicyId: getRequiredValue(settings, "returnPolicyId"),
    },
    merchantLocationKey,
    pricingSummary: { price: { currency, value: formatFixedPoint(listing.priceCents, 2) } },
    regulatory: manufacturer && {
      manufacturer: {
        companyName: manufacturer.companyName,
        addressLine1: manufacturer.street,
        postalCode: manufacturer.postcode,
        city: manufacturer.city,
        country: manufacturer.country,
        email: manufacturer.email,
      },
    },
  };
}
