import { getPartId } from "@bielora/core/stock/part";
import { json, Router } from "express";

import type { MarketplaceStore } from "./store";

/** The HTTP API that the fake connectors call. */
export function createSellerApi(store: MarketplaceStore): Router {
  return Router()
    .use(json())
    .use("/:accountId", async (request, response, next) => {
      const account = await store.accounts.doc(request.params.accountId).get();
      if (account.data()?.hasOutage) response.sendStatus(503);
      else next();
    })
    .put("/:accountId", async ({ params, body }, response) => {
      await store.accounts.doc(params.accountId).set(body);
      response.json({});
    })
    .put("/:accountId/listings/:sku", async ({ params, body }, response) => {
      const listing = { ...body, updatedAtMs: Date.now() };
      await store.getListings(params.accountId).doc(getPartId(params.sku)).set(listing);
      response.json({});
    })
    .delete("/:accountId/listings/:sku", async ({ params }, response) => {
      await store.getListings(params.accountId).doc(getPartId(params.sku)).delete();
      response.json({});
    })
    .get("/:accountId/orders", async ({ params, query }, response) => {
      const orders = await store
        .getOrders(params.accountId)
        .where("updatedAtMs", ">", Number(query.since))
        .orderBy("updatedAtMs")
        .get();
      response.json(orders.docs.map((order) => order.data()));
    })
    .put("/:accountId/orders/:orderId/shipment", async ({ params, body }, response) => {
      const order = store.getOrders(params.accountId).doc(params.orderId);
      await order.update({ state: "shipped", trackingNumber: body.trackingNumber });
      response.json({});
    });
}
