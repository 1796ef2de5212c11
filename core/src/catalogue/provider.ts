export interface CatalogueProvider {
  provider: string;
}
