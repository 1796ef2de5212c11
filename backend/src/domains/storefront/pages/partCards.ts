import { type PublicPart, toPublicPart } from "@bielora/core/channels/publicPart";
import type { Markup } from "@bielora/core/common/printDocument";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import { getPartId } from "@bielora/core/stock/part";
import { getConditionName } from "@bielora/core/stock/partNames";
import type { StorePart, StoreSearch } from "@bielora/core/storefront/storeSearch";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { html } from "hono/html";

import type { Store } from "../store";

export function getPartPath({ sku }: Pick<PublicPart, "sku">): string {
  return `/parts/${getPartId(sku)}`;
}

/** Renders the part's first photo, or a crossed-out camera if it has none. */
export function renderCover(store: Store, { photos: [photoId] }: PublicPart): Markup {
  if (photoId) {
    const url = getPhotoUrl(store.functionsUrl, store.companyId, photoId, "thumbnail");
    return html`<img class="photo" src="${url}" alt="" loading="lazy" />`;
  }
  return html`<svg
    class="photo"
    viewBox="-80 -60 160 120"
    role="img"
    aria-label="${store.t("noPhoto")}"
  >
    <g fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" opacity="0.5">
      <path d="M-18-10h8l4-5h12l4 5h8v24h-36z" stroke-linejoin="round" />
      <circle cy="1" r="7" />
      <path d="m-21-20 42 40" />
    </g>
  </svg>`;
}

function renderPartCard(store: Store, part: PublicPart): Markup {
  const donorName = part.vehicle ? getVehicleName(part.vehicle) : "";
  return html`<li>
    <a class="card part" href="${store.homeUrl}${getPartPath(part)}">
      ${renderCover(store, part)}
      <div class="part-body">
        <p class="part-title">${part.title}</p>
        ${!part.title.includes(donorName) && html`<p class="secondary">${donorName}</p>`}
        ${part.oeRef && html`<p class="secondary code">${part.oeRef}</p>`}
        <p class="secondary">${getConditionName(part.condition, store.language)}</p>
        <p class="part-price">${store.formatMoney(part.priceCents)}</p>
      </div>
    </a>
  </li>`;
}

export function renderPartCards(store: Store, search: StoreSearch, parts: StorePart[]): Markup {
  const cards = parts.map((part) =>
    renderPartCard(store, toPublicPart(part, search.findVehicle(part.vehicleId), store.channel)),
  );
  return html`<ul class="parts">
    ${cards}
  </ul>`;
}

export function renderNoResults({ t, storefront }: Store): Markup {
  return html`<div class="card stack message">
    <h2>${t("noResults")}</h2>
    <p class="secondary">${t("noResultsHint")}</p>
    <a class="button outlined" href="mailto:${storefront.email}">${t("askUs")}</a>
  </div>`;
}
