import type { Listing, ListingRequirement } from "./connectorListing";
import type { LocalizedText, Provider, ProviderConnection } from "./provider";
import type { IncomingOrder } from "../orders/incomingOrder";

/** Remote ids and progress markers of one listing or vehicle. Opaque to the backend. */
export type RemoteState = Record<string, string>;

export interface ChannelConnection extends ProviderConnection {
  /** Orders placed before this time are never imported. */
  connectedAt: Date;
  /** Returns the state saved under `key`, or `{}`. A key is any text of up to 200 characters. */
  getRemoteState(key: string): Promise<RemoteState>;
  /** Replaces the state under `key` at once, so that it survives a failure later in the call. */
  setRemoteState(key: string, state: RemoteState): Promise<void>;
  /** Runs `task` once while holding this connection's cross-process lock named `key`. */
  runWithLock<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
}

export interface ChannelPricing {
  currency: string;
  /** Whether buyers pay exactly the listed price. */
  pricesIncludeVat: boolean;
}

export interface ChannelCategory {
  id: string;
  /** The full path, such as "Lighting › Headlights". */
  name: string;
}

export interface OrderCancellation {
  externalId: string;
  /** The stock numbers of its lines. May be empty if an earlier page reported the order. */
  skus: string[];
}

export interface OrderPage {
  /** May repeat orders of earlier pages. */
  orders: IncomingOrder[];
  /** May repeat, and may name orders that were never imported. */
  cancellations: OrderCancellation[];
  /** Saved after the page is processed. An empty page with an unchanged cursor costs no write. */
  cursor: string;
  hasMore: boolean;
}

export interface PublishOptions {
  /** True after a cancellation: units that the provider counts as sold go back on sale. */
  restoresSoldUnits?: boolean;
}

export interface Shipment {
  externalOrderId: string;
  /** Free text; empty if unknown. */
  carrier: string;
  /** Empty for an untracked shipment or a collection. */
  trackingNumber: string;
}

/** An HTTP request that a provider sent to the backend. */
export interface InboundRequest {
  method: string;
  /** The endpoint's public URL, without a query string. */
  url: string;
  query: Record<string, string | undefined>;
  /** Names are lower-case. */
  headers: Record<string, string | undefined>;
  /** The exact body as UTF-8 text, since signatures cover it. */
  rawBody: string;
}

/** Order notifications for one connection. After a verified one, the backend calls `pullOrders`. */
interface ChannelWebhook {
  /** Subscribes `url` at the provider. Idempotent. Absent if the admin must do it by hand. */
  register?(connection: ChannelConnection, url: string): Promise<void>;
  /** Shown beside the webhook URL when there is no `register`. */
  instructions?: LocalizedText;
  verify(connection: ChannelConnection, request: InboundRequest): boolean;
}

export interface ProviderEndpointResult {
  status: number;
  /** Sent as JSON. */
  body?: Record<string, string>;
  /** `externalBuyerId`s whose personal data every company must erase before the response is sent. */
  deletedBuyerIds?: string[];
}

/**
 * A marketplace or online store. Every method is idempotent, also after a lost response. The
 * backend never runs two listing calls for the same connection and SKU concurrently.
 */
export interface ChannelConnector extends Provider {
  /** The backend checks these with `assertListingComplete` before it calls `publishListing`. */
  requirements: readonly ListingRequirement[];
  getPricing(connection: ProviderConnection): Promise<ChannelPricing>;
  /** Returns every category that accepts listings; there can be a few thousand. */
  listCategories(connection: ProviderConnection): Promise<ChannelCategory[]>;
  /** Creates, updates or relists, so that the provider shows `listing`. */
  publishListing(
    connection: ChannelConnection,
    listing: Listing,
    options?: PublishOptions,
  ): Promise<void>;
  /** Takes the listing off sale reversibly. Does nothing if `sku` was never published. */
  withdrawListing(connection: ChannelConnection, sku: string): Promise<void>;
  /** Returns orders and cancellations after `cursor`, which is null on the first call. */
  pullOrders(connection: ChannelConnection, cursor: string | null): Promise<OrderPage>;
  /** Marks an order as shipped. Absent if the provider has no such call. */
  sendShipment?(connection: ChannelConnection, shipment: Shipment): Promise<void>;
  webhook?: ChannelWebhook;
  /** Serves the one public endpoint that the provider calls for the whole deployment. */
  handleProviderRequest?(request: InboundRequest): Promise<ProviderEndpointResult>;
}
