import type { Markup } from "@bielora/core/common/printDocument";
import { compactText } from "@bielora/core/search/normalizeText";
import { PART_CONDITIONS } from "@bielora/core/stock/part";
import { getConditionName, getPartGroupName } from "@bielora/core/stock/partNames";
import { PART_GROUPS } from "@bielora/core/stock/partTypes";
import type { Facet, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { html } from "hono/html";

import { getListPath, type ListQuery } from "./listQuery";
import type { Store } from "../store";

type FilterName = "make" | "model" | "group" | "condition";

interface FilterOption {
  value: string;
  label: string;
}

/** Renders one link per option. Each sets the parameter `name` and returns to the first page. */
export function renderOptionLinks(
  store: Store,
  query: ListQuery,
  name: FilterName | "sort",
  options: FilterOption[],
): Markup {
  const model = name === "make" ? "" : query.model;
  const links = options.map(({ value, label }) => {
    const path = getListPath({ ...query, model, [name]: value, page: 1 });
    const isCurrent = compactText(value) === compactText(query[name]);
    return html`<li>
      <a class="spread" href="${store.homeUrl}${path}" aria-current="${String(isCurrent)}"
        >${label}</a
      >
    </li>`;
  });
  return html`<ul class="chips" aria-label="${store.t(name)}">
    ${links}
  </ul>`;
}

function toOption({ name }: Facet): FilterOption {
  return { value: name, label: name };
}

/** Offers only the categories and conditions that the selected make and model have. */
export function renderFilters(store: Store, search: StoreSearch, query: ListQuery): Markup {
  const { t, language } = store;
  const { make, model } = query;
  const hasParts = (filter: Partial<ListQuery>): boolean =>
    search.search("", { make, model, ...filter }).totalCount > 0;

  function renderFilter(name: FilterName, options: FilterOption[]): Markup | null {
    const minOptionCount = name === "make" ? 1 : 2;
    if (options.length < minOptionCount && !query[name]) return null;
    return html`<div class="filter">
      <h2>${t(name)}</h2>
      ${renderOptionLinks(store, query, name, [{ value: "", label: t("all") }, ...options])}
    </div>`;
  }

  const groups = PART_GROUPS.filter((group) => hasParts({ group }));
  const conditions = PART_CONDITIONS.filter((condition) => hasParts({ condition }));
  const filters = [
    renderFilter("make", search.listMakes().map(toOption)),
    renderFilter("model", make ? search.listModels(make).map(toOption) : []),
    renderFilter(
      "group",
      groups.map((value) => ({ value, label: getPartGroupName(value, language) })),
    ),
    renderFilter(
      "condition",
      conditions.map((value) => ({ value, label: getConditionName(value, language) })),
    ),
  ];
  return html`<nav class="stack" aria-label="${t("filters")}">${filters}</nav>`;
}
