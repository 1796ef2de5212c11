import type { LegalText } from "@bielora/core/storefront/storefront";
import { LINK_LIFETIME_MINUTES } from "@bielora/core/storefront/storeOrder";
import { compact } from "es-toolkit";
import { html } from "hono/html";

import { type Page, renderMessage } from "./layout";
import { formatAddress } from "../orderMails";
import type { Store } from "../store";
import type { StoreError } from "../storeError";

function buildMessagePage({ t, homeUrl }: Store, title: string, text = ""): Page {
  const content = html`${text && html`<p>${text}</p>`}
    <a class="button outlined" href="${homeUrl}">${t("backToStore")}</a>`;
  return { title, path: "", body: renderMessage(title, content) };
}

export function buildErrorPage(store: Store, { status, textKey }: StoreError): Page {
  return { ...buildMessagePage(store, store.t(textKey)), status };
}

export function buildLinkSentPage(store: Store, email: string): Page {
  const text = store.t("linkSentText", { email, minutes: LINK_LIFETIME_MINUTES });
  return buildMessagePage(store, store.t("linkSentTitle"), text);
}

function describeSeller({ t, company, storefront }: Store): string {
  return compact([
    formatAddress(company.name, company.address),
    storefront.email,
    storefront.phone,
    `${t("taxId")}: ${company.taxId}`,
    `${t("wasteLicence")}: ${company.wasteLicence}`,
  ]).join("\n");
}

export function buildLegalPage(store: Store, name: LegalText): Page {
  const texts = compact([name === "legalNotice" && describeSeller(store), store.storefront[name]]);
  return {
    title: store.t(name),
    path: `/legal/${name}`,
    body: html`<article class="card stack narrow">
      <h1>${store.t(name)}</h1>
      ${texts.map((text) => html`<p class="multiline">${text}</p>`)}
    </article>`,
  };
}
