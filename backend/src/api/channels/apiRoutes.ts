import type { ApiKey } from "@bielora/core/channels/apiKey";
import { orderRequestSchema, orderResponseSchema } from "@bielora/core/channels/orderApi";
import {
  stockBatchSchema,
  stockItemSchema,
  stockPageSchema,
  stockQuerySchema,
  stockResultsSchema,
} from "@bielora/core/channels/stockApi";
import { documentIdSchema } from "@bielora/core/common/validation";
import { skuSchema } from "@bielora/core/stock/part";
import { z } from "zod";

import type { ApiContext } from "../../domains/channels/api/authenticateApiKey";
import { listStock } from "../../domains/channels/api/listStock";
import { cancelOrder, getOrder, placeOrder } from "../../domains/channels/api/partnerOrders";
import { getStockItem } from "../../domains/channels/api/stockItems";
import { writeStock } from "../../domains/channels/api/writeStock";

interface KeyRequirement {
  description: string;
  isMetBy(apiKey: ApiKey): boolean;
}

const ANY_KEY: KeyRequirement = { description: "Accepts a key of any scope", isMetBy: () => true };

const WRITABLE_STOCK_KEY: KeyRequirement = {
  description: "Requires a stock key that allows changes",
  isMetBy: (apiKey) => apiKey.allowsChanges,
};

const ECOMMERCE_KEY: KeyRequirement = {
  description: "Requires an ecommerce key",
  isMetBy: (apiKey) => apiKey.scope === "ecommerce",
};

export interface ApiRoute<Input = unknown, Output = unknown> {
  operationId: string;
  summary: string;
  method: "get" | "post";
  /** In OpenAPI syntax, with `{name}` for a path parameter. */
  path: string;
  key: KeyRequirement;
  /** `url` is the path parameters merged with the query string. */
  inputSource: "url" | "body";
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
  successStatus: number;
  handle(context: ApiContext, input: Input): Promise<Output>;
}

/** Checks `route.handle` against the route's schemas. */
function defineRoute<Input, Output>(route: ApiRoute<Input, Output>): ApiRoute {
  return route;
}

const orderIdSchema = z.object({ id: documentIdSchema });

/** Drives both the router and the OpenAPI document. */
export const API_ROUTES = [
  defineRoute({
    operationId: "listStock",
    summary: "List parts",
    method: "get",
    path: "/v1/stock",
    key: ANY_KEY,
    inputSource: "url",
    input: stockQuerySchema,
    output: stockPageSchema,
    successStatus: 200,
    handle: listStock,
  }),
  defineRoute({
    operationId: "getStockItem",
    summary: "Get a part by its stock number",
    method: "get",
    path: "/v1/stock/{sku}",
    key: ANY_KEY,
    inputSource: "url",
    input: z.object({ sku: skuSchema }),
    output: stockItemSchema,
    successStatus: 200,
    handle: getStockItem,
  }),
  defineRoute({
    operationId: "writeStock",
    summary: "Create or update parts and quantities",
    method: "post",
    path: "/v1/stock",
    key: WRITABLE_STOCK_KEY,
    inputSource: "body",
    input: stockBatchSchema,
    output: stockResultsSchema,
    successStatus: 200,
    handle: writeStock,
  }),
  defineRoute({
    operationId: "placeOrder",
    summary: "Place an order",
    method: "post",
    path: "/v1/orders",
    key: ECOMMERCE_KEY,
    inputSource: "body",
    input: orderRequestSchema,
    output: orderResponseSchema,
    successStatus: 201,
    handle: placeOrder,
  }),
  defineRoute({
    operationId: "getOrder",
    summary: "Get an order that this key placed",
    method: "get",
    path: "/v1/orders/{id}",
    key: ECOMMERCE_KEY,
    inputSource: "url",
    input: orderIdSchema,
    output: orderResponseSchema,
    successStatus: 200,
    handle: getOrder,
  }),
  defineRoute({
    operationId: "cancelOrder",
    summary: "Cancel an order that this key placed",
    method: "post",
    path: "/v1/orders/{id}/cancel",
    key: ECOMMERCE_KEY,
    inputSource: "url",
    input: orderIdSchema,
    output: orderResponseSchema,
    successStatus: 200,
    handle: cancelOrder,
  }),
];
