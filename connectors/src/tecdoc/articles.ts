import type { CatalogueMatch } from "@bielora/core/catalogue/provider";
import { normalizeReference } from "@bielora/core/stock/references";
import { median, uniq } from "es-toolkit";
import { z } from "zod";

import { centsSchema, textSchema } from "../common/schemas";
import { isSameBrand, truncateText } from "../common/text";

const MAX_MATCH_COUNT = 20;
const MAX_IAM_REFERENCE_COUNT = 50;
const MAX_REFERENCE_LENGTH = 60;
const PRICE_PER_SINGLE_UNIT = 1;

export const articleSchema = z.object({
  articleNumber: z.string(),
  mfrName: z.string(),
  genericArticles: z.array(z.object({ genericArticleDescription: z.string() })).default([]),
  oemNumbers: z
    .array(
      z.object({
        articleNumber: z.string(),
        mfrName: textSchema,
        matchesSearchQuery: z.boolean().optional(),
      }),
    )
    .default([]),
  prices: z
    .array(
      z.object({
        currencyCode: textSchema,
        priceUnitKey: z.number(),
        price: centsSchema.optional(),
        priceCents: z.int().optional(),
      }),
    )
    .default([]),
});
export type Article = z.infer<typeof articleSchema>;

/** Prefers the reference that was searched for, then one of the vehicle's `make`. */
function selectOeReference({ oemNumbers }: Article, make: string): string {
  const oemNumber =
    oemNumbers.find(({ matchesSearchQuery }) => matchesSearchQuery) ??
    oemNumbers.find(({ mfrName }) => isSameBrand(mfrName, make)) ??
    oemNumbers[0];
  return oemNumber?.articleNumber ?? "";
}

/** An article can carry trade prices and deposits too; its highest price is taken as the list price. */
function getListPriceCents({ prices }: Article, currency: string): number {
  const amounts = prices
    .filter(
      (price) => price.currencyCode === currency && price.priceUnitKey === PRICE_PER_SINGLE_UNIT,
    )
    .map(({ price, priceCents }) => priceCents ?? price ?? 0);
  return Math.max(0, ...amounts);
}

function buildMatch(oeRef: string, articles: Article[], currency: string): CatalogueMatch {
  const iamRefs = articles.map(({ mfrName, articleNumber }) =>
    truncateText(`${mfrName} ${articleNumber}`, MAX_REFERENCE_LENGTH),
  );
  const prices = articles
    .map((article) => getListPriceCents(article, currency))
    .filter((cents) => cents > 0);
  return {
    title: articles[0]?.genericArticles[0]?.genericArticleDescription ?? "",
    oeRef,
    iamRefs: uniq(iamRefs).slice(0, MAX_IAM_REFERENCE_COUNT),
    suggestedPriceCents: prices.length > 0 ? Math.round(median(prices)) : null,
  };
}

/** Groups aftermarket articles by the OE reference that they replace, largest group first. */
export function buildMatches(
  articles: Article[],
  make: string,
  currency: string,
): CatalogueMatch[] {
  const groups = new Map<string, { oeRef: string; articles: Article[] }>();
  for (const article of articles) {
    const oeRef = selectOeReference(article, make);
    const key = normalizeReference(oeRef) || `${article.mfrName} ${article.articleNumber}`;
    const group = groups.get(key) ?? { oeRef, articles: [] };
    group.articles.push(article);
    groups.set(key, group);
  }
  return [...groups.values()]
    .sort((left, right) => right.articles.length - left.articles.length)
    .slice(0, MAX_MATCH_COUNT)
    .map((group) => buildMatch(group.oeRef, group.articles, currency));
}
