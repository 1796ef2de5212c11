import { orderFormSchema } from "@bielora/core/storefront/storeOrder";
import type { Request } from "express";
import { z } from "zod";

import { getClientIpAddress } from "../../auth/ipAddress";
import { buildHomePage } from "../../domains/storefront/pages/homePage";
import { listLegalTexts, type Page } from "../../domains/storefront/pages/layout";
import { buildListPage } from "../../domains/storefront/pages/listPage";
import { listQuerySchema } from "../../domains/storefront/pages/listQuery";
import { buildOrderFormPage } from "../../domains/storefront/pages/orderFormPage";
import { buildOrderPage } from "../../domains/storefront/pages/orderPage";
import { buildPartPage } from "../../domains/storefront/pages/partPage";
import { buildLegalPage, buildLinkSentPage } from "../../domains/storefront/pages/textPages";
import { getStoreSearch } from "../../domains/storefront/searchCache";
import { readOffer, type Store } from "../../domains/storefront/store";
import { StoreError, toStoreError } from "../../domains/storefront/storeError";
import { confirmOrder, readLinkedOrder, requestOrder } from "../../domains/storefront/storeOrders";

interface StoreRoute {
  method: "get" | "post" | "all";
  /** Follows `/:slug/:language`. */
  path: string;
  handle(store: Store, request: Request): Promise<Page>;
}

const formBodySchema = z
  .record(
    z.string(),
    z.string().transform((text) => text.slice(0, 1000)),
  )
  .catch({});

async function showHome(store: Store): Promise<Page> {
  return buildHomePage(store, await getStoreSearch(store));
}

async function showList(store: Store, { query }: Request): Promise<Page> {
  return buildListPage(store, await getStoreSearch(store), listQuerySchema.parse(query));
}

async function showPart(store: Store, { params }: Request): Promise<Page> {
  const [search, { part, vehicleId }] = await Promise.all([
    getStoreSearch(store),
    readOffer(store, String(params.partId)),
  ]);
  return buildPartPage(store, search, part, vehicleId);
}

async function showOrderForm(store: Store, { params }: Request): Promise<Page> {
  const { part } = await readOffer(store, String(params.partId));
  return buildOrderFormPage(store, part);
}

async function submitOrderForm(store: Store, request: Request): Promise<Page> {
  const { part } = await readOffer(store, String(request.params.partId));
  const values = formBodySchema.parse(request.body);
  const result = orderFormSchema.safeParse(values);
  if (!result.success) {
    const invalidFields = result.error.issues.map((issue) => String(issue.path[0]));
    const error = new StoreError(400, "checkFields");
    return buildOrderFormPage(store, part, { values, invalidFields, error });
  }
  try {
    const ipAddress = getClientIpAddress(request);
    await requestOrder(store, part, { form: result.data, formId: values.formId ?? "", ipAddress });
    return buildLinkSentPage(store, result.data.email);
  } catch (error) {
    return buildOrderFormPage(store, part, {
      values,
      invalidFields: [],
      error: toStoreError(error),
    });
  }
}

async function showOrder(store: Store, { params }: Request): Promise<Page> {
  const token = String(params.token);
  return buildOrderPage(store, token, await readLinkedOrder(store, token));
}

async function submitConfirmation(store: Store, request: Request): Promise<Page> {
  const token = String(request.params.token);
  try {
    await confirmOrder(store, token, getClientIpAddress(request));
  } catch (error) {
    // After a double click, the second request can find the part taken by the first one's order.
    if (!(await readLinkedOrder(store, token)).order) throw error;
  }
  return showOrder(store, request);
}

async function showLegalText(store: Store, { params }: Request): Promise<Page> {
  const name = listLegalTexts(store).find((legalText) => legalText === params.name);
  return name ? buildLegalPage(store, name) : rejectUnknownPath();
}

export function rejectUnknownPath(): never {
  throw new StoreError(404, "pageNotFound");
}

export const STORE_ROUTES: StoreRoute[] = [
  { method: "get", path: "", handle: showHome },
  { method: "get", path: "/parts", handle: showList },
  { method: "get", path: "/parts/:partId", handle: showPart },
  { method: "get", path: "/parts/:partId/order", handle: showOrderForm },
  { method: "post", path: "/parts/:partId/order", handle: submitOrderForm },
  { method: "get", path: "/orders/:token", handle: showOrder },
  { method: "post", path: "/orders/:token", handle: submitConfirmation },
  { method: "get", path: "/legal/:name", handle: showLegalText },
  { method: "all", path: "/*unknownPath", handle: rejectUnknownPath },
];
