import { getPartId } from "@bielora/core/stock/part";
import { type Request, type Response, Router } from "express";
import { FieldPath } from "firebase-admin/firestore";

import { buyListing, cancelPurchase } from "./buyerActions";
import { renderConsentPage, renderOverviewPage, type SellerView } from "./pages";
import { createSellerApi } from "./sellerApi";
import { createMarketplaceStore, type MarketplaceStore, type SellerAccount } from "./store";
import { createLocalDependencies } from "../../dependencies";
import type { Endpoints } from "../../endpoints";

async function loadSellerView(
  store: MarketplaceStore,
  account: SellerAccount,
  sku: string,
): Promise<SellerView> {
  const listingQuery = sku
    ? store.getListings(account.id).where(FieldPath.documentId(), "==", getPartId(sku))
    : store.getListings(account.id).orderBy("updatedAtMs", "desc").limit(20);
  const [listings, orders] = await Promise.all([
    listingQuery.get(),
    store.getOrders(account.id).orderBy("updatedAtMs", "desc").limit(5).get(),
  ]);
  return {
    account,
    listings: listings.docs.map((listing) => listing.data()),
    orders: orders.docs.map((order) => order.data()),
  };
}

function redirectBack(request: Request, response: Response): void {
  response.redirect(303, request.get("Referer") ?? request.baseUrl);
}

export function createMarketplaceRouter({ appUrl }: Endpoints): Router {
  const basePort = Number(new URL(appUrl).port);
  const store = createMarketplaceStore(createLocalDependencies(basePort).firestore);
  return Router()
    .use("/api", createSellerApi(store))
    .get("/", async ({ query }, response) => {
      const sku = String(query.sku ?? "").trim();
      const { docs } = await store.accounts.get();
      const sellers = docs.map((account) => loadSellerView(store, account.data(), sku));
      response.send(renderOverviewPage(await Promise.all(sellers), sku));
    })
    .get("/authorize", ({ query }, response) => {
      response.send(renderConsentPage(String(query.redirectUri), String(query.state)));
    })
    .post("/:accountId/listings/:listingId/buy", async (request, response) => {
      await buyListing(store, request.params.accountId, request.params.listingId);
      redirectBack(request, response);
    })
    .post("/:accountId/orders/:orderId/cancel", async (request, response) => {
      await cancelPurchase(store, request.params.accountId, request.params.orderId);
      redirectBack(request, response);
    })
    .post("/:accountId/outage", async (request, response) => {
      const account = await store.accounts.doc(request.params.accountId).get();
      await account.ref.update({ hasOutage: !account.data()?.hasOutage });
      redirectBack(request, response);
    });
}
