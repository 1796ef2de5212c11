import { getListingBrand, type Listing } from "@bielora/core/channels/connectorListing";
import type {
  LocalizedText,
  ProviderConnection,
  ProviderSettings,
} from "@bielora/core/channels/provider";
import { getRequiredLicence } from "@bielora/core/channels/requiredLicence";
import type { Language } from "@bielora/core/common/language";
import { getConditionName, getSideName } from "@bielora/core/stock/partNames";
import { STORE_TEXTS } from "@bielora/core/storefront/storeTexts";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { html } from "hono/html";

import { findManufacturer } from "./productSafety";
import { joinNonEmpty } from "./text";

const SKU_LABEL = "SKU";

const LABELS = {
  condition: {
    en: "Condition",
    pt: "Estado",
    es: "Estado",
    fr: "État",
    de: "Zustand",
    it: "Condizione",
  },
  brand: { en: "Brand", pt: "Marca", es: "Marca", fr: "Marque", de: "Marke", it: "Marca" },
  oeRef: {
    en: "OE reference",
    pt: "Referência OE",
    es: "Referencia OE",
    fr: "Référence OE",
    de: "OE-Nummer",
    it: "Codice OE",
  },
  vehicle: {
    en: "Removed from",
    pt: "Veículo de origem",
    es: "Vehículo de origen",
    fr: "Véhicule d’origine",
    de: "Ausgebaut aus",
    it: "Veicolo di origine",
  },
  side: {
    en: "Position",
    pt: "Posição",
    es: "Posición",
    fr: "Position",
    de: "Einbauposition",
    it: "Posizione",
  },
  manufacturer: {
    en: "Manufacturer",
    pt: "Fabricante",
    es: "Fabricante",
    fr: "Fabricant",
    de: "Hersteller",
    it: "Produttore",
  },
  safety: {
    en: "Safety",
    pt: "Segurança",
    es: "Seguridad",
    fr: "Sécurité",
    de: "Sicherheit",
    it: "Sicurezza",
  },
  iamRefs: {
    en: "Equivalent references",
    pt: "Referências equivalentes",
    es: "Referencias equivalentes",
    fr: "Références équivalentes",
    de: "Vergleichsnummern",
    it: "Codici equivalenti",
  },
} satisfies Record<string, LocalizedText>;

function formatManufacturer(listing: Listing, settings: ProviderSettings): string {
  const manufacturer = findManufacturer(settings, listing);
  if (!manufacturer) return "";
  const { companyName, street, postcode, city, country, email } = manufacturer;
  return `${companyName}, ${street}, ${postcode} ${city}, ${country}, ${email}`;
}

/** Lines are in order of importance, because some providers truncate the description. */
function buildLines(
  listing: Listing,
  { settings, company }: ProviderConnection,
  language: Language,
): string[] {
  const { vehicle, side, grade } = listing;
  const condition = getConditionName(listing.condition, language);
  const rows = [
    [SKU_LABEL, listing.sku],
    [LABELS.condition[language], joinNonEmpty([condition, grade && `(${grade})`], " ")],
    [LABELS.brand[language], getListingBrand(listing)],
    [LABELS.oeRef[language], listing.oeRef],
    [LABELS.vehicle[language], vehicle && getVehicleName(vehicle)],
    [LABELS.side[language], side && getSideName(side, language)],
    [STORE_TEXTS[language].wasteLicence, getRequiredLicence(listing, company)],
    [LABELS.manufacturer[language], formatManufacturer(listing, settings)],
    [LABELS.safety[language], settings.safetyNotice],
    [LABELS.iamRefs[language], listing.iamRefs.join(", ")],
  ];
  return rows.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
}

export function buildTextDescription(
  listing: Listing,
  connection: ProviderConnection,
  language: Language,
): string {
  return [listing.title, ...buildLines(listing, connection, language)].join("\n");
}

export function buildHtmlDescription(
  listing: Listing,
  connection: ProviderConnection,
  language: Language,
): string {
  const items = buildLines(listing, connection, language).map((line) => html`<li>${line}</li>`);
  // prettier-ignore
  return String(html`<p>${listing.title}</p><ul>${items}</ul>`);
}

/** Reads the stock number back from the output of `buildTextDescription`. */
export function findSkuInDescription(description: string): string | undefined {
  return new RegExp(`\\n${SKU_LABEL}: (.+)`).exec(description)?.[1];
}
