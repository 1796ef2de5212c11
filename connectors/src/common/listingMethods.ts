import type { ChannelConnection, ChannelConnector } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";

import { ListingState } from "./listingState";

export interface ListingContext<Client> {
  client: Client;
  connection: ChannelConnection;
  state: ListingState;
}

/** The provider-specific steps. `Remote` is what the provider stores for one stock number. */
export interface ListingApi<Client, Remote> {
  /** Also finds a listing whose create response was lost. */
  fetchRemote(context: ListingContext<Client>): Promise<Remote>;
  /** Returns undefined if `remote` shows no quantity. */
  getUnsoldQuantity(context: ListingContext<Client>, remote: Remote): number | undefined;
  publishRemote(context: ListingContext<Client>, remote: Remote, listing: Listing): Promise<void>;
  withdrawRemote(context: ListingContext<Client>, remote: Remote): Promise<void>;
}

/**
 * The state's `quantity` is the available quantity of the last completed publication. It is 0 from
 * before any request that changes it, and absent only if no request can have created a listing.
 */
export function createListingMethods<Client, Remote>(
  getClient: (connection: ChannelConnection) => Client,
  api: ListingApi<Client, Remote>,
): Pick<ChannelConnector, "publishListing" | "withdrawListing"> {
  return {
    async publishListing(connection, listing, { restoresSoldUnits } = {}) {
      const state = await ListingState.load(connection, listing.sku);
      const context = { client: getClient(connection), connection, state };
      const quantity = String(listing.availableQuantity);
      const remote = await api.fetchRemote(context);

      let { availableQuantity } = listing;
      if (state.values.quantity === quantity && !restoresSoldUnits) {
        // Fewer units at the provider mean a sale that has not reserved its stock yet.
        const unsoldQuantity = api.getUnsoldQuantity(context, remote) ?? availableQuantity;
        availableQuantity = Math.min(availableQuantity, unsoldQuantity);
        if (availableQuantity <= 0) return;
      } else {
        await state.save({ quantity: "0" });
      }
      await api.publishRemote(context, remote, { ...listing, availableQuantity });
      await state.save({ quantity });
    },

    async withdrawListing(connection, sku) {
      const state = await ListingState.load(connection, sku);
      if (state.values.quantity === undefined) return;
      await state.save({ quantity: "0" });
      const context = { client: getClient(connection), connection, state };
      await api.withdrawRemote(context, await api.fetchRemote(context));
    },
  };
}
