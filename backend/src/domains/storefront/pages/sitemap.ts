import { LANGUAGES } from "@bielora/core/common/language";
import type { StoreSearch } from "@bielora/core/storefront/storeSearch";
import { escape, range } from "es-toolkit";

import { getListPath } from "./listQuery";
import { getPartPath } from "./partCards";
import type { Store } from "../store";
import { StoreError } from "../storeError";

/** In six languages, this stays under the protocol's 50,000 URLs per file. */
const PARTS_PER_SITEMAP = 5000;

function renderUrlList(rootName: string, entryName: string, urls: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${rootName} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...urls.map((url) => `<${entryName}><loc>${escape(url)}</loc></${entryName}>`),
    `</${rootName}>`,
  ].join("\n");
}

/** Sitemap 0 lists the home page and the makes. The others list parts. */
export function renderSitemapIndex(store: Store, search: StoreSearch): string {
  const partSitemapCount = Math.ceil(search.search("").totalCount / PARTS_PER_SITEMAP);
  const urls = range(partSitemapCount + 1).map((index) => `${store.rootUrl}/sitemap-${index}.xml`);
  return renderUrlList("sitemapindex", "sitemap", urls);
}

function listPaths(search: StoreSearch, sitemapIndex: number): string[] {
  if (sitemapIndex === 0) {
    return ["", ...search.listMakes().map(({ name }) => getListPath({ make: name }))];
  }
  const endIndex = sitemapIndex * PARTS_PER_SITEMAP;
  return search
    .search("")
    .getItems(endIndex)
    .slice(endIndex - PARTS_PER_SITEMAP)
    .map(getPartPath);
}

export function renderSitemap(store: Store, search: StoreSearch, indexText: string): string {
  const paths = /^\d{1,4}$/.test(indexText) ? listPaths(search, Number(indexText)) : [];
  if (paths.length === 0) throw new StoreError(404, "pageNotFound");
  const urls = paths.flatMap((path) =>
    LANGUAGES.map((language) => `${store.rootUrl}/${language}${path}`),
  );
  return renderUrlList("urlset", "url", urls);
}
