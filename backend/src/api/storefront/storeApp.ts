import { isLanguage, type Language } from "@bielora/core/common/language";
import { createStoreTranslator } from "@bielora/core/storefront/storeTexts";
import express, { type Express, type NextFunction, type Request, type Response } from "express";

import { rejectUnknownPath, STORE_ROUTES } from "./storeRoutes";
import type { DependenciesProvider } from "../../dependencies";
import {
  CONTENT_SECURITY_POLICY,
  type Page,
  renderPage,
  renderPlainMessage,
} from "../../domains/storefront/pages/layout";
import { renderSitemap, renderSitemapIndex } from "../../domains/storefront/pages/sitemap";
import { buildErrorPage } from "../../domains/storefront/pages/textPages";
import { getStoreSearch } from "../../domains/storefront/searchCache";
import { openStore, type Store } from "../../domains/storefront/store";
import { toStoreError } from "../../domains/storefront/storeError";

const RESPONSE_HEADERS = {
  "Cache-Control": "private, no-cache",
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
  // An order's URL holds its token.
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
};

function findBrowserLanguage(request: Request): Language | undefined {
  return request
    .acceptsLanguages()
    .map((tag) => tag.split("-")[0])
    .find(isLanguage);
}

function sendPage(response: Response, store: Store, page: Page): void {
  response.status(page.status ?? 200).send(renderPage(store, page));
}

function sendPlainError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status, textKey } = toStoreError(error);
  const language = findBrowserLanguage(request) ?? "en";
  response
    .status(status)
    .send(renderPlainMessage(language, createStoreTranslator(language)(textKey)));
}

/** Serves every company's store under its slug. Cloud Functions has already parsed `request.body`. */
export function createStoreApp(getDependencies: DependenciesProvider): Express {
  const app = express().disable("x-powered-by");
  app.use((_request, response, next) => {
    response.set(RESPONSE_HEADERS);
    next();
  });

  app.get("/:slug", async (request, response) => {
    const store = await openStore(
      getDependencies(),
      request.params.slug,
      findBrowserLanguage(request),
    );
    response.redirect(store.homeUrl);
  });
  app.get("/:slug/sitemap{-:index}.xml", async ({ params }, response) => {
    const store = await openStore(getDependencies(), params.slug);
    const search = await getStoreSearch(store);
    const xml = params.index
      ? renderSitemap(store, search, params.index)
      : renderSitemapIndex(store, search);
    response.type("xml").send(xml);
  });
  for (const { method, path, handle } of STORE_ROUTES) {
    app[method](`/:slug/:language${path}`, async (request: Request, response) => {
      const { slug, language } = request.params;
      if (!isLanguage(language)) rejectUnknownPath();
      const store = await openStore(getDependencies(), String(slug), language);
      try {
        sendPage(response, store, await handle(store, request));
      } catch (error) {
        sendPage(response, store, buildErrorPage(store, toStoreError(error)));
      }
    });
  }
  return app.use(rejectUnknownPath).use(sendPlainError);
}
