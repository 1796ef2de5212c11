import type { Markup } from "@bielora/core/common/printDocument";
import type { Facet, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { orderBy } from "es-toolkit";
import { html } from "hono/html";

import { type Page, renderSearchForm } from "./layout";
import { getListPath } from "./listQuery";
import { renderNoResults, renderPartCards } from "./partCards";
import type { Store } from "../store";

const MAKE_COUNT = 14;
const LATEST_PART_COUNT = 12;

function renderMakes(store: Store, makes: Facet[]): Markup {
  const links = makes.map(
    ({ name, partCount }) =>
      html`<li>
        <a class="card spread" href="${store.homeUrl}${getListPath({ make: name })}">
          ${name} <span class="count">${store.formatNumber(partCount)}</span>
        </a>
      </li>`,
  );
  return html`<section class="stack">
    <h2>${store.t("browseByMake")}</h2>
    <ul class="makes">
      ${links}
    </ul>
  </section>`;
}

export function buildHomePage(store: Store, search: StoreSearch): Page {
  const { t } = store;
  const { totalCount, getItems } = search.search("");
  const makes = orderBy(search.listMakes(), ["partCount"], ["desc"]).slice(0, MAKE_COUNT);
  const description = t("heroText", { count: store.formatNumber(totalCount) });
  return {
    title: t("heroTitle"),
    path: "",
    query: null,
    metadata: { description },
    body: html`<section class="hero stack">
        <h1>${t("heroTitle")}</h1>
        <p>${description}</p>
        ${renderSearchForm(store)}
      </section>
      ${makes.length > 0 && renderMakes(store, makes)}
      <section class="stack">
        <div class="spread">
          <h2>${t("latestParts")}</h2>
          <a class="button outlined" href="${store.homeUrl}/parts">${t("allParts")}</a>
        </div>
        ${totalCount > 0 ? renderPartCards(store, search, getItems(LATEST_PART_COUNT)) : renderNoResults(store)}
      </section>`,
  };
}
