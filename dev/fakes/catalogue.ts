import type {
  CatalogueMatch,
  CatalogueProvider,
  CatalogueQuery,
} from "@bielora/core/catalogue/provider";
import type { ProviderDescriptor } from "@bielora/core/channels/provider";
import { getPartTypeName } from "@bielora/core/stock/partNames";
import { getReferenceKeys, normalizeReference } from "@bielora/core/stock/references";

import { SAMPLE_ARTICLES, type SampleArticle } from "./sampleArticles";

export const SAMPLE_CATALOGUE: ProviderDescriptor = {
  id: "demo-catalogue",
  name: "Demo Catalogue",
  kind: "catalogue",
  isBeta: false,
  summary: {
    en: "Sample references and prices for trying out the lookup.",
    pt: "Referências e preços de exemplo para experimentar a pesquisa.",
    es: "Referencias y precios de ejemplo para probar la búsqueda.",
    fr: "Références et prix d’exemple pour essayer la recherche.",
    de: "Beispielnummern und -preise zum Ausprobieren der Suche.",
    it: "Codici e prezzi di esempio per provare la ricerca.",
  },
  fields: [],
};

function matchesQuery(article: SampleArticle, query: CatalogueQuery): boolean {
  if (query.kind === "reference") {
    return getReferenceKeys(article).includes(normalizeReference(query.reference));
  }
  const name = getPartTypeName(article.partType, query.language).toLowerCase();
  const text = query.text.toLowerCase();
  return (
    query.vehicle.model.toLowerCase().includes(article.model.toLowerCase()) &&
    (name.includes(text) || text.includes(name))
  );
}

async function lookUpArticles(query: CatalogueQuery): Promise<CatalogueMatch[]> {
  return SAMPLE_ARTICLES.filter((article) => matchesQuery(article, query)).map((article) => ({
    title: `${getPartTypeName(article.partType, query.language)} ${article.make} ${article.model}`,
    oeRef: article.oeRef,
    iamRefs: article.iamRefs,
    suggestedPriceCents: article.priceCents,
  }));
}

export function createFakeCatalogueProviders(): CatalogueProvider[] {
  return [
    {
      descriptor: SAMPLE_CATALOGUE,
      testConnection: async () => {},
      lookup: (_connection, query) => lookUpArticles(query),
    },
  ];
}
