import type { Markup } from "@bielora/core/common/printDocument";
import type { SearchResult } from "@bielora/core/search/searchIndex";
import type { StorePart, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { clamp } from "es-toolkit";
import { html } from "hono/html";

import type { Page } from "./layout";
import { renderFilters, renderOptionLinks } from "./listFilters";
import { getListPath, type ListQuery } from "./listQuery";
import { renderNoResults, renderPartCards } from "./partCards";
import type { Store } from "../store";

const PARTS_PER_PAGE = 24;

function selectPage(result: SearchResult<StorePart>, { sort, page }: ListQuery): StorePart[] {
  const endIndex = page * PARTS_PER_PAGE;
  const parts =
    sort === "price"
      ? result.getItems().sort((first, second) => first.priceCents - second.priceCents)
      : result.getItems(endIndex);
  return parts.slice(endIndex - PARTS_PER_PAGE, endIndex);
}

function renderPagination({ t, homeUrl }: Store, query: ListQuery, pageCount: number): Markup {
  const { page } = query;
  const label = t("pageOf", { page, count: pageCount });
  const renderLink = (targetPage: number, text: string): Markup =>
    html`<a class="button outlined" href="${homeUrl}${getListPath({ ...query, page: targetPage })}"
      >${text}</a
    >`;
  return html`<nav class="spread" aria-label="${label}">
    ${page > 1 && renderLink(page - 1, t("previousPage"))}
    <p class="secondary">${label}</p>
    ${page < pageCount && renderLink(page + 1, t("nextPage"))}
  </nav>`;
}

export function buildListPage(store: Store, search: StoreSearch, requestedQuery: ListQuery): Page {
  const { t } = store;
  const result = search.search(requestedQuery.q, requestedQuery);
  const pageCount = Math.max(1, Math.ceil(result.totalCount / PARTS_PER_PAGE));
  const query = { ...requestedQuery, page: clamp(requestedQuery.page, pageCount) };

  const browseTitle = `${query.make} ${query.model}`.trim() || t("allParts");
  const title = query.q ? t("resultsFor", { query: query.q }) : browseTitle;
  const countText = t("resultCount", { count: store.formatNumber(result.totalCount) });
  const isIndexable =
    result.totalCount > 0 && !query.q && !query.group && !query.condition && !query.sort;
  const sortOptions = [
    { value: "", label: t("sortBest") },
    { value: "price", label: t("sortCheapest") },
  ];
  return {
    title,
    path: getListPath(query),
    query: query.q,
    metadata: isIndexable ? { description: `${title}. ${countText}` } : undefined,
    body: html`<div class="listing">
      ${renderFilters(store, search, query)}
      <section class="stack">
        <div class="row spread">
          <div>
            <h1>${title}</h1>
            <p class="secondary">${countText} · ${t("vatIncluded")}</p>
          </div>
          ${result.totalCount > 1 && renderOptionLinks(store, query, "sort", sortOptions)}
        </div>
        ${result.totalCount > 0 ? renderPartCards(store, search, selectPage(result, query)) : renderNoResults(store)}
        ${pageCount > 1 && renderPagination(store, query, pageCount)}
      </section>
    </div>`,
  };
}
