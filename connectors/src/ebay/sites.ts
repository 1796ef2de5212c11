import type { ProviderConnection } from "@bielora/core/channels/provider";
import { ProviderError } from "@bielora/core/channels/providerError";
import type { Language } from "@bielora/core/common/language";

export interface EbaySite {
  id: string;
  domain: string;
  /** Publishing fails unless `Content-Language` is the site's own locale. */
  locale: string;
  language: Exclude<Language, "pt">;
  currency: string;
}

export const EBAY_SITES: EbaySite[] = [
  { id: "EBAY_DE", domain: "ebay.de", locale: "de-DE", language: "de", currency: "EUR" },
  { id: "EBAY_ES", domain: "ebay.es", locale: "es-ES", language: "es", currency: "EUR" },
  { id: "EBAY_FR", domain: "ebay.fr", locale: "fr-FR", language: "fr", currency: "EUR" },
  { id: "EBAY_IT", domain: "ebay.it", locale: "it-IT", language: "it", currency: "EUR" },
  { id: "EBAY_AT", domain: "ebay.at", locale: "de-AT", language: "de", currency: "EUR" },
  { id: "EBAY_IE", domain: "ebay.ie", locale: "en-IE", language: "en", currency: "EUR" },
  { id: "EBAY_CH", domain: "ebay.ch", locale: "de-CH", language: "de", currency: "CHF" },
  { id: "EBAY_GB", domain: "ebay.co.uk", locale: "en-GB", language: "en", currency: "GBP" },
];

export function getSite({ settings }: ProviderConnection): EbaySite {
  const site = EBAY_SITES.find(({ id }) => id === settings.marketplaceId);
  if (!site) throw new ProviderError("provider-settings-incomplete", { field: "marketplaceId" });
  return site;
}
