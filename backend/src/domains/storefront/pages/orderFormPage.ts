import { randomUUID } from "node:crypto";

import type { PublicPart } from "@bielora/core/channels/publicPart";
import type { Markup } from "@bielora/core/common/printDocument";
import { getCountryName } from "@bielora/core/company/countryNames";
import { listShippingCountries } from "@bielora/core/storefront/storefront";
import { MAX_ORDER_QUANTITY, type OrderForm } from "@bielora/core/storefront/storeOrder";
import { html, raw } from "hono/html";

import type { Page } from "./layout";
import { getPartPath, renderCover } from "./partCards";
import { formatShippingPrice } from "./partPage";
import type { Store } from "../store";
import type { StoreError } from "../storeError";

/** A rejected submission, which the form shows again. */
interface FormState {
  values: Record<string, string>;
  invalidFields: string[];
  error?: StoreError;
}

const INPUT_ATTRIBUTES = {
  name: 'autocomplete="name" maxlength="120" required',
  email: 'type="email" autocomplete="email" maxlength="254" required',
  phone: 'type="tel" autocomplete="tel" maxlength="30"',
  street: 'autocomplete="address-line1" maxlength="200"',
  postcode: 'autocomplete="postal-code" maxlength="20"',
  city: 'autocomplete="address-level2" maxlength="100"',
};

function renderInput({ t }: Store, state: FormState, name: keyof typeof INPUT_ATTRIBUTES): Markup {
  const value = state.values[name] ?? "";
  const isInvalid = state.invalidFields.includes(name);
  const errorText = t(value.trim() ? "fieldInvalid" : "fieldRequired");
  return html`<div class="field">
    <label for="${name}">${t(name)}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      ${raw(INPUT_ATTRIBUTES[name])}
      ${isInvalid && html`aria-invalid="true" aria-describedby="${name}-error"`}
    />
    ${isInvalid && html`<small id="${name}-error">${errorText}</small>`}
  </div>`;
}

function renderSelect(
  label: string,
  name: string,
  selectedValue: string,
  options: [value: string, text: string][],
): Markup {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <select id="${name}" name="${name}">
      ${options.map(([value, text]) => html`<option value="${value}" ${value === selectedValue && "selected"}>${text}</option>`)}
    </select>
  </div>`;
}

function renderQuantity({ t }: Store, { values }: FormState, part: PublicPart): Markup {
  const length = Math.min(part.availableQuantity, MAX_ORDER_QUANTITY);
  if (length === 1) return html`<input type="hidden" name="quantity" value="1" />`;
  const quantities = Array.from({ length }, (_, index) => String(index + 1));
  return renderSelect(
    t("quantity"),
    "quantity",
    values.quantity ?? "1",
    quantities.map((quantity) => [quantity, quantity]),
  );
}

function renderDelivery(store: Store, { values }: FormState): Markup {
  const { offersShipping, shippingCents } = store.storefront;
  const selected = offersShipping && values.delivery === "shipping" ? "shipping" : "collection";
  const renderChoice = (delivery: OrderForm["delivery"], cents: number): Markup =>
    html`<label class="choice spread">
      <input
        type="radio"
        name="delivery"
        value="${delivery}"
        ${delivery === selected && "checked"}
      />
      <span>${store.t(delivery)}</span>
      <span class="amount">${formatShippingPrice(store, cents)}</span>
    </label>`;
  return html`<fieldset class="stack">
    <legend>${store.t("delivery")}</legend>
    ${renderChoice("collection", 0)} ${offersShipping && renderChoice("shipping", shippingCents)}
  </fieldset>`;
}

function renderAddress(store: Store, state: FormState): Markup {
  const { storefront, company, language } = store;
  const countries = listShippingCountries(storefront, company)
    .map((country): [string, string] => [country, getCountryName(country, language)])
    .sort(([, first], [, second]) => first.localeCompare(second, language));
  return html`<div class="stack address">
    ${(["street", "postcode", "city"] as const).map((name) => renderInput(store, state, name))}
    ${renderSelect(store.t("country"), "country", state.values.country ?? company.country, countries)}
  </div>`;
}

export function buildOrderFormPage(
  store: Store,
  part: PublicPart,
  state: FormState = { values: {}, invalidFields: [] },
): Page {
  const { t } = store;
  const path = `${getPartPath(part)}/order`;
  return {
    title: t("orderTitle"),
    path,
    query: null,
    status: state.error?.status,
    body: html`<form class="card stack narrow" method="post" action="${store.homeUrl}${path}">
      <h1>${t("orderTitle")}</h1>
      ${state.error && html`<p class="alert" role="alert">${t(state.error.textKey)}</p>`}
      <div class="order-line">
        ${renderCover(store, part)}
        <div>
          <a href="${store.homeUrl}${getPartPath(part)}">${part.title}</a>
          <p>
            <strong>${store.formatMoney(part.priceCents)}</strong>
            <span class="secondary">${t("vatIncluded")}</span>
          </p>
        </div>
      </div>
      <input type="hidden" name="formId" value="${randomUUID()}" />
      ${renderQuantity(store, state, part)} ${renderDelivery(store, state)}
      ${(["name", "email", "phone"] as const).map((name) => renderInput(store, state, name))}
      ${store.storefront.offersShipping && renderAddress(store, state)}
      <p class="secondary">${t("sendLinkHint")}</p>
      <button class="button">${t("sendLink")}</button>
    </form>`,
  };
}
