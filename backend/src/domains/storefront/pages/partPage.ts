import type { PublicPart } from "@bielora/core/channels/publicPart";
import { getRequiredLicence } from "@bielora/core/channels/requiredLicence";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import type { Markup } from "@bielora/core/common/printDocument";
import { getPhotoUrl, type PhotoSize } from "@bielora/core/photos/photo";
import type { PartCondition } from "@bielora/core/stock/part";
import { getConditionName, getPartTypeName, getSideName } from "@bielora/core/stock/partNames";
import type { StoreSearch } from "@bielora/core/storefront/storeSearch";
import type { StoreTextKey } from "@bielora/core/storefront/storeTexts";
import { getVehicleName } from "@bielora/core/vehicles/vehicle";
import { GRAMS_PER_KG } from "@bielora/core/waste/wasteEntry";
import { compact } from "es-toolkit";
import { html } from "hono/html";

import type { Page } from "./layout";
import { getListPath } from "./listQuery";
import { getPartPath, renderCover, renderPartCards } from "./partCards";
import type { Store } from "../store";

const RELATED_PART_COUNT = 4;

const SCHEMA_CONDITIONS: Record<PartCondition, string> = {
  used: "https://schema.org/UsedCondition",
  new: "https://schema.org/NewCondition",
  reman: "https://schema.org/RefurbishedCondition",
};

function listPhotoUrls(store: Store, part: PublicPart, size: PhotoSize): string[] {
  return part.photos.map((photoId) =>
    getPhotoUrl(store.functionsUrl, store.companyId, photoId, size),
  );
}

function buildStructuredData(store: Store, part: PublicPart): object {
  return {
    "@context": "https://schema.org",
    "@type": "Product",
    name: part.title,
    sku: part.sku,
    mpn: part.oeRef || undefined,
    brand: part.brand ? { "@type": "Brand", name: part.brand } : undefined,
    image: listPhotoUrls(store, part, "full"),
    offers: {
      "@type": "Offer",
      url: store.homeUrl + getPartPath(part),
      price: formatFixedPoint(part.priceCents, 2),
      priceCurrency: store.company.currency,
      availability: "https://schema.org/InStock",
      itemCondition: SCHEMA_CONDITIONS[part.condition],
      seller: { "@type": "Organization", name: store.company.name },
    },
  };
}

function renderBreadcrumbs({ t, homeUrl }: Store, { vehicle }: PublicPart): Markup {
  const { make, model } = vehicle ?? {};
  return html`<nav class="row secondary">
    <a href="${homeUrl}/parts">${t("allParts")}</a>
    ${make && html`› <a href="${homeUrl}${getListPath({ make })}">${make}</a>`}
    ${model && html`› <a href="${homeUrl}${getListPath({ make, model })}">${model}</a>`}
  </nav>`;
}

function renderGallery(store: Store, part: PublicPart): Markup {
  if (part.photos.length === 0) return html`<div class="gallery">${renderCover(store, part)}</div>`;
  const getLabel = (index: number): string => store.t("photo", { number: index + 1 });
  const photos = listPhotoUrls(store, part, "full").map(
    (url, index) =>
      html`<img
        class="photo"
        id="photo-${index}"
        src="${url}"
        alt="${part.title}, ${getLabel(index)}"
        loading="${index === 0 ? "eager" : "lazy"}"
      />`,
  );
  const thumbnails = listPhotoUrls(store, part, "thumbnail").map(
    (url, index) =>
      html`<a href="#photo-${index}"
        ><img class="photo" src="${url}" alt="${getLabel(index)}"
      /></a>`,
  );
  return html`<div class="stack">
    <div class="gallery" tabindex="0">${photos}</div>
    ${thumbnails.length > 1 && html`<div class="row thumbnails">${thumbnails}</div>`}
  </div>`;
}

export function formatShippingPrice({ t, formatMoney }: Store, shippingCents: number): string {
  return shippingCents > 0 ? formatMoney(shippingCents) : t("free");
}

