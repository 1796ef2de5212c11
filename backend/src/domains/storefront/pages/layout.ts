import { hash } from "node:crypto";

import { type Language, LANGUAGE_NAMES, LANGUAGES, LOCALES } from "@bielora/core/common/language";
import type { Markup } from "@bielora/core/common/printDocument";
import { getPhotoUrl } from "@bielora/core/photos/photo";
import { LEGAL_TEXTS, type LegalText } from "@bielora/core/storefront/storefront";
import { html, raw } from "hono/html";

import { STORE_STYLES } from "./styles";
import { formatAddress } from "../orderMails";
import type { Store } from "../store";

export interface Page {
  title: string;
  /** The part of the URL after the language, query string included. */
  path: string;
  body: Markup;
  /** The default is 200. */
  status?: number;
  /** Search engines are asked to skip a page that has none. */
  metadata?: { description: string; imageUrl?: string; structuredData?: object };
  /** The search field's text. Null leaves the field out of the header. */
  query?: string | null;
}

const STYLES_HASH = hash("sha256", STORE_STYLES, "base64");

/** The pages run no script and load only this deployment's photos. */
export const CONTENT_SECURITY_POLICY = `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

function renderDocument(language: Language, title: string, head: Markup, body: Markup): string {
  return String(
    html`<!doctype html>
      <html lang="${LOCALES[language]}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${raw(`<style>${STORE_STYLES}</style>`)} ${head}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}

function getLogoUrl({ functionsUrl, companyId, storefront }: Store): string | undefined {
  const [photoId] = storefront.photos;
  return photoId && getPhotoUrl(functionsUrl, companyId, photoId, "thumbnail");
}

/** Escapes "<", so that no text can close the script element. */
function renderStructuredData(data: object): Markup {
  const json = JSON.stringify(data).replaceAll("<", "\\u003c");
  return raw(`<script type="application/ld+json">${json}</script>`);
}

function renderMetadata(store: Store, { title, path, metadata }: Page): Markup {
  if (!metadata) return html`<meta name="robots" content="noindex" />`;
  return html`<meta name="description" content="${metadata.description}" />
    <meta property="og:title" content="${title}" />
    ${metadata.imageUrl && html`<meta property="og:image" content="${metadata.imageUrl}" />`}
    <link rel="canonical" href="${store.homeUrl}${path}" />
    ${LANGUAGES.map((language) => html`<link rel="alternate" hreflang="${language}" href="${store.rootUrl}/${language}${path}" />`)}
    ${metadata.structuredData && renderStructuredData(metadata.structuredData)}`;
}

export function renderSearchForm({ t, homeUrl }: Store, query = ""): Markup {
  return html`<form class="search" role="search" action="${homeUrl}/parts">
    <input
      type="search"
      name="q"
      value="${query}"
      maxlength="200"
      aria-label="${t("searchLabel")}"
      placeholder="${t("searchPlaceholder")}"
    />
    <button class="button" aria-label="${t("search")}">
      <svg
        width="22"
        viewBox="0 0 24 24"
        fill="none"
        stroke="currentColor"
        stroke-width="2.5"
        aria-hidden="true"
      >
        <circle cx="10" cy="10" r="7" />
        <path d="m15 15 6 6" />
      </svg>
    </button>
  </form>`;
}

function renderHeader(store: Store, { path, query }: Page): Markup {
  const logoUrl = getLogoUrl(store);
  const languageLinks = LANGUAGES.map(
    (language) =>
      html`<li>
        <a lang="${language}" href="${store.rootUrl}/${language}${path}"
          >${LANGUAGE_NAMES[language]}</a
        >
      </li>`,
  );
  return html`<header>
    <div class="container">
      <a class="brand" href="${store.homeUrl}">
        ${logoUrl && html`<img src="${logoUrl}" alt="" />`} ${store.channel.name}
      </a>
      ${query !== null && renderSearchForm(store, query)}
      <details class="languages">
        <summary aria-label="${store.t("language")}: ${store.language.toUpperCase()}">
          ${store.language.toUpperCase()}
        </summary>
        <ul class="card">
          ${languageLinks}
        </ul>
      </details>
    </div>
  </header>`;
}

/** The legal notice always exists, because it starts with the company's own details. */
export function listLegalTexts({ storefront }: Store): LegalText[] {
  return LEGAL_TEXTS.filter((name) => name === "legalNotice" || storefront[name] !== "");
}

export function renderLegalLinks(store: Store): Markup[] {
  return listLegalTexts(store).map(
    (name) => html`<a href="${store.homeUrl}/legal/${name}">${store.t(name)}</a>`,
  );
}

function renderFooter(store: Store): Markup {
  const { t, company } = store;
  const { email, phone, openingHours } = store.storefront;
  return html`<footer class="secondary">
    <div class="container">
      <div>
        <h2>${t("contact")}</h2>
        <p>${formatAddress(company.name, company.address)}</p>
        ${phone && html`<a href="tel:${phone.replace(/[^\d+]/g, "")}">${phone}</a>`}
        <a href="mailto:${email}">${email}</a>
      </div>
      ${
        openingHours &&
        html`<div>
          <h2>${t("openingHours")}</h2>
          <p class="multiline">${openingHours}</p>
        </div>`
      }
      <div>${renderLegalLinks(store)}</div>
    </div>
  </footer>`;
}

export function renderPage(store: Store, page: Page): string {
  return renderDocument(
    store.language,
    `${page.title} – ${store.channel.name}`,
    html`<link rel="icon" href="${getLogoUrl(store) ?? "data:,"}" />
      ${renderMetadata(store, page)}`,
    html`${renderHeader(store, page)}
      <main class="container">${page.body}</main>
      ${renderFooter(store)}`,
  );
}

export function renderMessage(title: string, content?: Markup): Markup {
  return html`<section class="card stack message narrow">
    <h1>${title}</h1>
    ${content}
  </section>`;
}

/** For a request that reaches no open store. */
export function renderPlainMessage(language: Language, message: string): string {
  const body = html`<main class="container">${renderMessage(message)}</main>`;
  return renderDocument(language, message, html`<link rel="icon" href="data:," />`, body);
}
