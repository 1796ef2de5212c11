import type { CatalogueProvider } from "@bielora/core/catalogue/provider";

export function createFakeCatalogueProviders(): CatalogueProvider[] {
  return [];
}
