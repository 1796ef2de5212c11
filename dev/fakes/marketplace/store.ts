import { getRootCollection } from "@bielora/backend/db/references";
import type { Listing } from "@bielora/core/channels/connectorListing";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";

export interface SellerAccount {
  id: string;
  name: string;
  currency: string;
  webhookUrl: string;
  /** True makes the account's API respond with HTTP 503. */
  hasOutage?: boolean;
}

export interface MarketplaceListing extends Listing {
  id: string;
  updatedAtMs: number;
}

export interface MarketplaceOrder {
  id: string;
  details: IncomingOrder;
  state: "paid" | "shipped" | "cancelled";
  trackingNumber: string;
  updatedAtMs: number;
}

export interface MarketplaceStore {
  accounts: CollectionReference<SellerAccount>;
  getListings(accountId: string): CollectionReference<MarketplaceListing>;
  getOrders(accountId: string): CollectionReference<MarketplaceOrder>;
}

const ACCOUNTS_PATH = "development/marketplace/sellers";

/** The state is in the Firestore emulator, so that it is saved and restored with the app's data. */
export function createMarketplaceStore(firestore: Firestore): MarketplaceStore {
  return {
    accounts: getRootCollection(firestore, ACCOUNTS_PATH),
    getListings: (id) => getRootCollection(firestore, `${ACCOUNTS_PATH}/${id}/sellerListings`),
    getOrders: (id) => getRootCollection(firestore, `${ACCOUNTS_PATH}/${id}/sellerOrders`),
  };
}