export function renderDetail(label: string, value: string | Markup): Markup {
  return html`<div class="spread">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderOffer(store: Store, part: PublicPart): Markup {
  const { t, storefront } = store;
  const subject = encodeURIComponent(`${part.title} (${part.sku})`);
  return html`<section class="card stack">
    <div class="row">
      <p class="badge">${getConditionName(part.condition, store.language)}</p>
      <p class="badge success">${t("inStock", { count: part.availableQuantity })}</p>
    </div>
    <h1>${part.title}</h1>
    <p>
      <strong class="price">${store.formatMoney(part.priceCents)}</strong>
      <span class="secondary">${t("vatIncluded")}</span>
    </p>
    <dl>
      ${renderDetail(t("collection"), t("free"))}
      ${storefront.offersShipping && renderDetail(t("shipping"), formatShippingPrice(store, storefront.shippingCents))}
    </dl>
    <a class="button" href="${store.homeUrl}${getPartPath(part)}/order" rel="nofollow"
      >${t("orderPart")}</a
    >
    <a class="button outlined" href="mailto:${storefront.email}?subject=${subject}"
      >${t("askUs")}</a
    >
  </section>`;
}

function renderDetails({ t, company, language, formatNumber }: Store, part: PublicPart): Markup {
  const renderCode = (text?: string): Markup | null =>
    text ? html`<span class="code">${text}</span>` : null;
  const details: [StoreTextKey, string | Markup | null][] = [
    ["oeRef", renderCode(part.oeRef)],
    ["iamRefs", renderCode(part.iamRefs.join(", "))],
    ["donor", part.vehicle && getVehicleName(part.vehicle)],
    ["engineCode", renderCode(part.vehicle?.engineCode)],
    ["partType", getPartTypeName(part.partType, language)],
    ["side", part.side && getSideName(part.side, language)],
    ["grade", part.grade && t(`grade${part.grade}`)],
    ["brand", part.brand],
    ["weight", part.weightGrams ? `${formatNumber(part.weightGrams / GRAMS_PER_KG)} kg` : null],
    ["sku", renderCode(part.sku)],
    ["wasteLicence", getRequiredLicence(part, company)],
  ];
  return html`<section class="card stack">
    <h2>${t("details")}</h2>
    <dl>${details.map(([key, value]) => value && renderDetail(t(key), value))}</dl>
    ${part.oeRef && html`<p class="secondary">${t("fitHint")}</p>`}
  </section>`;
}

function renderRelatedParts(
  store: Store,
  search: StoreSearch,
  part: PublicPart,
  vehicleId: string,
): Markup | null {
  const parts = search
    .search("", { vehicleId })
    .getItems(RELATED_PART_COUNT + 1)
    .filter(({ sku }) => sku !== part.sku)
    .slice(0, RELATED_PART_COUNT);
  if (parts.length === 0) return null;
  return html`<section class="stack">
    <h2>${store.t("sameDonor")}</h2>
    ${renderPartCards(store, search, parts)}
  </section>`;
}

export function buildPartPage(
  store: Store,
  search: StoreSearch,
  part: PublicPart,
  vehicleId: string | null,
): Page {
  const condition = getConditionName(part.condition, store.language);
  return {
    title: part.title,
    path: getPartPath(part),
    metadata: {
      description: compact([
        part.title,
        part.oeRef,
        condition,
        store.formatMoney(part.priceCents),
      ]).join(" · "),
      imageUrl: listPhotoUrls(store, part, "full")[0],
      structuredData: buildStructuredData(store, part),
    },
    body: html`<div class="stack">
        ${renderBreadcrumbs(store, part)}
        <div class="product">
          ${renderGallery(store, part)} ${renderOffer(store, part)} ${renderDetails(store, part)}
        </div>
      </div>
      ${vehicleId && renderRelatedParts(store, search, part, vehicleId)}`,
  };
}
