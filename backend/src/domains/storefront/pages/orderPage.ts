import type { Markup } from "@bielora/core/common/printDocument";
import { getCountryName } from "@bielora/core/company/countryNames";
import { getRequestTotalCents, type OrderRequest } from "@bielora/core/storefront/storeOrder";
import { html } from "hono/html";

import { type Page, renderLegalLinks } from "./layout";
import { getPartPath } from "./partCards";
import { formatShippingPrice, renderDetail } from "./partPage";
import { describeOrder, formatAddress } from "../orderMails";
import type { Store } from "../store";
import type { LinkedOrder } from "../storeOrders";

function renderSummary(store: Store, request: OrderRequest): Markup {
  const { t, formatMoney } = store;
  const { form } = request;
  const recipient =
    form.delivery === "shipping"
      ? `${formatAddress(form.name, form)}, ${getCountryName(form.country, store.language)}`
      : form.name;
  return html`<a href="${store.homeUrl}${getPartPath(request)}">${request.title}</a>
    <dl>
      ${renderDetail(`${form.quantity} × ${formatMoney(request.unitPriceCents)}`, formatMoney(form.quantity * request.unitPriceCents))}
      ${renderDetail(t(form.delivery), formatShippingPrice(store, request.shippingCents))}
      ${renderDetail(t("total"), html`<span class="part-price">${formatMoney(getRequestTotalCents(request))}</span>`)}
    </dl>
    <p class="secondary">${recipient}<br />${form.email}</p>`;
}

/**
 * The page behind the mailed link. Opening it orders nothing, because mail scanners open links too;
 * its button does.
 */
export function buildOrderPage(store: Store, token: string, { request, order }: LinkedOrder): Page {
  const { t } = store;
  const path = `/orders/${token}`;
  if (!order) {
    const body = html`<form
      class="card stack narrow"
      method="post"
      action="${store.homeUrl}${path}"
    >
      <h1>${t("confirmTitle")}</h1>
      ${renderSummary(store, request)}
      <p class="row spread secondary">${renderLegalLinks(store)}</p>
      <button class="button">${t("confirmButton")}</button>
    </form>`;
    return { title: t("confirmTitle"), path, query: null, body };
  }
  const title = t(order.state === "confirmed" ? "confirmedTitle" : "orderTitle");
  const body = html`<section class="card stack narrow">
    <h1>${title}</h1>
    ${describeOrder(store, request, order).map((paragraph) => html`<p>${paragraph}</p>`)}
    ${renderSummary(store, request)}
    <a class="button outlined" href="${store.homeUrl}">${t("backToStore")}</a>
  </section>`;
  return { title, path, body };
}
